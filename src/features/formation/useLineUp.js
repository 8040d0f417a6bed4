import { useMemo, useState } from 'react';
import {
  assignPlayerToSlot,
  createLineUp,
  describeLineUp,
  LINE_UP_MODES,
  SHAPES,
} from '../../../functions/domain/formation/index.js';
import { usePlayers } from '../club/useClub';

const AUTOMATIC_LINE_UP = { customSlots: null, savedId: null };

/**
 * The line-up on the pitch. It is automatic until the user swaps a player or opens a saved
 * formation, and again after each choice of a shape or a mode.
 */
export function useLineUp() {
  const players = usePlayers();
  const [selection, setSelection] = useState({
    shape: SHAPES[0],
    mode: LINE_UP_MODES[0],
    ...AUTOMATIC_LINE_UP,
  });
  const { shape, mode, customSlots, savedId } = selection;
  const slots = useMemo(
    () => customSlots ?? createLineUp({ players, shape, mode }),
    [customSlots, players, shape, mode],
  );
  const updateSelection = (changes) => setSelection((previous) => ({ ...previous, ...changes }));

  return {
    players,
    shape,
    /** Null while the line-up is not automatic. */
    mode: customSlots ? null : mode,
    savedId,
    slots,
    description: describeLineUp(slots, players),
    selectShape: (newShape) => updateSelection({ shape: newShape, ...AUTOMATIC_LINE_UP }),
    selectMode: (newMode) => updateSelection({ mode: newMode, ...AUTOMATIC_LINE_UP }),
    assignPlayer: (slotIndex, playerId) =>
      updateSelection({ customSlots: assignPlayerToSlot(slots, slotIndex, playerId) }),
    openFormation: (formation) =>
      updateSelection({
        shape: formation.shape,
        customSlots: formation.slots,
        savedId: formation.id,
      }),
  };
}
