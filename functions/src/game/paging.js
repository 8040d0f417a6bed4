import range from 'lodash/range.js';
import pLimit from 'p-limit';

/** Fetches the pages at `offsets`. After a failure, no further page is requested. */
function fetchPages(offsets, concurrency, fetchPage) {
  const limit = pLimit(concurrency);
  async function fetchOrCancelRest(offset) {
    try {
      return await fetchPage(offset);
    } catch (error) {
      limit.clearQueue();
      throw error;
    }
  }
  return Promise.all(offsets.map((offset) => limit(fetchOrCancelRest, offset)));
}

/**
 * Collects the entries of a paged list. `fetchPage(offset)` returns `{entries, total}`. The game's
 * largest page size is unknown, so offsets advance by the entries received. With a usable `total`
 * the remaining pages are fetched concurrently, and otherwise until one is empty.
 */
export async function collectPages({ maxPageCount, concurrency }, fetchPage) {
  const { entries, total } = await fetchPage(0);
  const pageSize = entries.length;
  if (pageSize === 0) return [];

  if (total > 0) {
    const offsets = range(pageSize, Math.min(total, pageSize * maxPageCount), pageSize);
    const pages = await fetchPages(offsets, concurrency, fetchPage);
    return [...entries, ...pages.flatMap((page) => page.entries)];
  }

  for (let pageIndex = 1; pageIndex < maxPageCount; pageIndex += 1) {
    const page = await fetchPage(entries.length);
    if (page.entries.length === 0) break;
    entries.push(...page.entries);
  }
  return entries;
}
