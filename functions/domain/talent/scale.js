/** Talent is weeks of full training per pop, so lower is better and 1 is the limit. */
export const BEST_TALENT = 1;

/** Slower progress cannot be told from none within a junior's time at the club. */
export const WORST_JUNIOR_TALENT = 30;

/** With fewer weekly observations the screens say "insufficient data". */
export const MIN_OBSERVED_WEEKS = 3;

/** Standard errors on each side of an estimate that enclose 80% of a normal distribution. */
export const RANGE_Z_SCORE = 1.28;

/** The span that players are known to cover. */
export const USUAL_TALENT_RANGE = { best: 3, worst: 7.5 };

const GRADE_UPPER_BOUNDS = [
  { grade: 'exceptional', upperBound: 3.5 },
  { grade: 'good', upperBound: 4.5 },
  { grade: 'average', upperBound: 5.5 },
  { grade: 'modest', upperBound: 6.5 },
  { grade: 'slow', upperBound: Infinity },
];

/** The words for a talent, best first. */
export const TALENT_GRADES = GRADE_UPPER_BOUNDS.map(({ grade }) => grade);

export function getTalentGrade(talent) {
  return GRADE_UPPER_BOUNDS.find(({ upperBound }) => talent < upperBound).grade;
}
