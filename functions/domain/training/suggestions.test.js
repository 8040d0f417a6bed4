import times from 'lodash/times.js';
import { createTrainee, createTrainingClub } from '../../../test/fixtures/training.js';
import { forecastPlayer, getTrainingPlan } from '../forecast/index.js';
import { auditTraining } from './audit.js';
import { suggestTrainingChanges } from './suggestions.js';

const FORMATION = { trainingKind: 'formation', intensity: 70 };

function suggest(players, club = createTrainingClub()) {
  return suggestTrainingChanges({ players, club, slots: auditTraining({ players, club }).slots });
}

function createTrainees(count) {
  return times(count, (index) => createTrainee(100 + index, { age: 18 }));
}

test('offers a free advanced slot to the player who gains most', () => {
  const players = [
    ...createTrainees(9),
    createTrainee(1, { age: 27, assignment: FORMATION }),
    createTrainee(2, { age: 18, assignment: FORMATION }),
  ];
  expect(suggest(players)).toMatchObject([{ type: 'freeSlot', player: { id: 2 } }]);
});

test('moves the slot of an old player to a young one', () => {
  const players = [
    ...createTrainees(9),
    createTrainee(1, { age: 32 }),
    createTrainee(2, { age: 18, assignment: FORMATION }),
  ];
  expect(suggest(players)).toMatchObject([
    { type: 'swapSlot', player: { id: 2 }, otherPlayer: { id: 1 } },
  ]);
});

test('predicts the gain of the forecast, to the rounding of its levels', () => {
  const club = createTrainingClub();
  const player = createTrainee(1, { age: 17, assignment: FORMATION });
  const [formationLevel, advancedLevel] = ['formation', 'advanced'].map((trainingKind) => {
    const trainingPlan = { ...getTrainingPlan(player, club), trainingKind };
    return forecastPlayer({ history: player.history, trainingPlan }).passing.projectedLevels[12];
  });
  expect(Math.abs(suggest([player])[0].gain - (advancedLevel - formationLevel))).toBeLessThan(1.5);
});

test('lowers the gain of a player who misses trainings', () => {
  const getGain = (injuryDays) => {
    const player = createTrainee(1, { age: 17, injuryDays, skills: { passing: 18 } });
    return suggest([player]).find(({ type }) => type === 'roleSkill').gain;
  };
  expect(getGain(35)).toBeLessThan(getGain(0));
});

test('offers no advanced slot to a player who misses the coming training', () => {
  const injuredPlayer = createTrainee(1, { age: 17, injuryDays: 20, assignment: FORMATION });
  expect(suggest([...createTrainees(9), injuredPlayer])).toEqual([]);
});

test('changes the skill of a role whose trainees are all at the maximum', () => {
  const players = [createTrainee(1, { skills: { passing: 18 } })];
  expect(suggest(players)).toContainEqual(
    expect.objectContaining({
      type: 'roleSkill',
      role: 'MID',
      currentSkill: 'passing',
      skill: 'playmaking',
    }),
  );
});

test('moves a player at the maximum to a role that trains another key skill', () => {
  const players = [...createTrainees(9), createTrainee(1, { skills: { passing: 18 } })];
  expect(suggest(players)).toContainEqual(
    expect.objectContaining({ type: 'playerRole', role: 'DEF', skill: 'defending' }),
  );
});

test('ranks by gain and keeps the best six', () => {
  const players = times(9, (id) => createTrainee(id, { age: 25 - id, assignment: FORMATION }));
  expect(suggest(players).map(({ player }) => player.id)).toEqual([8, 7, 6, 5, 4, 3]);
});

test('suggests nothing for a setup that cannot be improved', () => {
  expect(suggest(createTrainees(10))).toEqual([]);
});

test('suggests nothing for an empty squad', () => {
  expect(suggest([])).toEqual([]);
});
