import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { MATCH_MINUTES } from '../../../functions/domain/matches/report.js';
import { createRandom } from '../random.js';
import { simulateScore } from './score.js';
import { selectLineup } from './teams.js';

const SIDES = ['home', 'away'];
const PROBABILITIES = {
  usualShape: 0.8,
  penalty: 0.08,
  penaltyMiss: 0.01,
  woodwork: 0.05,
  assist: 0.7,
  red: 0.08,
  injury: 0.2,
  severeInjury: 0.12,
  substitution: 0.7,
};
/** Relative chance that a player of each position takes a shot. */
const SHOT_WEIGHTS = { GK: 0, DEF: 1, MID: 3, ATT: 10 };
const RATING_POINTS = { goal: 4, assist: 2, goalLead: 1 };

/** A player's rating differs from that of his line by the same amount in every match. */
function getPlayerOffset({ position, lineIndex }, team) {
  return createRandom(`${team.name}-${position}-${lineIndex}`).getInteger(-6, 6);
}

function createAppearance(player, number, minuteOut) {
  return { ...player, number, minuteIn: 0, minuteOut, goals: 0, assists: 0, shots: 0 };
}

function createSquad(random, team) {
  const shape = team.shapes[random.getBoolean(PROBABILITIES.usualShape) ? 0 : 1];
  const { starters, bench } = selectLineup(team, shape);
  return {
    shape,
    players: [...starters, ...bench].map((player, index) =>
      createAppearance(player, index + 1, index < starters.length ? MATCH_MINUTES : 0),
    ),
  };
}

/** What happens to a side, as `{ minute, type }`, before any player is chosen. */
function planIncidents(random, { shots, goals }) {
  const pickMiss = () => {
    if (random.getBoolean(PROBABILITIES.penaltyMiss)) return 'penalty_miss';
    return random.getBoolean(PROBABILITIES.woodwork) ? random.pickItem(['post', 'bar']) : 'miss';
  };
  const pickGoal = () => (random.getBoolean(PROBABILITIES.penalty) ? 'penalty_goal' : 'goal');
  const types = [
    ...range(shots).map((index) => (index < goals ? pickGoal() : pickMiss())),
    ...range(random.getInteger(0, 2)).map(() => 'yellow'),
    random.getBoolean(PROBABILITIES.red) && 'red',
    random.getBoolean(PROBABILITIES.injury) && 'injury',
    random.getBoolean(PROBABILITIES.severeInjury) && 'injury_severe',
    random.getBoolean(PROBABILITIES.substitution) && 'substitution',
  ].filter(Boolean);
  return types.map((type) => ({
    type,
    minute: random.getInteger(type === 'substitution' ? 55 : 1, MATCH_MINUTES - 1),
  }));
}

/** Applies incidents in order, so that an event only ever names a player who is on the pitch. */
function playIncidents(random, incidents, squads) {
  const events = [];
  const score = { home: 0, away: 0 };

  for (const { side, minute, type } of sortBy(incidents, 'minute')) {
    const { players } = squads[side];
    const outfielders = players.filter(
      (player) => player.position !== 'GK' && player.minuteOut === MATCH_MINUTES,
    );
    const addEvent = (eventType, player, eventScore = null) =>
      events.push({ minute, type: eventType, side, player, score: eventScore });

    if (['yellow', 'red', 'injury'].includes(type)) {
      const player = random.pickItem(outfielders.filter(({ isBooked }) => !isBooked));
      player.isBooked = type === 'yellow';
      if (type === 'red') player.minuteOut = minute;
      addEvent(type, player);
    } else if (['injury_severe', 'substitution'].includes(type)) {
      const findSubstitute = ({ position }) =>
        players.find((player) => player.position === position && player.minuteOut === 0);
      const player = random.pickItem(outfielders.filter(findSubstitute));
      const substitute = findSubstitute(player);
      const { number, lineIndex, lineSize } = player;
      player.minuteOut = minute;
      Object.assign(substitute, {
        number,
        lineIndex,
        lineSize,
        minuteIn: minute,
        minuteOut: MATCH_MINUTES,
      });
      if (type === 'injury_severe') addEvent(type, player);
      addEvent('sub_out', player);
      addEvent('sub_in', substitute);
    } else {
      const shooter = random.pickItem(
        outfielders.flatMap((player) => Array(SHOT_WEIGHTS[player.position]).fill(player)),
      );
      const isGoal = type.endsWith('goal');
      shooter.shots += 1;
      shooter.goals += Number(isGoal);
      score[side] += Number(isGoal);
      if (type === 'goal' && random.getBoolean(PROBABILITIES.assist)) {
        random.pickItem(outfielders.filter((player) => player !== shooter)).assists += 1;
      }
      if (type !== 'miss') addEvent(type, shooter, isGoal ? [score.home, score.away] : null);
    }
  }
  return events;
}

function ratePlayer(random, player, team, goalLead) {
  if (player.minuteOut === 0) return 0;
  const rating =
    team.ratings[player.position] +
    getPlayerOffset(player, team) +
    player.goals * RATING_POINTS.goal +
    player.assists * RATING_POINTS.assist +
    goalLead * RATING_POINTS.goalLead +
    random.getInteger(-3, 3);
  return clamp(rating, 1, 99);
}

/**
 * Plays `fixture`. Returns `{ home, away, events }`; a side is `{ possession, shots, goals, fouls,
 * offsides, shape, players }`. A side that forfeits has no players.
 */
export function simulateMatch(fixture) {
  const random = createRandom(`match-${fixture.seed}`);
  const score = simulateScore(fixture);
  const squads = {
    home: createSquad(random, fixture.home),
    away: createSquad(random, fixture.away),
  };
  const incidents = fixture.forfeitingSide
    ? []
    : SIDES.flatMap((side) =>
        planIncidents(random, score[side]).map((incident) => ({ ...incident, side })),
      );
  const events = playIncidents(random, incidents, squads);

  const [home, away] = SIDES.map((side, index) => {
    const goalLead = score[side].goals - score[SIDES[1 - index]].goals;
    const players = side === fixture.forfeitingSide ? [] : squads[side].players;
    return {
      ...score[side],
      shape: squads[side].shape,
      fouls: fixture.forfeitingSide ? 0 : random.getInteger(3, 10),
      offsides: fixture.forfeitingSide ? 0 : random.getInteger(0, 6),
      players: players.map((player) => ({
        ...player,
        rating: ratePlayer(random, player, fixture[side], goalLead),
      })),
    };
  });
  return { home, away, events };
}
