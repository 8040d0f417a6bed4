import sum from 'lodash/sum.js';
import { HOUR_MS } from '../calendar.js';
import { getPlayerPosition } from '../positions.js';
import { getListedPerson, getListingPrice } from './listing.js';
import { projectLevelAtAge } from './potential.js';

export const PAGE_SIZE = 30;

/** Each sort order is an ascending number; the person's id breaks ties. */
const SORT_VALUE_GETTERS = {
  deadline: (listing) => listing.deadline,
  lowestPrice: (listing) => getListingPrice(listing),
  highestPrice: (listing) => -getListingPrice(listing),
  youngest: (listing) => getListedPerson(listing).age,
  skillTotal: (listing) => -sum(Object.values(getListedPerson(listing).skills)),
};

export const SORT_ORDERS = Object.keys(SORT_VALUE_GETTERS);

function isWithin(value, min = -Infinity, max = Infinity) {
  return value >= min && value <= max;
}

function createListingFilter(criteria, { now, week }) {
  const { deadlineHours = Infinity, position, maxTalent, projection } = criteria;
  const skillMinima = Object.entries(criteria.minSkills ?? {});

  return (listing) => {
    const person = getListedPerson(listing);
    return (
      isWithin(listing.deadline, now, now + deadlineHours * HOUR_MS) &&
      isWithin(person.age, criteria.minAge, criteria.maxAge) &&
      isWithin(getListingPrice(listing), criteria.minPrice, criteria.maxPrice) &&
      skillMinima.every(([skill, level]) => person.skills[skill] >= level) &&
      (!position || getPlayerPosition(person) === position) &&
      (!maxTalent || (listing.roughTalent !== null && listing.roughTalent <= maxTalent)) &&
      (!projection || projectLevelAtAge(listing, projection, week) >= projection.level)
    );
  };
}

/** The open listings that meet `criteria` at `now`, in game week `week`. */
export function filterListings(listings, criteria, { now, week }) {
  return listings.filter(createListingFilter(criteria, { now, week }));
}

function compareSortKeys(first, second) {
  return first.value - second.value || first.id - second.id;
}

/**
 * One page of `listings` in `sortOrder`. `cursor` is the sort key of the previous page's last
 * listing, so that listings which expire between two pages do not shift the second one.
 */
export function getListingPage(listings, { sortOrder, cursor, pageSize }) {
  const getSortValue = SORT_VALUE_GETTERS[sortOrder];
  const remaining = listings
    .map((listing) => ({ listing, value: getSortValue(listing), id: getListedPerson(listing).id }))
    .filter((entry) => !cursor || compareSortKeys(entry, cursor) > 0)
    .sort(compareSortKeys);
  const page = remaining.slice(0, pageSize);
  const lastEntry = page.at(-1);
  return {
    listings: page.map((entry) => entry.listing),
    nextCursor:
      lastEntry && remaining.length > pageSize
        ? { value: lastEntry.value, id: lastEntry.id }
        : null,
  };
}
