import keyBy from 'lodash/keyBy.js';
import meanBy from 'lodash/meanBy.js';
import orderBy from 'lodash/orderBy.js';
import { getPositionRating, POSITIONS } from '../positions.js';
import { findOptimalAssignment } from './assignment.js';
import { getAbsenceReason, isShortOfMinutes } from './availability.js';
import { getSlotCounts, SLOT_COUNT } from './shapes.js';

export const LINE_UP_MODES = ['strongest', 'training'];

// Each bonus exceeds everything of lower rank in a whole line-up, so the order is strict: advanced
// trainees, then formation trainees, then ratings.
const MAX_RATING = 100;
const FORMATION_TRAINEE_BONUS = SLOT_COUNT * MAX_RATING + 1;
const ADVANCED_TRAINEE_BONUS = (SLOT_COUNT + 1) * FORMATION_TRAINEE_BONUS;

function getTrainingBonus(player, position) {
  if (!isShortOfMinutes(player) || player.assignment.position !== position) return 0;
  return player.assignment.trainingKind === 'advanced'
    ? ADVANCED_TRAINEE_BONUS
    : FORMATION_TRAINEE_BONUS;
}

/** Rearranges `items`, given in descending rank, so that the first ones are in the middle. */
function arrangeFromCentre(items) {
  const leftItems = items.filter((_, index) => index % 2 === 0).reverse();
  return [...leftItems, ...items.filter((_, index) => index % 2 === 1)];
}

/**
 * The 11 slots (`{position, playerId}`) of `shape` with the highest total rating among the available
 * `players`. The mode 'training' first fields the trainees who need minutes, in their training role.
 * A short squad leaves slots with a null `playerId`.
 */
export function createLineUp({ players, shape, mode = 'strongest' }) {
  const candidates = players.filter(
    (player) => !player.isFormer && getAbsenceReason(player) === null,
  );
  const getScore = (player, position) =>
    getPositionRating(player, position) +
    (mode === 'training' ? getTrainingBonus(player, position) : 0);
  const scores = candidates.map((player) =>
    POSITIONS.map((position) => getScore(player, position)),
  );
  const slotCounts = getSlotCounts(shape);
  const picks = findOptimalAssignment(scores, slotCounts);

  return POSITIONS.flatMap((position, positionIndex) => {
    const linePlayers = picks
      .filter(({ groupIndex }) => groupIndex === positionIndex)
      .map(({ rowIndex }) => candidates[rowIndex]);
    const rankedPlayers = orderBy(
      linePlayers,
      (player) => getPositionRating(player, position),
      'desc',
    );
    const slots = Array.from({ length: slotCounts[positionIndex] }, (_, index) => ({
      position,
      playerId: rankedPlayers[index]?.id ?? null,
    }));
    return arrangeFromCentre(slots);
  });
}

/** Puts `playerId` (or null) into slot `slotIndex`. A player already in the line-up swaps slots. */
export function assignPlayerToSlot(slots, slotIndex, playerId) {
  return slots.map((slot, index) => {
    if (index === slotIndex) return { ...slot, playerId };
    const isPreviousSlot = playerId !== null && slot.playerId === playerId;
    return isPreviousSlot ? { ...slot, playerId: slots[slotIndex].playerId } : slot;
  });
}

function describeSlot({ position, playerId }, playersById) {
  const player = playersById[playerId];
  if (!player || player.isFormer) {
    return { position, player: null, rating: null, hasDepartedPlayer: playerId !== null };
  }
  return {
    position,
    player,
    rating: getPositionRating(player, position),
    hasDepartedPlayer: false,
  };
}

/**
 * Resolves `slots` against today's `players`. The slot of a player who has left the club is empty
 * and has `hasDepartedPlayer`. `averageRating` is null for an empty line-up.
 */
export function describeLineUp(slots, players) {
  const playersById = keyBy(players, 'id');
  const describedSlots = slots.map((slot) => describeSlot(slot, playersById));
  const filledSlots = describedSlots.filter(({ player }) => player !== null);
  return {
    slots: describedSlots,
    averageRating: filledSlots.length > 0 ? meanBy(filledSlots, 'rating') : null,
    emptySlotCount: slots.length - filledSlots.length,
    departedPlayerCount: describedSlots.filter(({ hasDepartedPlayer }) => hasDepartedPlayer).length,
    unavailableCount: filledSlots.filter(({ player }) => getAbsenceReason(player)).length,
    traineeCount: filledSlots.filter(({ player }) => isShortOfMinutes(player)).length,
  };
}

/** Every current player with his `rating` in `position`: the available ones first, the best first. */
export function rankCandidates(players, position) {
  const candidates = players
    .filter((player) => !player.isFormer)
    .map((player) => ({
      player,
      rating: getPositionRating(player, position),
      absenceReason: getAbsenceReason(player),
    }));
  return orderBy(
    candidates,
    [({ absenceReason }) => absenceReason !== null, 'rating'],
    ['asc', 'desc'],
  );
}
