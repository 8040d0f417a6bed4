import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { getAgeAtWeek, WEEKS_PER_SEASON } from '../calendar.js';
import {
  forecastPlayer,
  getExpectedGain,
  getTrainingPlan,
  getTrainingShare,
  getUsualIntensity,
} from '../forecast/index.js';
import { KEY_SKILLS, POSITIONS } from '../positions.js';
import { TALENT_SKILLS } from '../skills.js';
import { isSkillRelevant } from './slots.js';
import { countFreeAdvancedSlots } from './warnings.js';

export const SUGGESTION_WEEKS = WEEKS_PER_SEASON;

/** A smaller gain, in levels, is within the forecast's error. */
const MIN_GAIN = 0.5;
const MAX_SUGGESTION_COUNT = 6;

/** Adds `getGain(planChanges)` to a slot: the useful levels that the changes would add. */
function createCandidate(slot, { club, communityTable }) {
  const { history } = slot.player;
  const currentPlan = getTrainingPlan(slot.player, club);
  const forecast = forecastPlayer({ history, communityTable, trainingPlan: currentPlan });
  const usefulSkills = TALENT_SKILLS.filter((skill) => isSkillRelevant(skill, slot.position));

  function getUsefulLevels(planChanges) {
    const plan = { ...currentPlan, ...planChanges };
    const intensity = getUsualIntensity(history, plan.trainingKind);
    return sumBy(usefulSkills, (skill) => {
      const { level, talent, missedWeeks } = forecast[skill];
      const week = club.lastTrainingWeek + missedWeeks;
      return getExpectedGain({
        skill,
        level,
        talent,
        week,
        age: getAgeAtWeek({ age: slot.player.age, week: club.today.week }, week),
        weekCount: SUGGESTION_WEEKS - missedWeeks,
        share: getTrainingShare(skill, { ...plan, intensity }),
      });
    });
  }

  const currentLevels = getUsefulLevels({});
  return {
    ...slot,
    role: currentPlan.position,
    getGain: (planChanges) => getUsefulLevels(planChanges) - currentLevels,
  };
}

/** Gives the free slots, then the least productive ones, to the fit players who would gain most. */
function suggestAdvancedSlots(candidates, freeSlotCount) {
  const rankByGain = (group, trainingKind) =>
    orderBy(
      group.map(({ player, getGain }) => ({ player, gain: getGain({ trainingKind }) })),
      'gain',
      'desc',
    );
  const promotions = rankByGain(
    candidates.filter(({ isAdvanced, reason }) => !isAdvanced && reason !== 'injured'),
    'advanced',
  );
  const demotions = rankByGain(
    candidates.filter(({ isAdvanced }) => isAdvanced),
    'formation',
  );

  return promotions.slice(0, freeSlotCount + demotions.length).map(({ player, gain }, index) => {
    if (index < freeSlotCount) {
      return { key: `freeSlot-${player.id}`, type: 'freeSlot', player, gain };
    }
    const demotion = demotions[index - freeSlotCount];
    return {
      key: `swapSlot-${player.id}-${demotion.player.id}`,
      type: 'swapSlot',
      player,
      otherPlayer: demotion.player,
      gain: gain + demotion.gain,
    };
  });
}

/** The best key skill for all trainees of `role`. */
function suggestRoleSkill(role, candidates, club) {
  const trainees = candidates.filter((candidate) => candidate.role === role);
  const options = KEY_SKILLS[role].map((skill) => ({
    key: `roleSkill-${role}-${skill}`,
    type: 'roleSkill',
    role,
    skill,
    currentSkill: club.trainingTypes[role],
    gain: sumBy(trainees, ({ getGain }) => getGain({ trainedSkill: skill })),
  }));
  return maxBy(options, 'gain');
}

/** The best other training role for a player whose own role trains a skill that he cannot use. */
function suggestPlayerRole({ player, position, getGain }, club) {
  const options = POSITIONS.map((role) => ({ role, skill: club.trainingTypes[role] }))
    .filter(({ skill }) => KEY_SKILLS[position].includes(skill))
    .map(({ role, skill }) => ({
      key: `playerRole-${player.id}-${role}`,
      type: 'playerRole',
      player,
      role,
      skill,
      gain: getGain({ trainedSkill: skill, position: role }),
    }));
  return maxBy(options, 'gain');
}

/**
 * Changes to the training setup, ranked by `gain`: the levels that each adds over
 * `SUGGESTION_WEEKS` if nothing else changes. Only skills relevant to a player's position count.
 *
 * Each suggestion has a stable `key` and a `type`: 'freeSlot' (`player`), 'swapSlot' (`player` takes
 * the slot of `otherPlayer`), 'roleSkill' (`role` trains `skill` instead of `currentSkill`) or
 * 'playerRole' (`player` moves to `role`, which trains `skill`).
 *
 * @param {object} input `slots` comes from `auditTraining`.
 */
export function suggestTrainingChanges({ players, slots, club, communityTable }) {
  const candidates = slots.map((slot) => createCandidate(slot, { club, communityTable }));
  const misassignedCandidates = candidates.filter(
    ({ reason }) => reason === 'maximum' || reason === 'irrelevant',
  );
  const suggestions = [
    ...suggestAdvancedSlots(candidates, countFreeAdvancedSlots({ players, slots })),
    ...POSITIONS.map((role) => suggestRoleSkill(role, candidates, club)),
    ...misassignedCandidates.map((candidate) => suggestPlayerRole(candidate, club)),
  ].filter((suggestion) => suggestion?.gain >= MIN_GAIN);
  return orderBy(suggestions, 'gain', 'desc').slice(0, MAX_SUGGESTION_COUNT);
}
