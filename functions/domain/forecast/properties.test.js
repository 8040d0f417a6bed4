import fc from 'fast-check';
import { createCommunityPops } from '../../../test/fixtures/forecast.js';
import { POSITIONS } from '../positions.js';
import { SKILLS, getSkillCap } from '../skills.js';
import {
  PROJECTION_WEEKS,
  buildCommunityTable,
  forecastPlayer,
  getProjectedPops,
  simulatePlan,
} from './index.js';

const RUN_OPTIONS = { seed: 20270111, numRuns: 200 };

const createNullable = (arbitrary) => fc.option(arbitrary, { freq: 8 });
const createSkillRecord = (getArbitrary) =>
  fc.record(Object.fromEntries(SKILLS.map((skill) => [skill, getArbitrary(skill)])));

const assignmentFields = {
  trainedSkill: createNullable(fc.constantFrom(...SKILLS)),
  trainingKind: createNullable(fc.constantFrom('advanced', 'advanced', 'formation', 'none')),
  intensity: createNullable(fc.integer({ min: 0, max: 100 })),
  injuryDays: createNullable(fc.constantFrom(0, 0, 0, 5, 8, 30)),
  position: createNullable(fc.constantFrom(...POSITIONS)),
};

const stepArbitrary = fc.record({
  ...assignmentFields,
  weekCount: fc.constantFrom(1, 1, 1, 1, 1, 2, 20),
  hasAge: fc.boolean(),
  changes: createSkillRecord(() => fc.constantFrom(0, 0, 0, 0, 0, 0, 1, 1, 2, -1)),
});

function buildHistory({ startAge, startSkills, steps }) {
  let week = 1000;
  let skills = startSkills;
  return steps.map(({ weekCount, hasAge, changes, ...assignment }) => {
    week += weekCount;
    skills = Object.fromEntries(
      SKILLS.map((skill) => [
        skill,
        Math.max(0, Math.min(getSkillCap(skill), skills[skill] + changes[skill])),
      ]),
    );
    return {
      ...assignment,
      week,
      skills,
      age: hasAge ? startAge + Math.floor((week - 989) / 13) : null,
    };
  });
}

const inputArbitrary = fc.record({
  history: fc
    .record({
      startAge: fc.integer({ min: 16, max: 36 }),
      startSkills: createSkillRecord((skill) => fc.integer({ min: 0, max: getSkillCap(skill) })),
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 25 }),
    })
    .map(buildHistory),
  communityTable: fc.constantFrom(
    undefined,
    ...[1, 4, 30].map((talent) => buildCommunityTable(createCommunityPops(20, { talent }))),
  ),
  trainingPlan: fc.option(
    fc.record({
      ...assignmentFields,
      trainingKind: fc.constantFrom('advanced', 'formation', 'none'),
    }),
    { nil: undefined },
  ),
});

function checkEverySkill(check) {
  fc.assert(
    fc.property(inputArbitrary, (input) => Object.values(forecastPlayer(input)).forEach(check)),
    RUN_OPTIONS,
  );
}

test('the projection is the formula, raised only by the predicted pop and by earlier weeks', () => {
  checkEverySkill(({ skill, level, weeksUntilPop, projectedLevels, projectedWeeksPerPop }) => {
    let highestLevel = level;
    const expectedLevels = projectedWeeksPerPop.map((weeksPerPop, index) => {
      const weeks = index + 1;
      const formulaGain =
        weeksPerPop === null ? 0 : Math.floor((weeks * 10) / Math.round(weeksPerPop * 10));
      const popGain = weeksUntilPop !== null && weeks >= weeksUntilPop ? 1 : 0;
      highestLevel = Math.max(highestLevel, level + formulaGain, level + popGain);
      return Math.min(getSkillCap(skill), highestLevel);
    });
    expect(projectedLevels).toEqual(expectedLevels);
  });
});

test('the projection never decreases', () => {
  checkEverySkill(({ projectedLevels }) => {
    expect(projectedLevels).toEqual([...projectedLevels].sort((left, right) => left - right));
  });
});

test('the projection is 52 whole levels between the current level and the cap', () => {
  checkEverySkill(({ skill, level, projectedLevels }) => {
    const validLevels = projectedLevels.filter(
      (value) => Number.isInteger(value) && value >= level && value <= getSkillCap(skill),
    );
    expect(validLevels).toHaveLength(PROJECTION_WEEKS);
  });
});

test('the projection first rises exactly in the predicted week', () => {
  checkEverySkill(({ level, weeksUntilPop, projectedLevels }) => {
    const isExpected = weeksUntilPop !== null && weeksUntilPop <= PROJECTION_WEEKS;
    expect(projectedLevels.findIndex((value) => value > level) + 1).toBe(
      isExpected ? Math.max(1, weeksUntilPop) : 0,
    );
  });
});

test('weeks until the pop are the remaining weeks rounded up', () => {
  checkEverySkill(({ weeksPerPop, weeksSinceLastPop, weeksUntilPop, missedWeeks }) => {
    if (weeksPerPop === null || missedWeeks > 0) return;
    const remainingTenths = Math.round(weeksPerPop * 10) - Math.round(weeksSinceLastPop * 10);
    expect(weeksUntilPop).toBe(Math.max(0, Math.ceil(remainingTenths / 10)));
  });
});

test('the prediction is finite, not negative and inside its range', () => {
  checkEverySkill(({ weeksUntilPop, earliestWeeks, latestWeeks }) => {
    if (weeksUntilPop === null) return;
    const weeks = [0, earliestWeeks, weeksUntilPop, latestWeeks];
    expect(weeks.filter(Number.isInteger).sort((left, right) => left - right)).toEqual(weeks);
  });
});

test('only a skill at its cap or without training has no prediction', () => {
  checkEverySkill(({ skill, level, share, weeksUntilPop }) => {
    expect(weeksUntilPop === null).toBe(level === getSkillCap(skill) || share === 0);
  });
});

test('every projected pop lies inside its range', () => {
  checkEverySkill((skillForecast) => {
    const pops = getProjectedPops(skillForecast);
    expect(
      pops.filter((pop) => pop.earliestWeeks <= pop.weeks && pop.weeks <= pop.latestWeeks),
    ).toEqual(pops);
  });
});

test('a plan with no block equals the projection', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const { levels } = simulatePlan({ ...input, blocks: [] });
    for (const { skill, projectedLevels } of Object.values(forecastPlayer(input))) {
      expect(levels[skill].slice(0, PROJECTION_WEEKS)).toEqual(projectedLevels);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
