import meanBy from 'lodash/meanBy.js';
import sumBy from 'lodash/sumBy.js';

/** The youth coach's estimates scatter by at least the rounding to whole levels. */
const MIN_LEVEL_DEVIATION = 0.5;
const LINE_PARAMETER_COUNT = 2;

/**
 * The least-squares line of a junior's level on the week number. A junior's displayed level is
 * noisy, so a single +1 says little and only the trend is used.
 *
 * @param {{week: number, level: number}[]} history ascending, with gaps allowed
 * @returns {{observationCount: number, meanWeek: number, meanLevel: number, slope: number,
 *   slopeError: number, levelDeviation: number, weeksPerLevel: number | null} | null}
 *   null below 2 observations. The line passes through (`meanWeek`, `meanLevel`), `slope` is in
 *   levels per week with the standard error `slopeError`, and `weeksPerLevel` is null when the
 *   slope is not positive.
 */
export function fitJuniorLevels(history) {
  const observationCount = history.length;
  if (observationCount < LINE_PARAMETER_COUNT) return null;

  const meanWeek = meanBy(history, 'week');
  const meanLevel = meanBy(history, 'level');
  const weekSumOfSquares = sumBy(history, ({ week }) => (week - meanWeek) ** 2);
  const slope =
    sumBy(history, ({ week, level }) => (week - meanWeek) * (level - meanLevel)) / weekSumOfSquares;

  const line = { meanWeek, meanLevel, slope };
  const residualSumOfSquares = sumBy(
    history,
    ({ week, level }) => (level - getFittedLevel(line, week)) ** 2,
  );
  const degreesOfFreedom = Math.max(1, observationCount - LINE_PARAMETER_COUNT);
  const levelDeviation = Math.max(
    MIN_LEVEL_DEVIATION,
    Math.sqrt(residualSumOfSquares / degreesOfFreedom),
  );

  return {
    ...line,
    observationCount,
    levelDeviation,
    slopeError: levelDeviation / Math.sqrt(weekSumOfSquares),
    weeksPerLevel: slope > Number.EPSILON ? 1 / slope : null,
  };
}

/** The level of a fitted line in `week`. */
export function getFittedLevel({ meanWeek, meanLevel, slope }, week) {
  return meanLevel + slope * (week - meanWeek);
}
