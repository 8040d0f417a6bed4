import range from 'lodash/range.js';
import {
  extractCommunityPops,
  extractJuniorCommunityPops,
} from '../functions/domain/forecast/index.js';
import { addPopsToAggregates } from '../functions/src/community/aggregates.js';
import { createWorld } from './fakeGameServer/world.js';

const CLUB_COUNT = 20;
const PLAYER_COUNT = 24;
// Histories of different lengths give pops at every age.
const HISTORY_WEEK_COUNTS = [26, 39, 52];

function simulateCommunityPops() {
  const world = createWorld(Date.now);
  return range(CLUB_COUNT).flatMap((clubIndex) => {
    const { players, juniors } = world.createClub({
      seed: `community-${clubIndex}`,
      playerCount: PLAYER_COUNT,
      historyWeekCount: HISTORY_WEEK_COUNTS[clubIndex % HISTORY_WEEK_COUNTS.length],
    });
    return [
      ...players.flatMap(({ reports }) => extractCommunityPops(reports)),
      ...juniors.flatMap(extractJuniorCommunityPops),
    ];
  });
}

/** Adds the pops of simulated clubs to the community's aggregates. */
export async function seedCommunity(firestore) {
  const batch = firestore.batch();
  addPopsToAggregates(firestore, batch, simulateCommunityPops());
  await batch.commit();
}
