import { existsSync } from 'node:fs';
import path from 'node:path';
import { DATA_SET_DIRECTORY, SAMPLE_DIRECTORY } from '../fakeGameServer/recorded/files.js';
import { SetupError } from './setupError.js';

const REQUIRED_SUBDIRECTORIES = [SAMPLE_DIRECTORY, DATA_SET_DIRECTORY];

/** Returns the absolute path of a directory of recorded game data, after checking its layout. */
export function resolveRecordedDirectory(directory) {
  const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  const missing = REQUIRED_SUBDIRECTORIES.find(
    (subdirectory) => !existsSync(path.join(absoluteDirectory, subdirectory)),
  );
  if (missing)
    throw new SetupError(`${absoluteDirectory} holds no recorded data: ${missing} is missing.`);
  return absoluteDirectory;
}
