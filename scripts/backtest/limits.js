/** The reported measures. The shipped module must stay within `minimum` and `maximum`. */
export const MEASURES = [
  { name: 'nextPop', label: 'Next pop, any assignment (weeks)' },
  {
    name: 'nextPopUnchanged',
    label: 'Next pop, assignment unchanged (weeks)',
    maximum: 0.92,
    aim: 0.7,
  },
  { name: 'allSkills13', label: 'All skills, 13 weeks (levels)', maximum: 0.29, aim: 0.25 },
  { name: 'allSkills26', label: 'All skills, 26 weeks (levels)', maximum: 0.43, aim: 0.38 },
  { name: 'selectedSkill13', label: 'Selected skill, 13 weeks (levels)', maximum: 0.62, aim: 0.5 },
  { name: 'selectedSkill26', label: 'Selected skill, 26 weeks (levels)', maximum: 1.18, aim: 0.88 },
  { name: 'unchangedSkill13', label: 'Same, assignment unchanged, 13 weeks' },
  { name: 'unchangedSkill26', label: 'Same, assignment unchanged, 26 weeks' },
  { name: 'rangeCoverage', label: 'Pops inside the likely range', minimum: 0.8, maximum: 0.92 },
  { name: 'rangeWidth', label: 'Mean width of the range (weeks)', maximum: 2.5 },
];

/** The measures whose limit `scores` misses. A limited measure with no samples is a miss. */
export function findMissedLimits(scores) {
  return MEASURES.filter(({ name, minimum = 0, maximum }) => {
    const value = scores[name]?.value;
    return maximum !== undefined && !(value >= minimum && value <= maximum);
  });
}
