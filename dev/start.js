import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { ALL_INTERFACES, LOOPBACK_HOST, PORTS } from './addresses.js';
import { checkBackendPrerequisites, startBackend } from './stack/backend.js';
import { EMULATOR_LOG_FILE } from './stack/emulators.js';
import { startMetro } from './stack/expo.js';
import { checkPortsAreFree } from './stack/prerequisites.js';
import { resolveRecordedDirectory } from './stack/recordedDirectory.js';
import { SetupError } from './stack/setupError.js';
import { supervise } from './stack/supervisor.js';

function findLanAddress() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? networkInterface?.address;
  if (!address)
    throw new SetupError(
      '--lan needs a network, but no interface has an IPv4 address besides loopback.',
    );
  return address;
}

function formatColumns(rows) {
  const widths = rows[0].map((_, index) => Math.max(...rows.map((row) => row[index].length)));
  return rows
    .map((row) => `  ${row.map((cell, index) => cell.padEnd(widths[index])).join('  ')}`.trimEnd())
    .join('\n');
}

function printSummary({ address, isLan, accounts }) {
  const getUrl = (port) => `http://${address}:${port}`;
  const addresses = formatColumns([
    ['Browser preview', getUrl(PORTS.metro)],
    [
      'Phone',
      isLan
        ? `${getUrl(PORTS.metro)} in the development build`
        : 'restart with: npm run dev -- --lan',
    ],
    ['Fake game', getUrl(PORTS.game)],
    ['Auth emulator', getUrl(PORTS.auth)],
    ['Firestore emulator', getUrl(PORTS.firestore)],
    ['Functions emulator', `${getUrl(PORTS.functions)} (log: ${EMULATOR_LOG_FILE})`],
  ]);
  const logins = formatColumns([
    ['Username', 'Password', ''],
    ...accounts.map(({ username, password, description }) => [username, password, description]),
  ]);
  const warning = isLan ? 'Anyone on this network can read and change the development data.\n' : '';
  console.log(
    `\nSquadCurve is running.\n\n${addresses}\n\n${logins}\n\n${warning}Press Ctrl-C to stop.\n`,
  );
}

await supervise(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, recorded: { type: 'string' } },
  });
  const isLan = Boolean(options.lan);
  const host = isLan ? ALL_INTERFACES : LOOPBACK_HOST;
  const address = isLan ? findLanAddress() : LOOPBACK_HOST;
  const recordedDirectory = options.recorded && resolveRecordedDirectory(options.recorded);

  await checkBackendPrerequisites(host);
  await checkPortsAreFree({ Metro: PORTS.metro }, host);
  const backend = await startBackend({ host, recordedDirectory });
  const metro = await startMetro({ isLan, address });
  printSummary({ address, isLan, accounts: backend.accounts });

  const emulatorFailure = backend.exited.then(() => {
    throw new SetupError(`The emulators stopped. See ${EMULATOR_LOG_FILE}.`);
  });
  return Promise.race([metro.exited, emulatorFailure]);
});
