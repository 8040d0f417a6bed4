import {
  ADVANCED_PASSING,
  SEASON_START_WEEK,
  START_SKILLS,
  createPassingHistory,
  createRow,
  simulateHistory,
} from '../../../test/fixtures/forecast.js';
import { encodeHistory } from '../history/encoding.js';
import {
  buildPredictionRecord,
  findTargetArrival,
  getForecastInput,
  getTrainingPlan,
  getUsualIntensity,
  resolveTrainingPlan,
  simulatePlan,
} from './index.js';

const club = {
  today: { week: SEASON_START_WEEK, date: '2027-01-11' },
  lastTrainingWeek: SEASON_START_WEEK - 1,
  nextTrainingDate: '2027-01-14',
  trainingTypes: { GK: 'keeper', DEF: 'pace', MID: 'passing', ATT: 'striker' },
};
const listedPlayer = { age: 19, skills: { ...START_SKILLS, keeper: 16 }, form: 12 };
const ownPlayer = {
  ...listedPlayer,
  injuryDays: 10,
  assignment: { position: 'DEF', trainingKind: 'formation', intensity: 0 },
};

function simulateBlocks(...blocks) {
  return simulatePlan({
    history: createPassingHistory([7, 8]),
    trainingPlan: ADVANCED_PASSING,
    blocks: blocks.map(([skill, untilLevel, trainingKind = 'advanced']) => ({
      skill,
      untilLevel,
      trainingKind,
    })),
  });
}

describe('training plan', () => {
  test("takes the skill from the club's setting for his position", () => {
    expect(getTrainingPlan(ownPlayer, club)).toMatchObject({
      trainedSkill: 'pace',
      trainingKind: 'formation',
      isAssumed: false,
    });
  });

  test('counts the injury days left on the training day', () => {
    expect(getTrainingPlan(ownPlayer, club).injuryDays).toBe(7);
  });

  test('assumes advanced training in the main skill of a listed player', () => {
    expect(getTrainingPlan(listedPlayer, club)).toMatchObject({
      trainedSkill: 'keeper',
      trainingKind: 'advanced',
      isAssumed: true,
    });
  });

  test("keeps his usual intensity before the week's first match", () => {
    const history = createPassingHistory([8, 8, 8], { trainingKind: 'formation', intensity: 93 });
    expect(resolveTrainingPlan(history, getTrainingPlan(ownPlayer, club)).intensity).toBe(93);
  });

  test('converts formation minutes to advanced intensity', () => {
    expect(
      getUsualIntensity(
        createPassingHistory([8, 8, 8], { trainingKind: 'formation', intensity: 70 }),
        'advanced',
      ),
    ).toBe(85);
  });

  test('dates a listed player at the last training, before his birthday', () => {
    expect(getForecastInput(listedPlayer, club).history).toMatchObject([
      { week: club.lastTrainingWeek, age: 18 },
    ]);
  });

  test('appends nothing to a history that reaches the last training', () => {
    const encodedHistory = encodeHistory([createRow(club.lastTrainingWeek)]);
    expect(getForecastInput({ ...ownPlayer, encodedHistory }, club).history).toHaveLength(1);
  });
});

describe('planner', () => {
  test('starts a block in the week that the previous one reaches its level', () => {
    const simulation = simulateBlocks(['passing', 11], ['pace', null]);
    expect(simulation.blockSpans[1].startWeeks).toBe(
      findTargetArrival(simulation, 'passing', 11).weeks,
    );
  });

  test('skips a block whose level is already reached', () => {
    expect(simulateBlocks(['passing', 8], ['pace', 10]).blockSpans[0]).toEqual({
      startWeeks: 0,
      endWeeks: 0,
    });
  });

  test('reaches a target sooner with advanced than with formation training', () => {
    const getWeeks = (kind) =>
      findTargetArrival(simulateBlocks(['pace', null, kind]), 'pace', 10).weeks;
    expect(getWeeks('advanced')).toBeLessThan(getWeeks('formation'));
  });

  test('moves the player to the position that a skill needs', () => {
    expect(findTargetArrival(simulateBlocks(['keeper', null]), 'keeper', 5)).not.toBeNull();
  });

  test('gives the age at which a target is reached', () => {
    const { weeks, age } = findTargetArrival(simulateBlocks(), 'passing', 13);
    expect(age).toBe(19 + Math.floor((weeks + 1) / 13));
  });

  test('has no arrival for a skill that gets no training', () => {
    expect(findTargetArrival(simulateBlocks(), 'keeper', 1)).toBeNull();
  });
});

describe('prediction record', () => {
  test('keeps the latest 20 pops of the squad', () => {
    const players = [1, 2, 3].map((id) => ({ id, history: simulateHistory({ weekCount: 60 }) }));
    expect(buildPredictionRecord(players).pops).toHaveLength(20);
  });

  test.each([
    ['withinRange', [13, 14, 14, 14, 14, 14, 14, 15]],
    ['early', [13, 14, 15]],
    ['late', [13, 14, 14, 14, 14, 14, 14, 14, 14, 14, 14, 15]],
  ])('marks a pop as %s', (outcome, levels) => {
    expect(
      buildPredictionRecord([{ id: 1, history: createPassingHistory(levels) }]).pops[0].outcome,
    ).toBe(outcome);
  });

  test('replays a pop the same whatever came after it', () => {
    const history = simulateHistory({ weekCount: 20, talent: 3 });
    const [pop] = buildPredictionRecord([{ id: 1, history: history.slice(0, 10) }]).pops;
    expect(buildPredictionRecord([{ id: 1, history }]).pops).toContainEqual(pop);
  });

  test('skips a pop in a gap', () => {
    const history = [
      createRow(SEASON_START_WEEK),
      createRow(SEASON_START_WEEK + 3, { skills: { passing: 9 } }),
    ];
    expect(buildPredictionRecord([{ id: 1, history }])).toEqual({ pops: [], hitCount: 0 });
  });
});
