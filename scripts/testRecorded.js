import { resolveRecordedDirectory } from '../dev/stack/recordedDirectory.js';
import { SetupError } from '../dev/stack/setupError.js';
import { supervise } from '../dev/stack/supervisor.js';
import { createNodeTestLayer, createPlaywrightLayer, runLayers } from './testLayers.js';

await supervise(() => {
  const [directory, ...playwrightArguments] = process.argv.slice(2);
  if (!directory)
    throw new SetupError(
      'Usage: npm run test:recorded -- <recorded data directory> [Playwright arguments]',
    );
  const recordedDirectory = resolveRecordedDirectory(directory);
  const layers = [
    createNodeTestLayer('test/recorded'),
    createPlaywrightLayer('recorded', playwrightArguments),
  ];
  return runLayers(layers, { recordedDirectory });
});
