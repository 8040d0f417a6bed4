import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LOOPBACK_HOST } from '../dev/addresses.js';
import { checkBackendPrerequisites, startBackend } from '../dev/stack/backend.js';
import { EMULATOR_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/stack/environment.js';
import { serveWebExport } from '../dev/stack/expo.js';
import { checkChromium } from '../dev/stack/prerequisites.js';
import { startNode } from '../dev/stack/supervisor.js';

const PLAYWRIGHT_CLI = createRequire(import.meta.url).resolve('@playwright/test/cli');

/** Backend tests mostly wait for the emulators, so more files than cores can run at once. */
const NODE_TEST_CONCURRENCY = 3;

/** Paths of the files under `directory` whose names end with `suffix`, relative to the project root. */
export function listFiles(directory, suffix) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return fileNames
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

export function createNodeTestLayer(directory) {
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${NODE_TEST_CONCURRENCY}`];
  return { name: directory, nodeArguments: [...options, ...listFiles(directory, '.test.js')] };
}

export function createPlaywrightLayer(project, playwrightArguments = []) {
  const nodeArguments = [PLAYWRIGHT_CLI, 'test', `--project=${project}`, ...playwrightArguments];
  return { name: project, needsApp: true, nodeArguments };
}

/** Starts the backend, exports the app meanwhile if `needsApp`, and returns the app's URL. */
async function startStack({ needsApp, recordedDirectory }) {
  await checkBackendPrerequisites(LOOPBACK_HOST);
  const [appUrl] = await Promise.all([
    needsApp ? serveWebExport() : undefined,
    startBackend({ host: LOOPBACK_HOST, recordedDirectory }),
  ]);
  return appUrl;
}

/**
 * Runs each layer (`{name, nodeArguments, needsApp?}`) in turn on one start of the stack, and returns an exit code.
 * With E2E_APP_URL set it starts nothing and uses the stack of a running `npm run dev`.
 */
export async function runLayers(layers, { recordedDirectory } = {}) {
  const needsApp = layers.some((layer) => layer.needsApp);
  if (needsApp) checkChromium();

  const appUrl = process.env.E2E_APP_URL ?? (await startStack({ needsApp, recordedDirectory }));
  const env = {
    ...EMULATOR_ENVIRONMENT,
    E2E_APP_URL: appUrl,
    RECORDED_DATA_DIRECTORY: recordedDirectory,
  };
  const failedNames = [];
  for (const { name, nodeArguments } of layers) {
    if ((await startNode(nodeArguments, { env }).exited) !== 0) failedNames.push(name);
  }
  if (failedNames.length === 0) return 0;
  console.error(`Failed: ${failedNames.join(', ')}`);
  return 1;
}
