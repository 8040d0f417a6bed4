import { PORTS } from '../addresses.js';
import { startFakeGameServer } from '../fakeGameServer/index.js';
import { getBackendPorts, startEmulators } from './emulators.js';
import { checkEmulatorTools, checkPortsAreFree } from './prerequisites.js';

/** Throws a SetupError unless the backend can start on `host`. */
export async function checkBackendPrerequisites(host) {
  checkEmulatorTools();
  await checkPortsAreFree(getBackendPorts(), host);
}

/** Starts the fake game in this process and the emulators beside it. Resolves to the emulators' `{exited}`. */
export async function startBackend({ host, recordedDirectory }) {
  console.log('Starting the emulators and the fake game...');
  await startFakeGameServer({ host, port: PORTS.game, recordedDirectory });
  return startEmulators(host);
}
