import maxBy from 'lodash/maxBy.js';

const EMPTY_ASSIGNMENT = { total: 0, picks: [] };

function hasFreeSlot(assignment, groupIndex, capacities) {
  return assignment.counts[groupIndex] < capacities[groupIndex];
}

/**
 * Assigns rows to groups so that the sum of `scores[rowIndex][groupIndex]` is maximal, with at most
 * `capacities[groupIndex]` rows per group and as many rows assigned as fit.
 *
 * Dynamic programming over the occupancy of the groups: a football shape has at most 200 such
 * states, so the result is exact and the time is linear in the number of rows.
 *
 * @returns {{rowIndex: number, groupIndex: number}[]}
 */
export function findOptimalAssignment(scores, capacities) {
  const emptyCounts = capacities.map(() => 0);
  const bestByOccupancy = new Map([
    [String(emptyCounts), { ...EMPTY_ASSIGNMENT, counts: emptyCounts }],
  ]);

  scores.forEach((rowScores, rowIndex) => {
    // Iterating over a copy keeps a row from being assigned twice.
    for (const assignment of [...bestByOccupancy.values()]) {
      rowScores.forEach((score, groupIndex) => {
        if (!hasFreeSlot(assignment, groupIndex, capacities)) return;
        const counts = assignment.counts.map((count, index) =>
          index === groupIndex ? count + 1 : count,
        );
        const total = assignment.total + score;
        const occupancy = String(counts);
        if (bestByOccupancy.get(occupancy)?.total >= total) return;
        bestByOccupancy.set(occupancy, {
          counts,
          total,
          picks: [...assignment.picks, { rowIndex, groupIndex }],
        });
      });
    }
  });

  const assignments = [...bestByOccupancy.values()];
  const maxPickCount = Math.max(...assignments.map(({ picks }) => picks.length));
  return maxBy(
    assignments.filter(({ picks }) => picks.length === maxPickCount),
    'total',
  ).picks;
}
