import orderBy from 'lodash/orderBy.js';
import round from 'lodash/round.js';
import { findAdvantages } from './debriefFactors.js';
import { getResult } from './fixtures.js';
import { getOtherSide, isWalkover } from './report.js';

const MAX_FACTOR_COUNT = 3;
/** In goals. A smaller factor does not stand out from chance. */
const MIN_FACTOR_SIZE = 0.55;
const MIN_DOMINANT_SHOT_LEAD = 4;
const MIN_DOMINANT_SHOT_RATIO = 1.4;

function isDominant(team, rival) {
  return (
    team.shots - rival.shots >= MIN_DOMINANT_SHOT_LEAD &&
    team.shots >= rival.shots * MIN_DOMINANT_SHOT_RATIO
  );
}

function getBalance(team, rival) {
  if (isDominant(team, rival)) return 'dominant';
  return isDominant(rival, team) ? 'outplayed' : 'even';
}

/** Only what helped the winner explains a result; a draw is explained from both sides. */
function findFactors(report, side, result) {
  const findFactorsFor = (favoredSide, favors) =>
    findAdvantages(report, favoredSide).map((factor) => ({ ...factor, favors }));
  const factors = [
    ...(result === 'loss' ? [] : findFactorsFor(side, 'us')),
    ...(result === 'win' ? [] : findFactorsFor(getOtherSide(side), 'them')),
  ];
  return orderBy(factors, 'size', 'desc')
    .filter((factor) => factor.size >= MIN_FACTOR_SIZE)
    .slice(0, MAX_FACTOR_COUNT)
    .map((factor) => ({ ...factor, size: round(factor.size, 2) }));
}

/**
 * Explains the match for the manager of `side`. The app turns the result into sentences.
 * `verdict` is null for a walkover. Otherwise it has the `outcome` ('win', 'draw', 'goalless' or
 * 'loss'), the `balance` of play ('dominant', 'even' or 'outplayed') and their `figures`.
 * `factors`, largest first, are `{ type, favors: 'us' | 'them', size, figures }`.
 */
export function buildDebrief(report, side) {
  if (isWalkover(report)) return { verdict: null, factors: [] };
  const team = report[side];
  const rival = report[getOtherSide(side)];
  const result = getResult({ goalsFor: team.goals, goalsAgainst: rival.goals });
  return {
    verdict: {
      outcome: team.goals + rival.goals === 0 ? 'goalless' : result,
      balance: getBalance(team, rival),
      figures: { shots: team.shots, rivalShots: rival.shots, possession: team.possession },
    },
    factors: findFactors(report, side, result),
  };
}
