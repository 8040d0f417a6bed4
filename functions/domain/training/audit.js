import orderBy from 'lodash/orderBy.js';
import { getTrainingPlan } from '../forecast/index.js';
import { getInjuryWeeks } from '../injury.js';
import { getPlayerPosition } from '../positions.js';
import { getEfficiency, getWasteReason } from './slots.js';

function hasSlot({ isFormer, assignment }, club) {
  if (isFormer || !assignment || assignment.trainingKind === 'none') return false;
  return Boolean(club.trainingTypes[assignment.position]);
}

function auditSlot(player, club, chosenPosition) {
  const { trainedSkill: skill, trainingKind, injuryDays } = getTrainingPlan(player, club);
  const position = getPlayerPosition(player, chosenPosition);
  const reason = getWasteReason({ skill, level: player.skills[skill], position, injuryDays });
  return {
    player,
    skill,
    position,
    isAdvanced: trainingKind === 'advanced',
    injuryWeeks: getInjuryWeeks(injuryDays),
    reason,
    score: reason ? 0 : (player.assignment.intensity ?? 0),
  };
}

/**
 * Audits the coming training. A slot is a current player whose training role has a selected skill.
 *
 * A slot is `{player, skill, position, isAdvanced, injuryWeeks, reason, score}`: `injuryWeeks`
 * counts from the day of the training, and `score` is 0 for a wasted slot, else the game's
 * intensity. `slots` is ordered by score and `wastedSlots` has the advanced ones first.
 *
 * @param {object} input `chosenPositions` maps a player id to the position that the user chose.
 */
export function auditTraining({ players, club, chosenPositions = {} }) {
  const unorderedSlots = players
    .filter((player) => hasSlot(player, club))
    .map((player) => auditSlot(player, club, chosenPositions[player.id]));
  const slots = orderBy(
    unorderedSlots,
    ['score', 'isAdvanced', 'player.surname'],
    ['desc', 'desc', 'asc'],
  );
  return { slots, wastedSlots: slots.filter(({ reason }) => reason), ...getEfficiency(slots) };
}
