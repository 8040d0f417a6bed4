import { getLastTrainingWeek } from '../../../functions/domain/calendar.js';
import { createRandom } from '../random.js';
import { createTraffic } from '../traffic.js';

const IDS_PER_CLUB = 10_000;
const GAME_USER_ID_OFFSET = 10_000_000;

/** A club without people. Its players, juniors and trainers take their ids from `createId`. */
export function createEmptyClub({ teamId, calendar, seed = 'club', ...fields }) {
  let lastId = teamId * IDS_PER_CLUB;
  const today = calendar.getToday();
  return {
    teamId,
    gameUserId: teamId + GAME_USER_ID_OFFSET,
    calendar,
    random: createRandom(seed),
    createId: () => (lastId += 1),
    traffic: createTraffic(),
    sessionIds: new Set(),
    /** The game day up to which the club has been simulated. */
    simulatedDay: { week: today.week, day: today.day },
    lastTrainingWeek: getLastTrainingWeek(today),
    trainingTypes: { GK: 'keeper', DEF: 'defending', MID: 'playmaking', ATT: 'striker' },
    players: [],
    formerPlayers: [],
    juniors: [],
    trainers: [],
    ...fields,
  };
}
