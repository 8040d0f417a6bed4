import maxBy from 'lodash/maxBy.js';

const EMPTY_ASSIGNMENT = { total: 0, pickCount: 0, previous: null };

/** An occupancy is a mixed-radix number with one digit per group. These are the digits' weights. */
function getDigitWeights(capacities) {
  return capacities.map((_, groupIndex) =>
    capacities.slice(0, groupIndex).reduce((weight, capacity) => weight * (capacity + 1), 1),
  );
}

function listPicks({ previous, rowIndex, groupIndex }) {
  return previous ? [...listPicks(previous), { rowIndex, groupIndex }] : [];
}

/**
 * Assigns rows to groups so that the sum of `scores[rowIndex][groupIndex]` is maximal, with at most
 * `capacities[groupIndex]` rows per group and as many rows assigned as fit.
 *
 * Dynamic programming over the occupancy of the groups: a football shape has at most 160 such
 * states, so the result is exact and the time is linear in the number of rows.
 *
 * @returns {{rowIndex: number, groupIndex: number}[]}
 */
export function findOptimalAssignment(scores, capacities) {
  const digitWeights = getDigitWeights(capacities);
  const bestByOccupancy = [EMPTY_ASSIGNMENT];

  function extendAssignment(occupancy, rowIndex, groupIndex) {
    const previous = bestByOccupancy[occupancy];
    const weight = digitWeights[groupIndex];
    const capacity = capacities[groupIndex];
    const isGroupFull = Math.floor(occupancy / weight) % (capacity + 1) === capacity;
    if (!previous || isGroupFull) return;
    const total = previous.total + scores[rowIndex][groupIndex];
    if (bestByOccupancy[occupancy + weight]?.total >= total) return;
    bestByOccupancy[occupancy + weight] = {
      total,
      pickCount: previous.pickCount + 1,
      previous,
      rowIndex,
      groupIndex,
    };
  }

  scores.forEach((_, rowIndex) => {
    // Descending order keeps a row from extending an assignment that already contains it.
    for (let occupancy = bestByOccupancy.length - 1; occupancy >= 0; occupancy -= 1) {
      for (let groupIndex = 0; groupIndex < capacities.length; groupIndex += 1) {
        extendAssignment(occupancy, rowIndex, groupIndex);
      }
    }
  });

  const maxPickCount = maxBy(bestByOccupancy, 'pickCount').pickCount;
  const fullestAssignments = bestByOccupancy.filter(({ pickCount }) => pickCount === maxPickCount);
  return listPicks(maxBy(fullestAssignments, 'total'));
}
