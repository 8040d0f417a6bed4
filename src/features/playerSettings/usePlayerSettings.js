import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection';

const COLLECTION_NAME = 'playerSettings';
const DEFAULT_SETTINGS = { note: '', position: null, plannerBlocks: [], targetLevels: {} };

/** The saved settings by player id. A player with none is absent. */
export function useAllPlayerSettings() {
  const { items } = useCollection(COLLECTION_NAME);
  return useMemo(() => keyBy(items, 'id'), [items]);
}

/**
 * The user's own `{note, position, plannerBlocks, targetLevels}` for one player.
 * `saveSettings(changes)` keeps the other fields, and rejects on failure.
 */
export function usePlayerSettings(playerId) {
  const { items, isLoading, error, refetch, saveItem, updateItem } = useCollection(COLLECTION_NAME);
  const id = String(playerId);
  const findSettings = (list) => list.find((item) => item.id === id);
  const savedSettings = findSettings(items);

  async function saveSettings(changes) {
    // Another phone may have created the document, and the defaults must not replace its fields.
    const isStored = savedSettings ?? findSettings((await refetch({ throwOnError: true })).data);
    return isStored ? updateItem(id, changes) : saveItem({ ...DEFAULT_SETTINGS, ...changes, id });
  }

  return { settings: savedSettings ?? DEFAULT_SETTINGS, isLoading, error, refetch, saveSettings };
}
