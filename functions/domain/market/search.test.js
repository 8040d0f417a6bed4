import fc from 'fast-check';
import { buildListing, MARKET_NOW, MARKET_WEEK } from '../../../test/fixtures/market.js';
import { filterListings, getListingPage, SORT_ORDERS } from './search.js';

function isMatch(listingFields, criteria) {
  const listing = buildListing({ roughTalent: 4, ...listingFields });
  return filterListings([listing], criteria, { now: MARKET_NOW, week: MARKET_WEEK }).length === 1;
}

const getIds = (listings) => listings.map((listing) => listing.player.id);

test.each([
  [{ minAge: 19, maxAge: 19 }, true],
  [{ maxAge: 18 }, false],
  [{ minPrice: 400_000, maxPrice: 400_000 }, true],
  [{ minPrice: 400_001 }, false],
  [{ minSkills: { pace: 9, passing: 9 } }, true],
  [{ minSkills: { pace: 9, passing: 10 } }, false],
  [{ deadlineHours: 2 }, true],
  [{ deadlineHours: 1 }, false],
  [{ position: 'MID' }, true],
  [{ position: 'GK' }, false],
  [{ maxTalent: 4 }, true],
  [{ maxTalent: 3.5 }, false],
  [{ projection: { skill: 'passing', level: 14, age: 21 } }, true],
  [{ projection: { skill: 'passing', level: 14, age: 19 } }, false],
])('%j matches a 19-year-old midfielder: %s', (criteria, expected) => {
  expect(isMatch({}, criteria)).toBe(expected);
});

test('a bid replaces the asking price', () => {
  expect(isMatch({ currentBid: 500_000 }, { maxPrice: 450_000 })).toBe(false);
});

test('a listing past its deadline is left out', () => {
  expect(isMatch({ deadline: MARKET_NOW - 1 }, {})).toBe(false);
});

test('a player without a talent estimate fails a talent criterion', () => {
  expect(isMatch({ roughTalent: null }, { maxTalent: 7.5 })).toBe(false);
});

test.each([
  ['deadline', [2, 1]],
  ['lowestPrice', [1, 2]],
  ['highestPrice', [2, 1]],
  ['youngest', [1, 2]],
  ['skillTotal', [2, 1]],
])('the order %s gives %j', (sortOrder, expectedIds) => {
  const listings = [
    buildListing({ id: 1 }),
    buildListing({
      id: 2,
      age: 25,
      currentBid: 900_000,
      deadline: MARKET_NOW,
      skills: { pace: 15 },
    }),
  ];
  expect(getIds(getListingPage(listings, { sortOrder, pageSize: 2 }).listings)).toEqual(
    expectedIds,
  );
});

test('paging yields every listing once, also when earlier pages have expired', () => {
  const ages = fc.array(fc.integer({ min: 16, max: 18 }), { maxLength: 20 });
  const property = fc.property(ages, fc.constantFrom(...SORT_ORDERS), (playerAges, sortOrder) => {
    const listings = playerAges.map((age, id) => buildListing({ id, age }));
    const seen = [];
    let cursor = null;
    do {
      const open = listings.filter((listing) => !seen.slice(0, 2).includes(listing));
      const page = getListingPage(open, { sortOrder, cursor, pageSize: 3 });
      seen.push(...page.listings);
      cursor = page.nextCursor;
    } while (cursor);
    expect(getIds(seen).sort()).toEqual(getIds(listings).sort());
  });
  fc.assert(property, { seed: 1 });
});
