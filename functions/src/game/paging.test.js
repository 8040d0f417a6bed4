import range from 'lodash/range.js';
import { collectPages } from './paging.js';

const ENTRIES = range(7);
const SERVER_PAGE_SIZE = 3;

function createFetcher(total) {
  return jest.fn(async (offset) => ({
    entries: ENTRIES.slice(offset, offset + SERVER_PAGE_SIZE),
    total,
  }));
}

test.each([
  [ENTRIES.length, 3],
  [undefined, 4],
  [0, 4],
])('with the total %s, all entries take %i requests', async (total, requestCount) => {
  const fetchPage = createFetcher(total);
  expect(await collectPages(10, fetchPage)).toEqual(ENTRIES);
  expect(fetchPage).toHaveBeenCalledTimes(requestCount);
});

test.each([ENTRIES.length, undefined])(
  'with the total %s, maxPageCount bounds the pages',
  async (total) => {
    expect(await collectPages(2, createFetcher(total))).toHaveLength(2 * SERVER_PAGE_SIZE);
  },
);
