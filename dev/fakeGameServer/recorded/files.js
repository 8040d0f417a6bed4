import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_DIRECTORY = 'game-api/samples';
export const DATA_SET_DIRECTORY = 'real-data';

/** Readers of the JSON files under `recordedDirectory`, by their name without the extension. */
export function createRecordedReaders(recordedDirectory) {
  const readJson = (subdirectory, name) =>
    JSON.parse(readFileSync(path.join(recordedDirectory, subdirectory, `${name}.json`), 'utf8'));

  return {
    /** A recorded response of the game. */
    readSample: (name) => readJson(SAMPLE_DIRECTORY, name),
    /** Recorded histories of real players or juniors. */
    readDataSet: (name) => readJson(DATA_SET_DIRECTORY, name),
  };
}
