import fc from 'fast-check';
import { buildListing, MARKET_WEEK } from '../../../test/fixtures/market.js';
import { SKILLS } from '../skills.js';
import { estimateRoughTalent, projectLevelAtAge } from './potential.js';

const getTalent = (fields) => estimateRoughTalent(buildListing(fields).player, MARKET_WEEK);

function projectPassing(listingFields, age) {
  return projectLevelAtAge(
    buildListing({ roughTalent: 4, ...listingFields }),
    { skill: 'passing', age },
    MARKET_WEEK,
  );
}

test('the same skills at a lower age mean a better talent', () => {
  expect(getTalent({ age: 19 })).toBeLessThan(getTalent({ age: 22 }));
});

test('there is no estimate from age 28', () => expect(getTalent({ age: 28 })).toBeNull());

test('the estimate is within the usual range for any skills', () => {
  const skills = fc.record(Object.fromEntries(SKILLS.map((skill) => [skill, fc.nat(18)])));
  const property = fc.property(fc.integer({ min: 15, max: 27 }), skills, (age, levels) => {
    const talent = getTalent({ age, skills: levels });
    return talent >= 3 && talent <= 7.5;
  });
  fc.assert(property, {
    seed: 1,
    examples: [[16, Object.fromEntries(SKILLS.map((skill) => [skill, 0]))]],
  });
});

test('a better talent reaches a higher level', () => {
  expect(projectPassing({ roughTalent: 3 }, 21)).toBeGreaterThan(
    projectPassing({ roughTalent: 7 }, 21),
  );
});

test('a player past the chosen age keeps his level', () =>
  expect(projectPassing({ age: 24 }, 23)).toBe(9));

test('the projection ends at the cap', () => expect(projectPassing({ age: 16 }, 27)).toBe(18));
