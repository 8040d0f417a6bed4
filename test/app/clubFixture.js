import { getAgeAtWeek, WEEK_MS } from '../../functions/domain/calendar.js';
import { encodeHistory } from '../../functions/domain/history/encoding.js';

/** Monday of game week 1226. Screen tests start their clock here. */
export const NOW = Date.UTC(2027, 0, 11, 12);
export const LAST_TRAINING_WEEK = 1225;

const DEFAULT_SKILLS = {
  stamina: 8,
  keeper: 0,
  pace: 11,
  defending: 6,
  technique: 10,
  playmaking: 12,
  passing: 10,
  striker: 4,
};
const TRAINING_TYPES = { GK: 'keeper', DEF: 'defending', MID: 'passing', ATT: 'striker' };

export function buildUser({ isPremium = false, ...overrides } = {}) {
  return {
    id: 'user-1',
    gameUserId: 1,
    teamId: 10,
    language: null,
    shareCommunity: true,
    notifications: { training: true, alerts: true, matches: true, deadlines: true },
    isPremium,
    premiumExpiresAt: isPremium ? NOW + 4 * WEEK_MS : null,
    createdAt: NOW - WEEK_MS,
    ...overrides,
  };
}

export function buildClub(overrides) {
  return {
    teamId: 10,
    name: 'Riverside Athletic',
    countryCode: 15,
    currency: { symbol: '€', rate: 4 },
    budget: 16_800_000,
    hasPlus: true,
    today: { season: 80, week: 1226, seasonWeek: 4, day: 2, date: '2027-01-11' },
    lastTrainingWeek: LAST_TRAINING_WEEK,
    lastTrainingDate: '2027-01-07',
    nextTrainingDate: '2027-01-14',
    trainingTypes: TRAINING_TYPES,
    trainers: [],
    matches: [],
    ...overrides,
  };
}

/**
 * A player as `sync` returns him. His history has `weekCount` rows up to the last training, and
 * `pops` lists for each skill how many weeks ago it rose: { passing: [0, 4] }. `history` replaces it.
 */
export function buildPlayer({
  id = 1,
  name = 'Tomasz Wilk',
  age = 19,
  skills,
  position = 'MID',
  trainingKind = 'advanced',
  weekCount = 12,
  pops = {},
  history,
  ...overrides
} = {}) {
  const currentSkills = { ...DEFAULT_SKILLS, ...skills };

  function buildRow(weeksAgo) {
    const week = LAST_TRAINING_WEEK - weeksAgo;
    const earlierSkills = Object.entries(pops).map(([skill, popWeeksAgo]) => [
      skill,
      currentSkills[skill] - popWeeksAgo.filter((count) => count < weeksAgo).length,
    ]);
    return {
      week,
      age: getAgeAtWeek({ age, week: LAST_TRAINING_WEEK }, week),
      skills: { ...currentSkills, ...Object.fromEntries(earlierSkills) },
      trainedSkill: TRAINING_TYPES[position],
      trainingKind,
      intensity: 96,
      injuryDays: 0,
      position,
      form: 15,
      value: 1_648_000,
    };
  }

  return {
    id,
    name,
    surname: name.split(' ').at(-1),
    age,
    isFormer: false,
    skills: currentSkills,
    form: 15,
    value: 1_648_000,
    wage: 12_000,
    injuryDays: 0,
    cards: { yellow: 0, red: 0 },
    assignment: {
      position,
      trainingKind,
      intensity: 96,
      minutes: { official: 90, friendly: 0, national: 0 },
    },
    juniorId: null,
    encodedHistory: encodeHistory(
      history ?? Array.from({ length: weekCount }, (_, index) => buildRow(weekCount - 1 - index)),
    ),
    ...overrides,
  };
}

/** A junior whose weekly `levels` end at the last training. */
export function buildJunior({
  id = 101,
  name = 'Iker Sanz',
  levels = [5, 5, 6, 6, 7],
  ...overrides
} = {}) {
  return {
    id,
    name,
    surname: name.split(' ').at(-1),
    age: 17,
    level: levels.at(-1),
    weeksLeft: 12,
    isFormer: false,
    promotedPlayerId: null,
    history: levels.map((level, index) => ({
      week: LAST_TRAINING_WEEK - levels.length + 1 + index,
      level,
    })),
    ...overrides,
  };
}

export function buildSyncResponse({
  user,
  club,
  players = [buildPlayer()],
  juniors = [],
  ...overrides
} = {}) {
  return {
    cursor: 1,
    user: buildUser(user),
    club: buildClub(club),
    players,
    juniors,
    backfill: null,
    ...overrides,
  };
}
