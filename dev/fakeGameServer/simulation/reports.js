import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import { getAgeAtWeek } from '../../../functions/domain/calendar.js';
import { MAX_LEVEL } from '../../../functions/domain/skills.js';
import { createTraining, getSkillsBeforeTraining, getVisibleSkills } from './growth.js';
import { MINUTES } from './randomPlayer.js';
import { getPlayerValue } from './value.js';

const MIN_FORM = 6;
const PAST_INJURY_PROBABILITY = 0.025;
const PAST_INJURY_DAYS = [3, 5, 9, 12];
const PAST_ROTATION_PROBABILITY = 0.2;
const PAST_ROTATION_MINUTES = [MINUTES.friendly, MINUTES.oneMatch, MINUTES.twoMatches];

/** The latest trainings have no random event, so that scripted pops and drops always show. */
const UNEVENTFUL_WEEK_COUNT = 2;

export function getNextForm(random, form) {
  return clamp(form + random.getInteger(-1, 1), MIN_FORM, MAX_LEVEL);
}

/** The record of one `training`, which took a player from `before` to `after` ({skills, form}). */
export function createReport({ week, age, training, before, after }) {
  const previousSkills = getVisibleSkills(before.skills);
  const skills = getVisibleSkills(after.skills);
  return {
    week,
    age,
    ...training,
    skills,
    skillChanges: mapValues(skills, (level, skill) => level - previousSkills[skill]),
    form: after.form,
    formChange: after.form - before.form,
    value: getPlayerValue(after),
  };
}

/** The report that the game shows for a player who arrived after the training of `week`. */
export function createMissedReport(player, week) {
  const training = createTraining({ ...player, position: null, minutes: MINUTES.none }, {});
  return createReport({ week, age: player.age, training, before: player, after: player });
}

function getPastCondition(random, player, weeksAgo) {
  if (weeksAgo < UNEVENTFUL_WEEK_COUNT) return player;
  const isInjured = random.getBoolean(PAST_INJURY_PROBABILITY);
  const isRotated = random.getBoolean(PAST_ROTATION_PROBABILITY) || player.injuryDays > 0;
  return {
    ...player,
    injuryDays: isInjured ? random.pickItem(PAST_INJURY_DAYS) : 0,
    minutes: isRotated ? random.pickItem(PAST_ROTATION_MINUTES) : player.minutes,
  };
}

/**
 * The ascending reports of the `weekCount` trainings up to `lastWeek`, after which `player` was in
 * his given state. Simulating backwards makes the present squad the same on every date.
 */
export function createPastReports(random, player, { lastWeek, weekCount, getTrainingTypes }) {
  const reports = [];
  let after = player;
  for (let weeksAgo = 0; weeksAgo < weekCount; weeksAgo += 1) {
    const week = lastWeek - weeksAgo;
    const age = getAgeAtWeek({ age: player.age, week: lastWeek }, week);
    const training = createTraining(
      getPastCondition(random, player, weeksAgo),
      getTrainingTypes(weeksAgo),
    );
    const before = {
      skills: getSkillsBeforeTraining(
        { skills: after.skills, talent: player.talent, age },
        training,
      ),
      form: getNextForm(random, after.form),
    };
    reports.push(createReport({ week, age, training, before, after }));
    after = before;
  }
  return reports.reverse();
}
