import { spawnSync } from 'node:child_process';
import net from 'node:net';
import { findChromium, findExecutable } from './executables.js';
import { SetupError } from './setupError.js';

export function checkEmulatorTools() {
  if (!findExecutable('firebase')) {
    throw new SetupError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
  // macOS has a `java` command even without a runtime, so the command has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or newer.');
  }
}

export function checkChromium() {
  if (!findChromium()) {
    throw new SetupError(
      'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
    );
  }
}

function isPortFree(port, host) {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** Throws for the first busy port of `portByService`. */
export async function checkPortsAreFree(portByService, host) {
  for (const [service, port] of Object.entries(portByService)) {
    if (!(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} (${service}) is in use. Stop the program that holds it, such as another \`npm run dev\`.`,
      );
    }
  }
}
