import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useState } from 'react';
import { MINUTE_MS } from '../../../functions/domain/calendar.js';
import { getListedPerson } from '../../../functions/domain/market/listing.js';
import { useUserScope } from '../../hooks/useUserScope';
import { getPersistenceOptions } from '../../lib/queryClient';
import { useIsPremium } from '../club/useClub';
import { useRefetchWhenStale } from './useRefetchWhenStale';

// The search that finds the shared copy expired waits while the backend reads the whole market.
const SEARCH_TIMEOUT_MS = MINUTE_MS;
const COUNT_DEBOUNCE_MS = 300;

/** Premium changes the answer to the same request, so it is part of the query key. */
function useSearchRequest(request) {
  const scope = useUserScope();
  const isPremium = useIsPremium();
  return {
    queryKey: ['searchMarket', request, { isPremium }],
    fetchPage: (cursor = null) =>
      scope.callGameFunction(
        'searchMarket',
        { ...request, cursor },
        { timeoutMs: SEARCH_TIMEOUT_MS },
      ),
  };
}

/** The query of a search's first page. It opens from the phone's cache. */
export function useFirstSearchPage(request) {
  const { cache } = useUserScope();
  const { queryKey, fetchPage } = useSearchRequest(request);
  return useQuery({
    queryKey,
    queryFn: () => fetchPage(),
    ...getPersistenceOptions(cache, queryKey),
  });
}

/**
 * Searches for `{kind, criteria, sortOrder}`. `result` is the first page, and `listings` grows with
 * each `loadMore`. A new first page drops the later ones, which are never cached on the phone.
 */
export function useMarketSearch(request) {
  const { queryKey, fetchPage } = useSearchRequest(request);
  const firstPage = useFirstSearchPage(request);
  const { data: result, dataUpdatedAt, error, refetch } = firstPage;
  const laterPages = useInfiniteQuery({
    queryKey: [...queryKey, { firstPageAt: dataUpdatedAt }],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: result?.nextCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
  // An automatic update would shorten the list under a user who has scrolled into later pages.
  useRefetchWhenStale(firstPage, { isPaused: laterPages.data !== undefined });
  const hasMore = laterPages.data ? laterPages.hasNextPage : Boolean(result?.nextCursor);

  // A bid between two pages can move a listing from the first into the second.
  const listings = useMemo(() => {
    const pages = result ? [result, ...(laterPages.data?.pages ?? [])] : [];
    return uniqBy(
      pages.flatMap((page) => page.listings),
      (listing) => getListedPerson(listing).id,
    );
  }, [result, laterPages.data]);

  function loadMore() {
    if (hasMore && !laterPages.isFetching) laterPages.fetchNextPage();
  }

  const pageError = laterPages.isFetching ? null : laterPages.error;
  return { result, listings, error, refetch, hasMore, loadMore, pageError };
}

/** The number of listings that meet `criteria`, once typing pauses. Undefined while it is unknown. */
export function useResultCount(kind, criteria) {
  const criteriaJson = JSON.stringify(criteria);
  const [settledJson, setSettledJson] = useState(criteriaJson);
  useEffect(() => {
    const timer = setTimeout(() => setSettledJson(criteriaJson), COUNT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [criteriaJson]);

  const { queryKey, fetchPage } = useSearchRequest({
    kind,
    criteria: JSON.parse(settledJson),
    pageSize: 0,
  });
  const { data, isFetching } = useQuery({
    queryKey,
    queryFn: () => fetchPage(),
    placeholderData: keepPreviousData,
  });
  return { count: data?.totalCount, isCounting: isFetching || settledJson !== criteriaJson };
}
