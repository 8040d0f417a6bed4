import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import { DAY_MS, MINUTE_MS, YOUNGEST_AGE } from '../../../functions/domain/calendar.js';
import { SALES_WINDOW_MS } from '../../../functions/domain/market/valuation.js';
import { COUNTRIES } from '../countries.js';
import { createRandomIdentity } from '../names.js';
import { createRandom } from '../random.js';
import { toName } from '../shapes.js';
import { getVisibleSkills } from '../simulation/growth.js';
import { createRandomPlayer } from '../simulation/randomPlayer.js';
import { createRandomTrainer } from '../simulation/trainers.js';
import { getPlayerValue } from '../simulation/value.js';

export const AUCTION_MS = 2 * DAY_MS;
const MIN_TIME_LEFT_MS = 10 * MINUTE_MS;
const BID_PROBABILITY = 0.45;
const PRICE_STEP = 4000;
const PAST_SALE_COUNT = 7000;
const SALES_PER_SQUAD_PLAYER = 6;
const FIRST_SOLD_PLAYER_ID = 60_000_000;
const FIRST_TEAM_ID = 700_000;

const OLDEST_AGE = 34;
const PRICE_TO_VALUE_AT_YOUNGEST_AGE = 2.2;
const PRICE_RETENTION_PER_YEAR = 0.87;
const TRAINER_PRICE_IN_SALARIES = 12;
const POSITION_POOL = ['GK', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'ATT', 'ATT'];

const TOWNS = [
  'Alder',
  'Bramley',
  'Corvo',
  'Dunmore',
  'Elbrook',
  'Falkheim',
  'Girona Alta',
  'Halvik',
  'Istria',
  'Jarocin',
  'Kestrel',
  'Lindau',
];
const CLUB_SUFFIXES = ['FC', 'Rovers', 'Sporting', 'Wanderers', 'Academy'];
const TEAMS = TOWNS.flatMap((town) => CLUB_SUFFIXES.map((suffix) => `${town} ${suffix}`)).map(
  (name, index) => ({
    teamId: FIRST_TEAM_ID + index,
    name,
    country: Object.values(COUNTRIES).at(index % Object.keys(COUNTRIES).length),
  }),
);

/** A team other than `team`. */
export function getOtherTeam(team) {
  return TEAMS[(TEAMS.indexOf(team) + 1) % TEAMS.length];
}

function roundPrice(price) {
  return Math.max(1, Math.round(price / PRICE_STEP)) * PRICE_STEP;
}

function hideProgress(player) {
  return { ...player, skills: getVisibleSkills(player.skills) };
}

function createMarketPlayer(random, id) {
  // Squaring makes young players the most frequent.
  const age = YOUNGEST_AGE + Math.floor(random.getFloat() ** 2 * (OLDEST_AGE - YOUNGEST_AGE + 1));
  const keyLevel = clamp(4 + age - YOUNGEST_AGE, 0, 13) + random.getInteger(-2, 3);
  const player = createRandomPlayer(random, {
    id,
    age,
    position: random.pickItem(POSITION_POOL),
    keyLevel,
  });
  return hideProgress(player);
}

/** A player with the age and the skills of `player`, but another identity. */
function createSimilarPlayer(random, id, player) {
  return hideProgress({ ...player, id, ...createRandomIdentity(random) });
}

function getFairPrice(player) {
  return (
    getPlayerValue(player) *
    PRICE_TO_VALUE_AT_YOUNGEST_AGE *
    PRICE_RETENTION_PER_YEAR ** (player.age - YOUNGEST_AGE)
  );
}

function createAuction(random, { person, fairPrice, now }) {
  const askingPrice = roundPrice(fairPrice * random.getFloat(0.4, 1.25));
  const hasBid = random.getBoolean(BID_PROBABILITY);
  return {
    person,
    team: random.pickItem(TEAMS),
    askingPrice,
    currentBid: hasBid ? roundPrice(askingPrice * random.getFloat(1, 1.3)) : null,
    deadline: now + random.getInteger(MIN_TIME_LEFT_MS, AUCTION_MS),
  };
}

/** The auction of player `id`. Everything but the deadline depends on `id` alone. */
export function createPlayerAuction(id, now) {
  const random = createRandom(`player-${id}`);
  const person = createMarketPlayer(random, id);
  return createAuction(random, { person, fairPrice: getFairPrice(person), now });
}

export function createTrainerAuction(id, now) {
  const random = createRandom(`trainer-${id}`);
  const person = createRandomTrainer(random, { id });
  return createAuction(random, {
    person,
    fairPrice: person.salary * TRAINER_PRICE_IN_SALARIES,
    now,
  });
}

/**
 * Thirteen weeks of sales before `now`, in the shape that the backend stores. Each player of `squad`
 * gets a few comparable ones.
 */
export function createPastSales(now, squad) {
  const random = createRandom('sales');
  return range(PAST_SALE_COUNT).map((index) => {
    const id = FIRST_SOLD_PLAYER_ID + index;
    const squadPlayer = squad[Math.floor(index / SALES_PER_SQUAD_PLAYER)];
    const player = squadPlayer
      ? createSimilarPlayer(random, id, squadPlayer)
      : createMarketPlayer(random, id);
    return {
      playerId: player.id,
      playerName: toName(player).full,
      age: player.age,
      skills: player.skills,
      price: roundPrice(getFairPrice(player) * random.getFloat(0.7, 1.3)),
      soldAt: now - random.getInteger(0, SALES_WINDOW_MS),
    };
  });
}
