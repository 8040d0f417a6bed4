import { getAgeAtWeek } from '../calendar.js';
import { decodeHistory } from '../history/encoding.js';
import { getTrainingPlan } from './trainingPlan.js';

/**
 * The `history` and `trainingPlan` to forecast `player` from. The history of a current or listed
 * player always reaches the latest training: if no row does, his present skills are appended.
 */
export function getForecastInput(player, club) {
  const history = player.history ?? decodeHistory(player.encodedHistory);
  const trainingPlan = getTrainingPlan(player, club);
  const week = club.lastTrainingWeek;
  if (history.length > 0 && (player.isFormer || history[history.length - 1].week >= week)) {
    return { history, trainingPlan };
  }
  const age = getAgeAtWeek({ age: player.age, week: club.today.week }, week);
  const currentRow = { week, age, skills: player.skills, trainedSkill: null, trainingKind: null };
  return { history: [...history, currentRow], trainingPlan };
}
