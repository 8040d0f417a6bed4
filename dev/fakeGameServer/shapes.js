import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import mean from 'lodash/mean.js';
import { YOUNGEST_AGE } from '../../functions/domain/calendar.js';
import { POSITIONS } from '../../functions/domain/positions.js';
import { MAX_LEVEL } from '../../functions/domain/skills.js';
import { formatGameTime, GAME_TIME_ZONE } from './gameCalendar.js';
import { getVisibleSkills } from './simulation/growth.js';
import { getPlayerValue, getPlayerWage } from './simulation/value.js';

// Builders of the shared types of the game's JSON API.

const SEVERE_INJURY_DAYS = 7;
const KIT = {
  shirt: { hex: '#0a3d91' },
  trousers: { hex: '#ffffff' },
  type: { code: 0, name: 'blank' },
};
const FACE = {
  face: 3,
  skinColor: 2,
  hairColor: 3,
  hair: 2,
  eyes: 5,
  nose: 5,
  beard: 0,
  beardColor: 4,
  shirt: 1,
  mouth: 3,
};
const BODY = { height: 180, weight: 77.03, bmi: 23.77 };
const TRAINER_ASSIGNMENTS = {
  head: { code: 1, name: 'first' },
  assistant: { code: 2, name: 'assistant' },
  junior: { code: 3, name: 'junior' },
};
const NO_CARDS = { yellow: 0, red: 0 };

/** Converts an amount in the base currency to the currency of `country`. */
export function toMoney(baseAmount, country) {
  return { value: Math.round(baseAmount / country.currencyRate), currency: country.currencySymbol };
}

function toCountry({ code, name }) {
  return { code, name };
}

export function toName({ firstName, surname }) {
  return { name: firstName, surname, full: `${firstName} ${surname}` };
}

export function toFormation(position) {
  return position ? { code: POSITIONS.indexOf(position), name: position } : null;
}

export function toInjury(injuryDays) {
  return { daysRemaining: injuryDays, severe: injuryDays >= SEVERE_INJURY_DAYS };
}

export function toZonedDateTime(time) {
  return {
    date: formatGameTime(time, 'yyyy-MM-dd HH:mm:ss.SSSSSS'),
    timezone_type: 3,
    timezone: GAME_TIME_ZONE,
  };
}

export function toTeam({ teamId, name, country, rank = 1500 }) {
  return {
    id: teamId,
    name,
    rank,
    emblem: `/team-emblem-${teamId}.png`,
    country: toCountry(country),
    colors: { first: KIT, second: KIT, keeper: KIT },
    nationalType: 0,
    bankrupt: false,
  };
}

/** The API's `Skills`. Only whole levels are exposed, and hidden skills have no key. */
export function toSkills({ skills, form, age }, { areSkillsHidden = false } = {}) {
  const experience = clamp(age - YOUNGEST_AGE, 0, MAX_LEVEL);
  return {
    form,
    tacticalDiscipline: 12,
    teamwork: 14,
    experience,
    ...(areSkillsHidden ? {} : getVisibleSkills(skills)),
  };
}

function toStats({ yellow, red }) {
  return { cards: { cards: yellow + red, yellow, red }, goals: 0, assists: 0, matches: 0 };
}

/**
 * The API's `PlayerInfo`. `team` is already in the API's shape, and amounts are in the currency of
 * `viewerCountry`.
 */
export function toPlayerInfo(player, { team, viewerCountry, areSkillsHidden = false }) {
  return {
    name: toName(player),
    formation: toFormation(player.position),
    number: null,
    team,
    country: toCountry(player.country),
    value: toMoney(player.value ?? getPlayerValue(player), viewerCountry),
    previousValue: null,
    wage: toMoney(getPlayerWage(player), viewerCountry),
    characteristics: { age: player.age, ...BODY },
    skills: toSkills(player, { areSkillsHidden }),
    stats: toStats(player.cards ?? NO_CARDS),
    nationalStats: toStats(NO_CARDS),
    face: FACE,
    youthTeamId: player.youthTeamId ?? 0,
    injury: toInjury(player.injuryDays ?? 0),
    nationalSharing: true,
  };
}

/** An entry of the API's trainer list. */
export function toTrainer(trainer, { teamId, viewerCountry }) {
  const skills = mapValues(trainer.skills, (value, skill) => ({
    value,
    percent: trainer.skillPercents[skill],
  }));
  return {
    id: trainer.id,
    teamId,
    info: {
      fullName: toName(trainer),
      assignment: TRAINER_ASSIGNMENTS[trainer.assignment] ?? null,
      contracted: trainer.assignment !== null,
      salary: toMoney(trainer.salary, viewerCountry),
      country: toCountry(trainer.country),
      age: trainer.age,
      status: 'active',
      skills: { ...skills, averagePercent: Math.round(mean(Object.values(trainer.skillPercents))) },
    },
  };
}
