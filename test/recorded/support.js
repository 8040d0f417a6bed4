import { createRecordedReaders } from '../../dev/fakeGameServer/recorded/files.js';

export const { readSample, readDataSet } = createRecordedReaders(
  process.env.RECORDED_DATA_DIRECTORY,
);
