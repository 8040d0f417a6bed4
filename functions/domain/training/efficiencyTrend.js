import findLastIndex from 'lodash/findLastIndex.js';
import range from 'lodash/range.js';
import { isInjured } from '../injury.js';
import { getEfficiency, getWasteReason } from './slots.js';

const TREND_WEEK_COUNT = 8;

/** The game reports an injured player as not trained, although he occupied a slot. */
function hasSlot({ trainedSkill, trainingKind, injuryDays }) {
  if (!trainedSkill || !trainingKind) return false;
  return trainingKind !== 'none' || isInjured(injuryDays);
}

function getPastSlot(history, week, chosenPosition) {
  const index = findLastIndex(history, (row) => row.week <= week);
  const row = history[index];
  if (row?.week !== week || !hasSlot(row)) return null;

  // A row holds the levels after its training, and the pop that reaches the cap is not a waste.
  const rowBeforeTraining = index === 0 || row.isBaseline ? row : history[index - 1];
  const reason = getWasteReason({
    skill: row.trainedSkill,
    level: rowBeforeTraining.skills?.[row.trainedSkill],
    position: chosenPosition ?? row.position,
    injuryDays: row.injuryDays,
  });
  return { reason };
}

/**
 * The team efficiency of the last eight trainings up to `lastTrainingWeek`, oldest first. Weeks
 * without a stored slot are left out.
 *
 * @returns {{week: number, efficiency: number, usefulCount: number, totalCount: number}[]}
 */
export function getEfficiencyTrend({ players, lastTrainingWeek, chosenPositions = {} }) {
  return range(lastTrainingWeek - TREND_WEEK_COUNT + 1, lastTrainingWeek + 1)
    .map((week) => {
      const slots = players
        .map(({ id, history }) => getPastSlot(history, week, chosenPositions[id]))
        .filter(Boolean);
      return { week, ...getEfficiency(slots) };
    })
    .filter(({ totalCount }) => totalCount > 0);
}
