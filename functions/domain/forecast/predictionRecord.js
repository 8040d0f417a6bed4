import orderBy from 'lodash/orderBy.js';
import { TALENT_SKILLS } from '../skills.js';
import { forecastPlayer } from './forecastPlayer.js';

const RECORD_POP_COUNT = 20;

function isSameAssignment(row, other) {
  return row.trainedSkill === other.trainedSkill && row.trainingKind === other.trainingKind;
}

/** The pops of `player` whose week and training are known exactly, with their row's index. */
function listDatedPops(player) {
  return player.history.flatMap((row, index) => {
    const previous = player.history[index - 1];
    if (previous?.week !== row.week - 1 || row.isBaseline || !row.trainingKind) return [];
    return TALENT_SKILLS.filter((skill) => row.skills?.[skill] > previous.skills?.[skill]).map(
      (skill) => ({
        player,
        skill,
        index,
        week: row.week,
      }),
    );
  });
}

/** The earliest row from which level and assignment stayed the same until the pop at `popIndex`. */
function findOriginIndex(history, popIndex, skill) {
  let index = popIndex - 1;
  while (
    index > 0 &&
    !history[index].isBaseline &&
    history[index - 1].skills?.[skill] === history[index].skills[skill] &&
    isSameAssignment(history[index], history[popIndex])
  ) {
    index -= 1;
  }
  return index;
}

function replayPop({ player, skill, index, week }) {
  const { history } = player;
  const originIndex = findOriginIndex(history, index, skill);
  const { trainedSkill, trainingKind, position } = history[originIndex + 1];
  // Today's community table holds later pops, so the replay runs without it.
  const prediction = forecastPlayer({
    history: history.slice(0, originIndex + 1),
    trainingPlan: { trainedSkill, trainingKind, position },
  })[skill];

  const actualWeeks = week - history[originIndex].week;
  const earliestWeeks =
    prediction.earliestWeeks === null ? null : Math.max(1, prediction.earliestWeeks);
  const { latestWeeks } = prediction;
  let outcome = 'withinRange';
  if (earliestWeeks === null || actualWeeks < earliestWeeks) outcome = 'early';
  else if (actualWeeks > latestWeeks) outcome = 'late';
  const level = history[index].skills[skill];
  return {
    playerId: player.id,
    skill,
    level,
    week,
    actualWeeks,
    earliestWeeks,
    latestWeeks,
    outcome,
  };
}

/**
 * Replays the latest 20 pops of `players` = `{id, history}[]`, stamina excluded. Each is predicted
 * from the previous pop or the last change of training, with only the rows known by then.
 *
 * @returns {{pops, hitCount}} `pops` is newest first; `outcome` is 'withinRange', 'early' or 'late'.
 */
export function buildPredictionRecord(players) {
  const pops = orderBy(players.flatMap(listDatedPops), 'week', 'desc')
    .slice(0, RECORD_POP_COUNT)
    .map(replayPop);
  return { pops, hitCount: pops.filter(({ outcome }) => outcome === 'withinRange').length };
}
