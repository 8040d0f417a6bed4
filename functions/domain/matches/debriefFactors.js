import { getEventPlayer, getLineRatings, getOtherSide, MATCH_MINUTES } from './report.js';

// A factor's size is its rough worth in goals. The weights are judgements, not fitted values.
const GOALS_PER_SHOT = 0.15;
const GOALS_PER_RATING_POINT = 0.07;
const GOALS_PER_POSSESSION_POINT = 0.07;
const GOALS_PER_WOODWORK_HIT = 0.4;
const GOALS_PER_PENALTY = 0.5;
const GOALS_PER_MATCH_AFTER_RED_CARD = 1.5;
const GOALS_PER_MATCH_AFTER_INJURY = 0.8;
const SHARE_OF_GOALS_AFTER_RED_CARD = 0.5;
/** Multiplies an event's size when that many goals would have changed the result. */
const CLOSE_MATCH_MULTIPLIER = 2;

const EVEN_POSSESSION = 50;
const MAX_GOALS_CONCEDED_FOR_DEFENCE = 1;

/** The match from the point of view of `side`, for which each rule looks for an advantage. */
function createPerspective(report, side) {
  const otherSide = getOtherSide(side);
  const findEvents = (eventSide, type) =>
    report.events.filter((event) => event.side === eventSide && event.type === type);
  return {
    report,
    side,
    otherSide,
    team: report[side],
    rival: report[otherSide],
    lines: getLineRatings(report[side]),
    rivalLines: getLineRatings(report[otherSide]),
    findTeamEvents: (type) => findEvents(side, type),
    findRivalEvents: (type) => findEvents(otherSide, type),
  };
}

function getRemainingFraction(minute) {
  return Math.max(0, 1 - minute / MATCH_MINUTES);
}

function getRatingGap(rating, rivalRating) {
  return rating === null || rivalRating === null ? 0 : rating - rivalRating;
}

function createCountFactor({ team, rival }, count, goalsPerEvent) {
  const isClose = count >= Math.abs(team.goals - rival.goals);
  return {
    size: count * goalsPerEvent * (isClose ? CLOSE_MATCH_MULTIPLIER : 1),
    figures: { count },
  };
}

/** The goal difference that remains when both sides convert shots at the match's overall rate. */
function measureFinishing({ team, rival }) {
  if (team.goals === 0 || team.shots === 0 || rival.shots === 0) return null;
  const conversionRate = (team.goals + rival.goals) / (team.shots + rival.shots);
  return {
    size: team.goals - rival.goals - (team.shots - rival.shots) * conversionRate,
    figures: {
      goals: team.goals,
      shots: team.shots,
      rivalGoals: rival.goals,
      rivalShots: rival.shots,
    },
  };
}

/** Takes the place of finishing in a goalless draw, where neither side has a conversion rate. */
function measureMissedChances({ team, rival }) {
  if (team.goals + rival.goals > 0) return null;
  return {
    size: (rival.shots - team.shots) * GOALS_PER_SHOT,
    figures: { shots: team.shots, rivalShots: rival.shots },
  };
}

function measureChances({ team, rival }) {
  if (team.goals === 0) return null;
  return {
    size: (team.shots - rival.shots) * GOALS_PER_SHOT,
    figures: { shots: team.shots, rivalShots: rival.shots },
  };
}

function measureMidfield({ team, lines, rivalLines }) {
  const ratingGap = getRatingGap(lines.MID, rivalLines.MID);
  const possessionGap = team.possession - EVEN_POSSESSION;
  if (ratingGap <= 0 || possessionGap <= 0) return null;
  return {
    size: (ratingGap * GOALS_PER_RATING_POINT + possessionGap * GOALS_PER_POSSESSION_POINT) / 2,
    figures: { possession: team.possession, rating: lines.MID, rivalRating: rivalLines.MID },
  };
}

function createDuelFactor(rating, rivalRating) {
  return {
    size: getRatingGap(rating, rivalRating) * GOALS_PER_RATING_POINT,
    figures: { rating, rivalRating },
  };
}

function measureAttack({ team, lines, rivalLines }) {
  return team.goals > 0 ? createDuelFactor(lines.ATT, rivalLines.DEF) : null;
}

function measureDefence({ rival, lines, rivalLines }) {
  if (rival.goals > MAX_GOALS_CONCEDED_FOR_DEFENCE) return null;
  return createDuelFactor(lines.DEF, rivalLines.ATT);
}

function measureRedCard({ report, side, otherSide, team, rival, findRivalEvents }) {
  const [card] = findRivalEvents('redCard');
  if (!card) return null;
  const earlierEvents = report.events.slice(0, report.events.indexOf(card));
  const score = earlierEvents.filter((event) => event.score).at(-1)?.score ?? { home: 0, away: 0 };
  const goals = team.goals - score[side];
  const rivalGoals = rival.goals - score[otherSide];
  if (goals < rivalGoals) return null;
  return {
    size:
      getRemainingFraction(card.minute) * GOALS_PER_MATCH_AFTER_RED_CARD +
      (goals - rivalGoals) * SHARE_OF_GOALS_AFTER_RED_CARD,
    figures: {
      minute: card.minute,
      homeGoals: score.home,
      awayGoals: score.away,
      goals,
      rivalGoals,
    },
  };
}

function measureInjury({ report, findRivalEvents }) {
  const [injury] = findRivalEvents('severeInjury');
  const player = injury && getEventPlayer(report, injury);
  if (!player?.surname) return null;
  return {
    size: getRemainingFraction(injury.minute) * GOALS_PER_MATCH_AFTER_INJURY,
    figures: { minute: injury.minute, player: player.surname },
  };
}

function measurePenaltyGoals(perspective) {
  const count = perspective.findTeamEvents('penaltyGoal').length;
  return createCountFactor(perspective, count, GOALS_PER_PENALTY);
}

function measurePenaltyMisses(perspective) {
  const count = perspective.findRivalEvents('penaltyMiss').length;
  return createCountFactor(perspective, count, GOALS_PER_PENALTY);
}

function measureWoodwork(perspective) {
  const count = perspective.findRivalEvents('woodwork').length;
  return createCountFactor(perspective, count, GOALS_PER_WOODWORK_HIT);
}

const RULES = {
  finishing: measureFinishing,
  missedChances: measureMissedChances,
  chances: measureChances,
  midfield: measureMidfield,
  attack: measureAttack,
  defence: measureDefence,
  redCard: measureRedCard,
  injury: measureInjury,
  penaltyGoal: measurePenaltyGoals,
  penaltyMiss: measurePenaltyMisses,
  woodwork: measureWoodwork,
};

/**
 * Everything that helped `side`, as `{ type, size, figures }`. In `figures`, a `rival` prefix marks
 * the other side's value.
 */
export function findAdvantages(report, side) {
  const perspective = createPerspective(report, side);
  return Object.entries(RULES)
    .map(([type, measureFactor]) => ({ type, ...measureFactor(perspective) }))
    .filter((factor) => factor.size > 0);
}
