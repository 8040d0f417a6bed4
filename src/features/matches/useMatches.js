import { useQuery } from '@tanstack/react-query';
import pick from 'lodash/pick';
import { useEffect, useMemo, useState } from 'react';
import { DAY_MS } from '../../../functions/domain/calendar.js';
import {
  getNextMatch,
  isPossibleWalkover,
  MAX_WALKOVER_CHECK_COUNT,
} from '../../../functions/domain/matches/fixtures.js';
import { useUserStore } from '../../hooks/useUserScope';
import { defineStore } from '../../lib/defineStore';
import { useClub } from '../club/useClub';

const walkoverStore = defineStore({
  name: 'walkovers',
  initialState: { isWalkoverByMatchId: {} },
  persistedKeys: ['isWalkoverByMatchId'],
  createActions: ({ set, get, scope }) => ({
    /** Checks `matchIds`, and forgets every match that is not among `listedIds`. */
    async checkWalkovers(matchIds, listedIds) {
      const { isWalkoverByMatchId } = await scope.callGameFunction('checkWalkovers', { matchIds });
      set({
        isWalkoverByMatchId: pick(
          { ...get().isWalkoverByMatchId, ...isWalkoverByMatchId },
          listedIds,
        ),
      });
      return isWalkoverByMatchId;
    },
  }),
});

const getId = (match) => match.id;

/**
 * The club's matches, each with `isWalkover`. Only a report reveals a walkover, so each match that
 * could be one is checked once in the background, and counts as played out until then.
 */
export function useMatches() {
  const { matches: listedMatches } = useClub();
  const isWalkoverByMatchId = useUserStore(walkoverStore, (state) => state.isWalkoverByMatchId);
  const checkWalkovers = useUserStore(walkoverStore, (state) => state.checkWalkovers);
  const uncheckedIds = listedMatches
    .filter((match) => isPossibleWalkover(match) && !(match.id in isWalkoverByMatchId))
    .slice(-MAX_WALKOVER_CHECK_COUNT)
    .map(getId);
  const { isLoading } = useQuery({
    queryKey: ['checkWalkovers', uncheckedIds],
    queryFn: () => checkWalkovers(uncheckedIds, listedMatches.map(getId)),
    enabled: uncheckedIds.length > 0,
  });
  const matches = useMemo(
    () =>
      listedMatches.map((match) => ({
        ...match,
        isWalkover: isWalkoverByMatchId[match.id] === true,
      })),
    [listedMatches, isWalkoverByMatchId],
  );
  return { matches, isCheckingWalkovers: isLoading };
}

/** The club's match with `matchId`, or null. The id in a link or a notification is a string. */
export function useMatch(matchId) {
  return useClub().matches.find((match) => match.id === Number(matchId)) ?? null;
}

/** The next match, or null. It renders again at kick-off, not with every tick of a countdown. */
export function useNextMatch() {
  const [now, setNow] = useState(Date.now);
  const match = getNextMatch(useClub().matches, now);
  const kickoffAt = match?.kickoffAt;
  useEffect(() => {
    if (kickoffAt === undefined) return undefined;
    // A delay of more than 24 days would overflow the timer.
    const timer = setTimeout(() => setNow(Date.now()), Math.min(kickoffAt - Date.now(), DAY_MS));
    return () => clearTimeout(timer);
  }, [kickoffAt, now]);
  return match;
}
