import zipObject from 'lodash/zipObject.js';
import { getSeasonWeek } from '../../../functions/domain/calendar.js';
import { COUNTRIES } from '../countries.js';
import { createRandom } from '../random.js';
import { SCENARIO_PLAYERS as NAMES } from '../scenario.js';
import { getTypicalStamina, MINUTES } from './randomPlayer.js';

const LEVEL_ORDER = [
  'keeper',
  'pace',
  'defending',
  'technique',
  'playmaking',
  'passing',
  'striker',
];

// Hidden progress within a level. The range excludes an unscripted change in the latest training.
const PROGRESS_RANGE = [0.4, 0.92];
const JUST_POPPED = 0.001;
const JUST_DROPPED = 0.999;

/**
 * The steady passer's talent for each season week of the latest training. His next birthday moves
 * within the 12 projected weeks, so each week needs its own value to be forecast at 4.0.
 */
const STEADY_PASSER_TALENTS = [
  4.19, 4.16, 4.12, 4.08, 4.02, 4.01, 3.99, 3.97, 3.94, 3.91, 3.86, 3.83, 3.77,
];

const ADVANCED = { isAdvanced: true };

// prettier-ignore
const SQUAD = [
  // Name, country, age, role, levels in LEVEL_ORDER, form, talent, overrides
  [NAMES.irrelevantSkill, 'netherlands', 26, 'GK', [15, 12, 3, 4, 3, 9, 1], 15, 4.4],
  [NAMES.notTrained, 'italy', 29, null, [12, 10, 2, 3, 2, 7, 1], 9, 5.5, { minutes: MINUTES.none }],
  [NAMES.skillAtMaximum, 'poland', 25, 'DEF', [1, 15, 18, 9, 8, 9, 3], 16, 3.4, ADVANCED],
  [NAMES.paceDrop, 'sweden', 33, 'DEF', [1, 12, 14, 8, 7, 9, 4], 12, 4.8, { progress: { pace: JUST_DROPPED } }],
  [NAMES.redCard, 'turkey', 27, 'DEF', [0, 14, 15, 8, 7, 8, 3], 14, 4.6, { cards: { yellow: 0, red: 1 } }],
  ['Andrei Popescu', 'romania', 20, 'DEF', [1, 11, 12, 7, 6, 6, 3], 14, 3.9, { ...ADVANCED, progress: { defending: JUST_POPPED } }],
  [NAMES.shortOfMinutes, 'nigeria', 19, 'DEF', [0, 10, 9, 5, 5, 6, 4], 11, 4.1, { ...ADVANCED, minutes: MINUTES.substitute, weekCount: 24 }],
  [NAMES.lightKnock, 'germany', 24, 'DEF', [1, 13, 13, 8, 8, 8, 4], 13, 5, { injuryDays: 4 }],
  ['Declan Murphy', 'ireland', 28, 'DEF', [1, 13, 14, 7, 6, 8, 2], 15, 5.2, { cards: { yellow: 1, red: 0 } }],
  [NAMES.promotedJunior, 'ireland', 18, 'DEF', [1, 7, 7, 4, 4, 5, 3], 10, 4.3, { minutes: MINUTES.friendly, weekCount: 6, isHomegrown: true }],
  [NAMES.steadyPasser, 'poland', 19, 'MID', [1, 10, 6, 9, 11, 10, 4], 15, null, { ...ADVANCED, progress: { passing: 0.7 }, weekCount: 34 }],
  [NAMES.passingPop, 'spain', 19, 'MID', [0, 9, 5, 8, 9, 8, 5], 14, 4.7, { ...ADVANCED, progress: { passing: JUST_POPPED }, weekCount: 26 }],
  ['Julien Moreau', 'france', 22, 'MID', [1, 13, 8, 13, 14, 13, 5], 17, 3.6, { ...ADVANCED, minutes: MINUTES.twoMatches }],
  [NAMES.recentSigning, 'france', 21, 'MID', [1, 11, 7, 11, 10, 11, 6], 12, 4.5, { minutes: MINUTES.friendly, weekCount: 3 }],
  [NAMES.overlookedTalent, 'brazil', 18, 'MID', [0, 9, 5, 9, 7, 6, 6], 13, 3.2, { minutes: MINUTES.friendly, progress: { technique: JUST_POPPED }, weekCount: 20 }],
  [NAMES.threeYellowCards, 'spain', 27, 'MID', [1, 13, 11, 13, 13, 14, 6], 13, 4.9, { cards: { yellow: 3, red: 0 } }],
  ['Owen Gallagher', 'ireland', 31, 'MID', [1, 12, 10, 14, 15, 14, 7], 14, 4.2],
  ['Stefan Brandt', 'germany', 25, 'MID', [0, 14, 10, 12, 13, 12, 5], 16, 5.1, { minutes: MINUTES.twoMatches }],
  ['Kasper Lund', 'sweden', 23, 'MID', [1, 12, 9, 11, 11, 10, 6], 11, 5.6, { minutes: MINUTES.matchAndFriendly }],
  [NAMES.injured, 'italy', 21, 'ATT', [1, 13, 4, 12, 6, 6, 13], 10, 3.8, { ...ADVANCED, injuryDays: 19, minutes: MINUTES.none }],
  ['Daniel Adeyemi', 'nigeria', 20, 'ATT', [0, 12, 3, 11, 5, 6, 12], 16, 3.5, { ...ADVANCED, progress: { striker: JUST_POPPED } }],
  ['Bruno Almeida', 'brazil', 26, 'ATT', [1, 16, 4, 15, 7, 8, 16], 17, 4, { minutes: MINUTES.twoMatches }],
  ['Liam Foster', 'england', 18, 'ATT', [1, 8, 3, 7, 4, 5, 9], 12, 4.4, { ...ADVANCED, minutes: MINUTES.matchAndFriendly, progress: { pace: JUST_POPPED }, weekCount: 17 }],
  ['Radu Ionescu', 'romania', 30, 'ATT', [0, 13, 5, 14, 7, 7, 14], 13, 5.3, { minutes: MINUTES.friendly }],
  [NAMES.sold, 'england', 24, 'ATT', [1, 12, 4, 11, 6, 6, 12], 12, 5.4, { leftWeeksAgo: 5 }],
  ['Matteo Greco', 'italy', 29, 'DEF', [1, 12, 13, 7, 6, 7, 3], 11, 5, { leftWeeksAgo: 16 }],
];

