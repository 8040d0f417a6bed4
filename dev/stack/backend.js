import { PORTS } from '../addresses.js';
import { startFakeGameServer } from '../fakeGameServer/index.js';
import { seedBackend } from '../seed.js';
import { RECORDED_ACCOUNTS, TEST_ACCOUNTS } from '../testAccounts.js';
import { getBackendPorts, startEmulators } from './emulators.js';
import { checkEmulatorTools, checkPortsAreFree } from './prerequisites.js';

/** Throws a SetupError unless the backend can start on `host`. */
export async function checkBackendPrerequisites(host) {
  checkEmulatorTools();
  await checkPortsAreFree(getBackendPorts(), host);
}

/**
 * Starts the fake game in this process and the emulators beside it, and seeds them.
 * Resolves to the available `accounts` and to `exited`, which resolves if the emulators stop.
 */
export async function startBackend({ host, recordedDirectory }) {
  const accounts = recordedDirectory
    ? [...TEST_ACCOUNTS, ...Object.values(RECORDED_ACCOUNTS)]
    : TEST_ACCOUNTS;
  console.log('Starting the emulators and the fake game...');
  await startFakeGameServer({ host, port: PORTS.game, recordedDirectory });
  const { exited } = await startEmulators(host);
  await seedBackend(accounts);
  return { accounts, exited };
}
