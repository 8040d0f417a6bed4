import { PORTS } from '../addresses.js';
import { startFakeGameServer } from './index.js';

const { apiUrl } = await startFakeGameServer({
  port: PORTS.game,
  recordedDirectory: process.env.RECORDED_DATA_DIRECTORY,
});
console.log(`Fake game server: ${apiUrl}`);
