import range from 'lodash/range.js';
import zipObject from 'lodash/zipObject.js';
import { getSlotCounts, SLOT_COUNT } from '../../../functions/domain/formation/shapes.js';
import { POSITIONS } from '../../../functions/domain/positions.js';
import { createRandomIdentity } from '../names.js';
import { createRandom } from '../random.js';

const FIRST_RIVAL_TEAM_ID = 500_001;
const PLAYER_IDS_PER_TEAM = 100;

// `ratings` are the mean match ratings of each line.
const OWN_PROFILE = { shapes: ['4-4-2', '4-3-3'], ratings: { GK: 66, DEF: 64, MID: 65, ATT: 67 } };

export const RIVALS = [
  ['Northgate United', '4-4-2', 68, 57, 63, 66],
  ['Harbour City', '4-3-3', 64, 60, 68, 58],
  ['Real Monteverde', '3-5-2', 71, 68, 72, 69],
  ['Dynamo Lipnik', '5-3-2', 62, 67, 55, 54],
  ['Stal Borowice', '4-5-1', 58, 56, 61, 52],
  ['Atlético Sierra Alta', '4-3-3', 61, 54, 58, 70],
  ['SV Eichenwald', '4-4-2', 66, 63, 60, 61],
  ['Olympique Valmont', '3-4-3', 59, 53, 64, 64],
  ['Virtus Castelnuovo', '5-4-1', 72, 69, 59, 57],
  ['Kuzeyspor', '4-4-2', 55, 52, 54, 57],
  ['Old Mill Rovers', '4-4-2', 48, 45, 47, 44],
].map(([name, shape, GK, DEF, MID, ATT], index) => ({
  teamId: FIRST_RIVAL_TEAM_ID + index,
  name,
  shapes: [shape, '4-4-2'],
  ratings: { GK, DEF, MID, ATT },
}));

/** This club forfeits its away league matches, so every other club gets one walkover a season. */
export const FORFEITING_TEAM_ID = RIVALS.at(-1).teamId;

export function createOwnTeam(club) {
  return { teamId: club.teamId, name: club.name, ...OWN_PROFILE, players: club.players };
}

function createRivalPlayer(teamId, position, lineIndex) {
  const squadIndex = POSITIONS.indexOf(position) * SLOT_COUNT + lineIndex;
  const id = teamId * PLAYER_IDS_PER_TEAM + squadIndex;
  return { id, ...createRandomIdentity(createRandom(id)) };
}

/** The club's own player where it has one for the slot, otherwise a generated one. */
function getPlayer(team, position, lineIndex) {
  const ownPlayer = team.players?.filter((player) => player.position === position)[lineIndex];
  const teamId = team.players ? FIRST_RIVAL_TEAM_ID - 1 : team.teamId;
  const { id, firstName, surname } = ownPlayer ?? createRivalPlayer(teamId, position, lineIndex);
  return { id, firstName, surname, position, lineIndex };
}

/** Eleven starters in `shape`, such as '4-4-2', and one substitute for each position. */
export function selectLineup(team, shape) {
  const lineSizes = zipObject(POSITIONS, getSlotCounts(shape));
  return {
    starters: Object.entries(lineSizes).flatMap(([position, lineSize]) =>
      range(lineSize).map((lineIndex) => ({ ...getPlayer(team, position, lineIndex), lineSize })),
    ),
    bench: POSITIONS.map((position) => getPlayer(team, position, lineSizes[position])),
  };
}
