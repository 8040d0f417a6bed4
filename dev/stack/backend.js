import { availableParallelism } from 'node:os';
import chunk from 'lodash/chunk.js';
import { getFunctionUrl, PORTS } from '../addresses.js';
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
 * The emulator starts a process for each call that finds no idle one. Left to the app's first
 * screen, dozens would start at once, and on two cores its requests would time out.
 */
async function warmUpFunctions(functionNames) {
  for (const names of chunk(functionNames, availableParallelism())) {
    await Promise.all(names.map((name) => fetch(getFunctionUrl(name), { method: 'OPTIONS' })));
  }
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
  const { exited, functionNames } = await startEmulators(host);
  await warmUpFunctions(functionNames);
  await seedBackend(accounts);
  return { accounts, exited };
}
