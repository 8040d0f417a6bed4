import clamp from 'lodash/clamp.js';
import findLast from 'lodash/findLast.js';
import invert from 'lodash/invert.js';
import mean from 'lodash/mean.js';
import { DAY_MS, DAYS_PER_WEEK } from '../calendar.js';
import { isInjured } from '../injury.js';
import { getPlayerPosition } from '../positions.js';
import { DEFAULT_INTENSITIES, FULL_INTENSITY, REQUIRED_POSITIONS } from './trainingShare.js';

const MAIN_SKILLS = invert(REQUIRED_POSITIONS);

/** Advanced intensity is this floor plus half of the formation intensity for the same minutes. */
const ADVANCED_INTENSITY_FLOOR = 50;

const RECENT_WEEK_COUNT = 6;
const MINIMUM_INTENSITY_SAMPLES = 3;

/**
 * The club's setup for the coming training of `player`. The game's intensity only counts the minutes
 * played so far this week, so it is a lower bound. A player of another club is assumed to get
 * advanced training in the main skill of his position.
 */
export function getTrainingPlan(player, club) {
  const daysUntilTraining =
    (Date.parse(club.nextTrainingDate) - Date.parse(club.today.date)) / DAY_MS;
  const injuryDays = Math.max(0, (player.injuryDays ?? 0) - daysUntilTraining);
  const { assignment } = player;
  if (assignment) {
    return {
      trainedSkill: club.trainingTypes[assignment.position] ?? null,
      trainingKind: assignment.trainingKind,
      position: assignment.position,
      intensity: null,
      minimumIntensity: assignment.intensity,
      injuryDays,
      isAssumed: false,
    };
  }
  const position = getPlayerPosition({ skills: player.skills, form: player.form ?? 0 });
  return {
    trainedSkill: MAIN_SKILLS[position],
    trainingKind: 'advanced',
    position,
    intensity: null,
    minimumIntensity: 0,
    injuryDays,
    isAssumed: true,
  };
}

function getFormationIntensity({ trainingKind, intensity }) {
  if (trainingKind === 'none') return 0;
  if (trainingKind === 'formation') return intensity;
  return clamp(2 * (intensity - ADVANCED_INTENSITY_FLOOR), 0, FULL_INTENSITY);
}

/** The intensity that the player's recent minutes would earn under `trainingKind`. */
export function getUsualIntensity(history, trainingKind) {
  if (trainingKind === 'none') return 0;
  const samples = history
    .slice(-RECENT_WEEK_COUNT)
    .filter((row) => row.trainingKind && row.intensity != null && !isInjured(row.injuryDays))
    .map(getFormationIntensity);
  if (samples.length < MINIMUM_INTENSITY_SAMPLES) return DEFAULT_INTENSITIES[trainingKind];
  return Math.round(
    trainingKind === 'advanced' ? ADVANCED_INTENSITY_FLOOR + mean(samples) / 2 : mean(samples),
  );
}

function getLatestAssignment(history) {
  const lastRow = history[history.length - 1];
  const row = findLast(history, ({ trainingKind }) => trainingKind != null) ?? lastRow;
  return {
    trainedSkill: row?.trainedSkill ?? null,
    trainingKind: row?.trainingKind ?? 'formation',
    position: row?.position ?? null,
    intensity: row?.intensity ?? null,
    injuryDays: Math.max(0, (lastRow?.injuryDays ?? 0) - DAYS_PER_WEEK),
  };
}

/** `trainingPlan` with a numeric intensity. Without one, the latest assignment continues. */
export function resolveTrainingPlan(history, trainingPlan) {
  const plan = trainingPlan ?? getLatestAssignment(history);
  const intensity =
    plan.intensity ??
    Math.max(getUsualIntensity(history, plan.trainingKind), plan.minimumIntensity ?? 0);
  return { ...plan, intensity, injuryDays: plan.injuryDays ?? 0 };
}