/** The skill that each role trained `weeksAgo` trainings before the latest one. */
export function getScriptedTrainingTypes(weeksAgo) {
  const GK = weeksAgo < 2 ? 'technique' : 'keeper';
  if (weeksAgo < 15) return { GK, DEF: 'defending', MID: 'passing', ATT: 'striker' };
  if (weeksAgo < 27) return { GK, DEF: 'pace', MID: 'playmaking', ATT: 'technique' };
  return { GK, DEF: 'defending', MID: 'technique', ATT: 'pace' };
}

export function splitName(fullName) {
  const [firstName, surname] = fullName.split(' ');
  return { firstName, surname };
}

function createHiddenSkills(name, levels, scriptedProgress) {
  const random = createRandom(name);
  return Object.fromEntries(
    Object.entries(levels).map(([skill, level]) => [
      skill,
      level + (scriptedProgress[skill] ?? random.getFloat(...PROGRESS_RANGE)),
    ]),
  );
}

/** The established club's players as they are after the latest training, without ids or reports. */
export function createScriptedPlayers(lastTrainingWeek) {
  return SQUAD.map(([name, countryKey, age, position, levels, form, talent, overrides = {}]) => {
    const { progress = {}, ...fields } = overrides;
    const visibleSkills = { stamina: getTypicalStamina(age), ...zipObject(LEVEL_ORDER, levels) };
    return {
      ...splitName(name),
      country: COUNTRIES[countryKey],
      age,
      position,
      skills: createHiddenSkills(name, visibleSkills, progress),
      form,
      talent: talent ?? STEADY_PASSER_TALENTS[getSeasonWeek(lastTrainingWeek) - 1],
      isAdvanced: false,
      minutes: MINUTES.oneMatch,
      injuryDays: 0,
      cards: { yellow: 0, red: 0 },
      ...fields,
    };
  });
}
