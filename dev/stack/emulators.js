import { createWriteStream, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses.js';
import { EMULATOR_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';
import { SetupError } from './setupError.js';
import { startProcess } from './supervisor.js';

export const EMULATOR_LOG_FILE = 'emulators.log';

const CONFIG_FILE = 'firebase.dev.json';
const LAN_CONFIG_FILE = 'firebase.lan.local';
const APP_EMULATORS = ['auth', 'firestore', 'functions'];
const READY_TEXT = 'All emulators ready';
const HTTP_FUNCTION_PATTERN = /-(\w+)\]: http function initialized/;
const LOAD_FAILURE_TEXT = 'Failed to load function definition';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
  // Skips the CLI's check for a newer SDK, which takes 10 s without a network.
  npm_config_offline: 'true',
  // In seconds. The default of 10 is too short while a bundle is being built.
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
};

function readConfig() {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, CONFIG_FILE), 'utf8'));
}

/** The ports of the fake game and of every emulator, by service. */
export function getBackendPorts() {
  const emulators = Object.entries(readConfig().emulators).filter(([, emulator]) => emulator.port);
  return {
    ...Object.fromEntries(emulators.map(([name, { port }]) => [`${name} emulator`, port])),
    'fake game': PORTS.game,
  };
}

/** The CLI has no option for the host, so any host but loopback needs a copy of the configuration. */
function prepareConfigFile(host) {
  if (host === LOOPBACK_HOST) return CONFIG_FILE;
  const config = readConfig();
  for (const name of APP_EMULATORS) config.emulators[name].host = host;
  writeFileSync(path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE), JSON.stringify(config));
  return LAN_CONFIG_FILE;
}

/** Starts the emulators and resolves when they are ready, to `{exited, functionNames}`. Their output goes to the log file. */
export function startEmulators(host) {
  const { child, exited } = startProcess(
    'firebase',
    [
      'emulators:start',
      '--config',
      prepareConfigFile(host),
      '--project',
      PROJECT_ID,
      '--only',
      APP_EMULATORS.join(','),
    ],
    // Detached, the CLI gets one SIGINT from the supervisor. A second one, from the terminal, would make it abandon Java.
    { env: CLI_ENVIRONMENT, stdio: ['ignore', 'pipe', 'pipe'], detached: true },
  );
  const logStream = createWriteStream(path.join(ROOT_DIRECTORY, EMULATOR_LOG_FILE));

  return new Promise((resolve, reject) => {
    const functionNames = [];
    let lastLine = '';
    const fail = () =>
      reject(new SetupError(`The emulators did not start (see ${EMULATOR_LOG_FILE}): ${lastLine}`));
    function handleLine(line) {
      logStream.write(`${line}\n`);
      lastLine = line.trim() || lastLine;
      const functionName = HTTP_FUNCTION_PATTERN.exec(line)?.[1];
      if (functionName) functionNames.push(functionName);
      if (line.includes(LOAD_FAILURE_TEXT)) fail();
      if (line.includes(READY_TEXT)) resolve({ exited, functionNames });
    }
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', handleLine);
    child.once('close', fail);
    exited.catch(reject);
  });
}
