import { isPremiumActive } from '../../../functions/domain/premium.js';
import { useUserStore } from '../../hooks/useUserScope';
import { clubStore } from './clubStore';
import {
  selectAllJuniors,
  selectAllPlayers,
  selectJuniors,
  selectPlayer,
  selectPlayers,
} from './selectors';

export const useClubStore = (selector) => useUserStore(clubStore, selector);

export const useClub = () => useClubStore((state) => state.club);
export const useUser = () => useClubStore((state) => state.user);

/** The current seniors, each with his decoded `history`. */
export const usePlayers = () => useClubStore(selectPlayers);
/** Current and former seniors. */
export const useAllPlayers = () => useClubStore(selectAllPlayers);
export const usePlayer = (playerId) => useClubStore((state) => selectPlayer(state, playerId));

export const useJuniors = () => useClubStore(selectJuniors);
/** Current and former juniors. */
export const useAllJuniors = () => useClubStore(selectAllJuniors);
export const useJunior = (juniorId) => useClubStore((state) => state.juniorsById[juniorId] ?? null);

export const useIsPremium = () => useClubStore((state) => isPremiumActive(state.user, Date.now()));
