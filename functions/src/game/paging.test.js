import range from 'lodash/range.js';
import { collectPages } from './paging.js';

const ENTRIES = range(7);
const SERVER_PAGE_SIZE = 3;
const LIMITS = { maxPageCount: 10, concurrency: 2 };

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
  expect(await collectPages(LIMITS, fetchPage)).toEqual(ENTRIES);
  expect(fetchPage).toHaveBeenCalledTimes(requestCount);
});

test.each([ENTRIES.length, undefined])(
  'with the total %s, maxPageCount bounds the pages',
  async (total) => {
    expect(await collectPages({ ...LIMITS, maxPageCount: 2 }, createFetcher(total))).toHaveLength(
      2 * SERVER_PAGE_SIZE,
    );
  },
);

test('after a page fails, the queued pages are not requested', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ entries: [0], total: LIMITS.maxPageCount })
    .mockRejectedValue(new Error('Status 500'));
  await expect(collectPages(LIMITS, fetchPage)).rejects.toThrow('Status 500');
  await new Promise(setImmediate);
  expect(fetchPage).toHaveBeenCalledTimes(1 + LIMITS.concurrency);
});
