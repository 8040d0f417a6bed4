import { useCallback } from 'react';
import { getPlayerPosition } from '../../../functions/domain/positions.js';
import { useAllPlayerSettings } from './usePlayerSettings';

/** Returns `getPosition(player)`, which applies the user's choices and changes only with them. */
export function useGetPlayerPosition() {
  const settingsById = useAllPlayerSettings();
  return useCallback(
    (player) => getPlayerPosition(player, settingsById[player.id]?.position),
    [settingsById],
  );
}

export function usePlayerPosition(player) {
  return useGetPlayerPosition()(player);
}
