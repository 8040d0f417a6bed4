import memoize from 'lodash/memoize.js';
import Papa from 'papaparse';
import { getAgeAtWeek, getSeason, getSeasonWeek } from '../../../functions/domain/calendar.js';
import { toDisplayAmount } from '../../../functions/domain/currency.js';
import { getVisibleHistory } from '../../../functions/domain/premium.js';
import { SKILLS } from '../../../functions/domain/skills.js';

// Without a byte order mark, Excel reads UTF-8 in the system's code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'id',
  'name',
  'squad',
  'season',
  'seasonWeek',
  'week',
  'age',
  ...SKILLS,
  'juniorLevel',
  'form',
  'value',
  'position',
  'trainingKind',
  'trainedSkill',
  'intensity',
  'injuryDays',
];

function getColumnTitle(t, column, currency) {
  return SKILLS.includes(column)
    ? t(`skills.names.${column}`)
    : t(`settings.export.columns.${column}`, { currency: currency.symbol });
}

function createRecord({ id, name }, squad, week) {
  return { id, name, squad, season: getSeason(week), seasonWeek: getSeasonWeek(week), week };
}

function createPlayerRecords(player, history, { t, club }) {
  const squad = t(`settings.export.squads.${player.isFormer ? 'formerSenior' : 'senior'}`);
  return history.map(({ skills, value, position, trainingKind, trainedSkill, ...row }) => ({
    ...row,
    ...skills,
    ...createRecord(player, squad, row.week),
    value: value && Math.round(toDisplayAmount(value, club.currency.rate)),
    position: position && t(`skills.positions.${position}`),
    trainingKind: trainingKind && t(`skills.trainingKinds.${trainingKind}`),
    trainedSkill: trainedSkill && t(`skills.names.${trainedSkill}`),
  }));
}

function createJuniorRecords(junior, history, { t, club }) {
  const squad = t(`settings.export.squads.${junior.isFormer ? 'formerJunior' : 'junior'}`);
  return history.map(({ week, level }) => ({
    ...createRecord(junior, squad, week),
    // The week in which a former junior's age was recorded is not stored.
    age: junior.isFormer ? null : getAgeAtWeek({ age: junior.age, week: club.today.week }, week),
    juniorLevel: level,
  }));
}

/**
 * One row per player or junior and week that the user's plan shows; null if there is no row.
 * `delimiter` is ';' where the decimal separator is a comma, as spreadsheets there expect.
 */
export function buildHistoryCsv({ players, juniors, club, isPremium, delimiter, t }) {
  // The same few labels repeat in thousands of rows.
  const context = { t: memoize(t), club };
  const getHistory = ({ history }) =>
    getVisibleHistory(history, { isPremium, lastWeek: history.at(-1)?.week });
  const records = [
    ...players.flatMap((player) => createPlayerRecords(player, getHistory(player), context)),
    ...juniors.flatMap((junior) => createJuniorRecords(junior, getHistory(junior), context)),
  ];
  if (records.length === 0) return null;

  const table = {
    fields: COLUMNS.map((column) => getColumnTitle(t, column, club.currency)),
    data: records.map((record) => COLUMNS.map((column) => record[column])),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: true });
}
