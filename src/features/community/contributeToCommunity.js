import { clubStore } from '../club/clubStore';
import { COMMUNITY_QUERY_NAME } from './useCommunityTable';

/**
 * Asks the backend to share the pops in the user's stored history, if he allows it. It never rejects:
 * a duplicate week needs no action, and the next sync repeats a call that failed.
 *
 * @returns {Promise<boolean>} whether the backend accepted a contribution
 */
export async function contributeToCommunity(scope) {
  if (!scope.getStore(clubStore).getState().user?.shareCommunity) return false;
  try {
    await scope.callFunction('contributePop');
  } catch {
    return false;
  }
  scope.queryClient.invalidateQueries({ queryKey: [COMMUNITY_QUERY_NAME] });
  return true;
}
