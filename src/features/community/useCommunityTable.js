import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { useBackendQuery } from '../../hooks/useBackendQuery';

export const COMMUNITY_QUERY_NAME = 'communityMedian';

// The medians change slowly, and mostly after Thursday's training.
const QUERY_OPTIONS = { isPersisted: true, staleTime: 12 * HOUR_MS, retryOnMount: false };

/** The query whose `data` is `{table}`, for a screen that shows its loading and error states. */
export function useCommunityQuery() {
  return useBackendQuery(COMMUNITY_QUERY_NAME, {}, QUERY_OPTIONS);
}

/** The cached community medians, or null until the first download. Forecasts work without them. */
export function useCommunityTable() {
  return useCommunityQuery().data?.table ?? null;
}
