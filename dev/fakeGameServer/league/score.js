import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import { createRandom } from '../random.js';

const WALKOVER_GOALS = 5;

const HOME_POSSESSION = 51;
const POSSESSION_PER_RATING_POINT = 0.7;
const SHOTS_PER_POSSESSION_POINT = 0.21;
const SHOTS_PER_RATING_POINT = 0.2;
const MIN_SHOT_COUNT = 2;
const CONVERSION_RATE = 0.14;
const CONVERSION_PER_RATING_POINT = 0.004;

function simulateAttack(random, team, rival, possession) {
  const expectedShots =
    possession * SHOTS_PER_POSSESSION_POINT +
    (team.ratings.ATT - rival.ratings.DEF) * SHOTS_PER_RATING_POINT;
  const shots = Math.max(MIN_SHOT_COUNT, Math.round(expectedShots + random.getFloat(-3, 3)));
  const conversionRate =
    CONVERSION_RATE + (team.ratings.ATT - rival.ratings.GK) * CONVERSION_PER_RATING_POINT;
  const goals = range(shots).filter(() => random.getBoolean(conversionRate)).length;
  return { possession, shots, goals };
}

function simulateOpenPlay(random, { home, away }) {
  const midfieldLead = (home.ratings.MID - away.ratings.MID) * POSSESSION_PER_RATING_POINT;
  const possession = clamp(
    Math.round(HOME_POSSESSION + midfieldLead + random.getFloat(-4, 4)),
    25,
    75,
  );
  return {
    home: simulateAttack(random, home, away, possession),
    away: simulateAttack(random, away, home, 100 - possession),
  };
}

function forceGoals(side, goals) {
  return { ...side, goals, shots: Math.max(side.shots, goals) };
}

/** `{ home, away }`, each `{ possession, shots, goals }`. Equal fixtures yield equal results. */
export function simulateScore(fixture) {
  if (fixture.forfeitingSide) {
    const getSide = (side) => ({
      possession: 0,
      shots: 0,
      goals: side === fixture.forfeitingSide ? 0 : WALKOVER_GOALS,
    });
    return { home: getSide('home'), away: getSide('away') };
  }
  const { home, away } = simulateOpenPlay(createRandom(`score-${fixture.seed}`), fixture);
  if (fixture.goals) {
    return {
      home: forceGoals(home, fixture.goals.home),
      away: forceGoals(away, fixture.goals.away),
    };
  }
  const needsWinner = fixture.type === 'cup' && home.goals === away.goals;
  return { home: needsWinner ? forceGoals(home, home.goals + 1) : home, away };
}
