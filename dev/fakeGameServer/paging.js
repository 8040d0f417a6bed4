const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 200;

/** The value of the query parameter `filter[name]`, or undefined. */
export function getFilter(request, name) {
  return request.query[`filter[${name}]`];
}

/** The part of `items` that `filter[offset]` and `filter[limit]` select. */
export function getPage(request, items) {
  const offset = Number(getFilter(request, 'offset') ?? 0);
  const limit = Math.min(MAX_PAGE_SIZE, Number(getFilter(request, 'limit') ?? DEFAULT_PAGE_SIZE));
  return items.slice(offset, offset + limit);
}
