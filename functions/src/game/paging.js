import range from 'lodash/range.js';

/**
 * Collects the entries of a paged list. `fetchPage(offset)` returns `{entries, total}`. The game's
 * largest page size is unknown, so offsets advance by the entries received. With a usable `total`
 * the remaining pages are fetched concurrently, and otherwise until one is empty.
 */
export async function collectPages(maxPageCount, fetchPage) {
  const { entries, total } = await fetchPage(0);
  const pageSize = entries.length;
  if (pageSize === 0) return [];

  if (total > 0) {
    const offsets = range(pageSize, Math.min(total, pageSize * maxPageCount), pageSize);
    const pages = await Promise.all(offsets.map((offset) => fetchPage(offset)));
    return [...entries, ...pages.flatMap((page) => page.entries)];
  }

  for (let pageIndex = 1; pageIndex < maxPageCount; pageIndex += 1) {
    const page = await fetchPage(entries.length);
    if (page.entries.length === 0) break;
    entries.push(...page.entries);
  }
  return entries;
}
