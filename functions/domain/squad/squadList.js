import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { getPopTrainingNumber } from '../forecast/upcomingPops.js';
import { POSITIONS } from '../positions.js';

// Each sort order maps a list entry to values that ascend from the first entry to the last.
const SORT_VALUES = {
  position: ({ position }) => POSITIONS.indexOf(position),
  nextPop: [
    ({ nextPop }) => (nextPop ? getPopTrainingNumber(nextPop) : Infinity),
    'nextPop.latestWeeks',
  ],
  name: ({ record }) => normalizeName(record.surname),
  age: ({ record }) => record.age,
  value: ({ record }) => -record.value,
  form: ({ record }) => -record.form,
  skillTotal: ({ record }) => -sum(Object.values(record.skills)),
  level: ({ record }) => -record.level,
  weeksLeft: ({ record }) => record.weeksLeft,
};

/** The sort orders of each section. The first is its default. */
export const SORT_ORDERS = {
  seniors: ['nextPop', 'position', 'name', 'age', 'value', 'form', 'skillTotal'],
  juniors: ['weeksLeft', 'level', 'name', 'age'],
  former: ['name', 'age'],
};

function normalizeName(name) {
  return deburr(name.normalize('NFD')).toLowerCase();
}

/**
 * The `entries` ({ record, position?, nextPop? }) whose name holds every word of `searchText`,
 * whatever the case and accents, in `sortOrder`.
 */
export function arrangeSquadList(entries, { searchText, sortOrder }) {
  const words = normalizeName(searchText).split(/\s+/);
  const matches = entries.filter(({ record }) =>
    words.every((word) => normalizeName(record.name).includes(word)),
  );
  return sortBy(matches, [SORT_VALUES[sortOrder], SORT_VALUES.name].flat());
}
