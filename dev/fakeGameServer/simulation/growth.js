import mapValues from 'lodash/mapValues.js';
import { isInjured } from '../../../functions/domain/injury.js';
import { getSkillCap } from '../../../functions/domain/skills.js';

// The community's estimate of the game's training. It is kept apart from the app's forecast so
// that an error in one does not hide in the other.

const COST_PER_TALENT = 0.47;
const COST_GROWTH = 1.094;
const PACE_AGE_COST_GROWTH = 1.1;
const YOUNGEST_AGE = 16;
const LEVEL_OFFSETS = {
  pace: 4.5,
  defending: 5.5,
  striker: 5.5,
  technique: 6,
  passing: 6.8,
  playmaking: 6.8,
  keeper: 6.8,
};
const SELECTED_SHARES = { advanced: 1, formation: 0.27 };
const GENERAL_SHARE = 0.15;
const REQUIRED_POSITIONS = { keeper: 'GK', defending: 'DEF', playmaking: 'MID', striker: 'ATT' };
const WEEKLY_STAMINA_GAIN = 0.1;

const PACE_DECLINE_AGE = 28;
const SKILL_DECLINE_AGE = 30;
const WEEKLY_DECLINE_PER_YEAR = 0.011;

const MATCH_MINUTES = 90;
const ONE_MATCH_INTENSITY = 93;
const FULL_INTENSITY = 100;
const FRIENDLY_MINUTE_WEIGHT = 0.75;

/** The whole levels that the game displays for the hidden, fractional `skills`. */
export function getVisibleSkills(skills) {
  return mapValues(skills, (level, skill) => Math.min(getSkillCap(skill), Math.floor(level)));
}

function getFormationIntensity({ official, friendly, national }) {
  const matchCount = (official + national + FRIENDLY_MINUTE_WEIGHT * friendly) / MATCH_MINUTES;
  const firstMatchIntensity = ONE_MATCH_INTENSITY * Math.min(1, matchCount);
  const extraIntensity = (FULL_INTENSITY - ONE_MATCH_INTENSITY) * Math.max(0, matchCount - 1);
  return Math.min(FULL_INTENSITY, Math.round(firstMatchIntensity + extraIntensity));
}

/** Training intensity from 0 to 100. */
export function getIntensity({ position, isAdvanced, minutes, injuryDays }) {
  if (position === null || isInjured(injuryDays)) return 0;
  const intensity = getFormationIntensity(minutes);
  return isAdvanced ? Math.floor((FULL_INTENSITY + intensity) / 2) : intensity;
}

/** What a player in the given state receives in one training of a club with `trainingTypes`. */
export function createTraining({ position, isAdvanced, minutes, injuryDays }, trainingTypes) {
  const intensity = getIntensity({ position, isAdvanced, minutes, injuryDays });
  const assignedKind = isAdvanced ? 'advanced' : 'formation';
  return {
    position,
    minutes,
    injuryDays,
    intensity,
    trainedSkill: trainingTypes[position] ?? null,
    trainingKind: intensity === 0 ? 'none' : assignedKind,
  };
}

function getShare(skill, { position, trainedSkill, trainingKind }) {
  const isPositionAllowed = (REQUIRED_POSITIONS[skill] ?? position) === position;
  if (trainingKind === 'none' || (skill === 'keeper' && !isPositionAllowed)) return 0;
  return skill === trainedSkill && isPositionAllowed
    ? SELECTED_SHARES[trainingKind]
    : GENERAL_SHARE;
}

function getLevelCost(skill, level, { age, talent }) {
  const ageFactor = (skill === 'pace' ? PACE_AGE_COST_GROWTH : COST_GROWTH) ** (age - YOUNGEST_AGE);
  return (
    COST_PER_TALENT * talent * ageFactor * COST_GROWTH ** (Math.floor(level) - LEVEL_OFFSETS[skill])
  );
}

function getDecline(skill, age) {
  const firstAge = skill === 'pace' ? PACE_DECLINE_AGE : SKILL_DECLINE_AGE;
  return WEEKLY_DECLINE_PER_YEAR * Math.max(0, age - firstAge + 1);
}

function getWeeklyGain(skill, player, training) {
  if (skill === 'stamina') return training.trainingKind === 'none' ? 0 : WEEKLY_STAMINA_GAIN;
  const weeklyShare = (getShare(skill, training) * training.intensity) / FULL_INTENSITY;
  return (
    weeklyShare / getLevelCost(skill, player.skills[skill], player) - getDecline(skill, player.age)
  );
}

function shiftSkills(player, training, direction) {
  return mapValues(player.skills, (level, skill) =>
    Math.max(0, level + direction * getWeeklyGain(skill, player, training)),
  );
}

/** The hidden skills of `player` ({skills, age, talent}) after `training`. */
export function getSkillsAfterTraining(player, training) {
  return shiftSkills(player, training, 1);
}

/** The hidden skills that `player` had before `training`. */
export function getSkillsBeforeTraining(player, training) {
  return shiftSkills(player, training, -1);
}
