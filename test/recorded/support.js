import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a recorded response of the game from `RECORDED_DATA_DIRECTORY`. */
export function readSample(name) {
  const file = path.join(
    process.env.RECORDED_DATA_DIRECTORY,
    'game-api',
    'samples',
    `${name}.json`,
  );
  return JSON.parse(readFileSync(file, 'utf8'));
}
