import isEmpty from 'lodash/isEmpty.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { YOUNGEST_AGE } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { USUAL_TALENT_RANGE } from '../talent/scale.js';
import { getRequiredTextError } from '../text.js';

/**
 * Search criteria. Every key is optional and prices are in the base currency.
 * `{minAge, maxAge, minPrice, maxPrice, deadlineHours, position, minSkills: {[skill]: level},
 * maxTalent, projection: {skill, level, age}}`
 */
const SHARED_KEYS = ['minAge', 'maxAge', 'minPrice', 'maxPrice', 'deadlineHours', 'minSkills'];
export const PREMIUM_KEYS = ['maxTalent', 'projection'];
export const CRITERIA_KEYS = {
  players: [...SHARED_KEYS, 'position', ...PREMIUM_KEYS],
  trainers: SHARED_KEYS,
};

export const MARKET_KINDS = ['players', 'trainers'];

export const CRITERIA_RANGES = {
  age: { min: YOUNGEST_AGE, max: 99 },
  price: { min: 0, max: 1e12 },
  deadlineHours: { min: 1, max: 72 },
  talent: { min: USUAL_TALENT_RANGE.best, max: USUAL_TALENT_RANGE.worst },
  projectionAge: { min: 17, max: 27 },
};

const BOUNDS = [
  { minKey: 'minAge', maxKey: 'maxAge', range: CRITERIA_RANGES.age },
  { minKey: 'minPrice', maxKey: 'maxPrice', range: CRITERIA_RANGES.price },
];

function getBoundError(value, range) {
  if (value === undefined) return null;
  if (!Number.isInteger(value)) return 'notWholeNumber';
  return value < range.min || value > range.max ? 'outOfRange' : null;
}

/** Error codes of the age and price bounds, by criteria key. Empty when all are valid. */
export function getCriteriaErrors(criteria) {
  const errors = {};
  for (const { minKey, maxKey, range } of BOUNDS) {
    errors[minKey] = getBoundError(criteria[minKey], range);
    errors[maxKey] = getBoundError(criteria[maxKey], range);
    if (!errors[minKey] && !errors[maxKey] && criteria[minKey] > criteria[maxKey]) {
      errors[minKey] = 'aboveMaximum';
    }
  }
  return pickBy(errors);
}

/** `criteria` without unset values and without the keys that `kind` lacks. */
export function normalizeCriteria(criteria, kind) {
  const minSkills = pickBy(criteria.minSkills, (level) => level > 0);
  return pickBy(
    pick({ ...criteria, minSkills: isEmpty(minSkills) ? null : minSkills }, CRITERIA_KEYS[kind]),
    (value) => value !== null && value !== undefined,
  );
}

export function hasPremiumCriteria(criteria) {
  return PREMIUM_KEYS.some((key) => key in criteria);
}

export function omitPremiumCriteria(criteria) {
  return omit(criteria, PREMIUM_KEYS);
}

/** The error code of a saved filter's name, or null when it is valid. */
export function getFilterNameError(name, otherNames) {
  const lowerCaseName = name.trim().toLowerCase();
  const isDuplicate = otherNames.some((otherName) => otherName.toLowerCase() === lowerCaseName);
  return getRequiredTextError(name, LIMITS.filterNameLength) ?? (isDuplicate ? 'duplicate' : null);
}
