import { SetupError } from '../dev/stack/setupError.js';
import { supervise } from '../dev/stack/supervisor.js';
import { createNodeTestLayer, createPlaywrightLayer, runLayers } from './testLayers.js';

const LAYER_NAMES = ['backend', 'e2e', 'screenshots'];

await supervise(() => {
  const commandArguments = process.argv.slice(2);
  const firstOptionIndex = commandArguments.findIndex(
    (argument) => !LAYER_NAMES.includes(argument),
  );
  const layerNames =
    firstOptionIndex < 0 ? commandArguments : commandArguments.slice(0, firstOptionIndex);
  if (layerNames.length === 0) {
    throw new SetupError(
      `Usage: node scripts/runWithStack.js <${LAYER_NAMES.join('|')}>... [Playwright arguments]`,
    );
  }
  const playwrightArguments = commandArguments.slice(layerNames.length);
  return runLayers(
    layerNames.map((name) =>
      name === 'backend'
        ? createNodeTestLayer('test/backend')
        : createPlaywrightLayer(name, playwrightArguments),
    ),
  );
});
