import times from 'lodash/times.js';
import {
  createRow,
  createTrainee,
  createTrainingClub,
  LAST_TRAINING_WEEK as WEEK,
} from '../../../test/fixtures/training.js';
import { auditTraining } from './audit.js';
import { getEfficiencyTrend } from './efficiencyTrend.js';
import { getTrainingWarnings } from './warnings.js';

function auditPlayer(overrides, { skill = 'passing', chosenPosition } = {}) {
  const player = createTrainee(1, overrides);
  const club = createTrainingClub({ trainingTypes: { [player.assignment.position]: skill } });
  return auditTraining({ players: [player], club, chosenPositions: { 1: chosenPosition } })
    .slots[0];
}

describe('auditTraining', () => {
  test('flags a skill at 18', () => {
    expect(auditPlayer({ skills: { passing: 18 } })).toMatchObject({ reason: 'maximum', score: 0 });
  });

  test('flags stamina at 11', () => {
    expect(auditPlayer({ skills: { stamina: 11 } }, { skill: 'stamina' }).reason).toBe('maximum');
  });

  test('scores a useful slot with its intensity', () => {
    expect(auditPlayer({ skills: { passing: 17 } })).toMatchObject({ reason: null, score: 96 });
  });

  test('counts a slot at intensity 0 as useful, with a score of 0', () => {
    expect(auditPlayer({ age: 32, assignment: { intensity: 0 } })).toMatchObject({
      reason: null,
      score: 0,
    });
  });

  test.each([
    [10, null, 0],
    [11, 'injured', 2],
    [18, 'injured', 3],
  ])(
    'uses the days left on Thursday of a %i-day injury on Monday',
    (injuryDays, reason, injuryWeeks) => {
      expect(auditPlayer({ injuryDays })).toMatchObject({ reason, injuryWeeks });
    },
  );

  test.each([
    ['GK', ['defending', 'technique', 'playmaking', 'striker']],
    ['DEF', ['keeper', 'striker']],
    ['MID', ['keeper', 'striker']],
    ['ATT', ['keeper', 'defending']],
  ])('flags exactly the irrelevant skills of %s', (position, expectedSkills) => {
    const flaggedSkills = Object.keys(createTrainee(1).skills).filter(
      (skill) => auditPlayer({ assignment: { position } }, { skill }).reason === 'irrelevant',
    );
    expect(flaggedSkills).toEqual(expectedSkills);
  });

  test('judges relevance by the position that the user chose', () => {
    const slot = auditPlayer(
      { assignment: { position: 'ATT' } },
      { skill: 'striker', chosenPosition: 'DEF' },
    );
    expect(slot.reason).toBe('irrelevant');
  });

  test('divides useful slots by all slots', () => {
    const players = [...times(3, (id) => createTrainee(id)), createTrainee(9, { injuryDays: 20 })];
    const audit = auditTraining({ players, club: createTrainingClub() });
    expect(audit).toMatchObject({ usefulCount: 3, totalCount: 4, efficiency: 0.75 });
  });

  test('has no efficiency when nobody has a slot', () => {
    const players = [
      createTrainee(1, { isFormer: true }),
      createTrainee(2, { assignment: { trainingKind: 'none' } }),
      createTrainee(3, { assignment: { position: null } }),
      { ...createTrainee(4), assignment: null },
    ];
    expect(auditTraining({ players, club: createTrainingClub() })).toMatchObject({
      slots: [],
      efficiency: null,
    });
  });
});

describe('getEfficiencyTrend', () => {
  function getEfficiencies(history) {
    const players = [createTrainee(1, { history })];
    return getEfficiencyTrend({ players, lastTrainingWeek: WEEK }).map(
      ({ efficiency }) => efficiency,
    );
  }

  test('counts the pop to 18 as useful and the next week as wasted', () => {
    const history = [17, 18, 18].map((passing, index) =>
      createRow(WEEK - 2 + index, { skills: { passing } }),
    );
    expect(getEfficiencies(history)).toEqual([1, 1, 0]);
  });

  test('counts an injured player whom the game reports as not trained', () => {
    expect(getEfficiencies([createRow(WEEK, { trainingKind: 'none', injuryDays: 12 })])).toEqual([
      0,
    ]);
  });

  test('leaves out weeks without a stored slot', () => {
    const history = [
      createRow(WEEK - 3),
      createRow(WEEK - 1, { trainingKind: null }),
      createRow(WEEK),
    ];
    expect(getEfficiencies(history)).toEqual([1, 1]);
  });

  test('covers the last eight trainings', () => {
    expect(getEfficiencies(times(20, (index) => createRow(WEEK - 19 + index)))).toHaveLength(8);
  });
});

describe('getTrainingWarnings', () => {
  const now = Date.parse('2027-01-11T12:00Z');
  const benchedAssignment = { intensity: 50, minutes: { official: 0, friendly: 20, national: 0 } };
  const formationTrainees = times(3, (id) =>
    createTrainee(20 + id, { assignment: { trainingKind: 'formation' } }),
  );

  function getWarnings(players, kickoff = '2027-01-13T18:00Z') {
    const club = createTrainingClub({
      matches: [{ status: 'scheduled', kickoffAt: Date.parse(kickoff) }],
    });
    return getTrainingWarnings({
      players,
      club,
      now,
      slots: auditTraining({ players, club }).slots,
    });
  }

  test.each([
    [10, 0],
    [9, 1],
    [2, 3],
  ])(
    'with %i advanced and 3 formation trainees finds %i slots to fill',
    (advancedCount, expectedCount) => {
      const players = [...times(advancedCount, (id) => createTrainee(id)), ...formationTrainees];
      expect(getWarnings(players).freeAdvancedCount).toBe(expectedCount);
    },
  );

  test('warns of an advanced trainee with less than a full match', () => {
    const players = [createTrainee(1), createTrainee(2, { assignment: benchedAssignment })];
    expect(getWarnings(players).shortOfMinutes).toMatchObject([
      { player: { id: 2 }, playedMinutes: 20, intensity: 50 },
    ]);
  });

  test.each([
    ['has kicked off', '2027-01-11T11:00Z', 0],
    ['is on Thursday at 02:30 Central European Time', '2027-01-14T01:30Z', 1],
    ['follows the training', '2027-01-15T18:00Z', 0],
  ])('when the match %s', (_, kickoff, expectedCount) => {
    const players = [createTrainee(1, { assignment: benchedAssignment })];
    expect(getWarnings(players, kickoff).shortOfMinutes).toHaveLength(expectedCount);
  });

  test('asks no minutes for a wasted slot', () => {
    const players = [createTrainee(1, { injuryDays: 20, assignment: benchedAssignment })];
    expect(getWarnings(players).shortOfMinutes).toEqual([]);
  });
});
