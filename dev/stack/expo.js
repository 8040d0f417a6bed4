import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../addresses.js';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';
import { SetupError } from './setupError.js';
import { startNode } from './supervisor.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 300;

function startExpo(expoArguments, { env, ...options } = {}) {
  return startNode([EXPO_CLI, ...expoArguments], {
    env: { ...EXPO_ENVIRONMENT, ...env },
    ...options,
  });
}

/** Runs an Expo command to its end. Only its errors are shown. */
export async function runExpo(expoArguments) {
  const exitCode = await startExpo(expoArguments, { stdio: ['ignore', 'ignore', 'inherit'] })
    .exited;
  if (exitCode !== 0)
    throw new SetupError(`expo ${expoArguments.join(' ')} exited with code ${exitCode}.`);
}

/** Serves the development app to phones and browsers, and resolves to `{exited}` once Metro answers. */
export async function startMetro({ isLan, address }) {
  // In a terminal, Expo shows its QR code and key commands.
  const env = {
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  };
  const { child, exited } = startExpo(
    [
      'start',
      'dev',
      '--dev-client',
      isLan ? '--lan' : '--localhost',
      '--port',
      String(PORTS.metro),
    ],
    { env },
  );
  while (!(await fetch(`http://${LOOPBACK_HOST}:${PORTS.metro}/status`).catch(() => null))) {
    if (child.exitCode !== null) throw new SetupError(`Metro exited with code ${child.exitCode}.`);
    await delay(POLL_INTERVAL_MS);
  }
  return { exited };
}

/** Exports the development app for the browser, serves it on a free loopback port and returns its URL. */
export async function serveWebExport() {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev']);
  const server = express()
    .use(express.static(path.join(ROOT_DIRECTORY, 'dev/dist')))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
