import partition from 'lodash/partition.js';
import { TRAINING_DAY } from '../../../functions/domain/calendar.js';
import { RECORDED_ACCOUNTS } from '../../testAccounts.js';
import { BASE_COUNTRY } from '../countries.js';
import { createGameCalendar } from '../gameCalendar.js';
import { createEmptyClub } from '../simulation/club.js';
import { createTraining } from '../simulation/growth.js';
import { createRandomPlayer, MINUTES } from '../simulation/randomPlayer.js';
import { createReport } from '../simulation/reports.js';
import { createRecordedReaders } from './files.js';

const BUDGET = 5_000_000;

/** The recording has no minutes or intensity, so these are assumed. */
function getCondition({ position, trainingKind, injuryDays }) {
  const isAdvanced = trainingKind === 'advanced';
  return {
    position,
    isAdvanced,
    injuryDays: injuryDays ?? 0,
    minutes: isAdvanced ? MINUTES.oneMatch : MINUTES.friendly,
  };
}

function createRecordedReport(row, previousRow) {
  const training = createTraining(getCondition(row), { [row.position]: row.trainedSkill });
  const before = previousRow?.week === row.week - 1 ? previousRow : row;
  return {
    ...createReport({ week: row.week, age: row.age, training, before, after: row }),
    value: row.value,
  };
}

/** The recording is anonymous, so the name and the talent for later weeks are invented. */
function createRecordedPlayer(club, rows) {
  const lastRow = rows.at(-1);
  return {
    ...createRandomPlayer(club.random, { id: club.createId(), age: lastRow.age, position: 'MID' }),
    ...getCondition(lastRow),
    skills: lastRow.skills,
    form: lastRow.form,
    value: lastRow.value,
    reports: rows.map((row, index) => createRecordedReport(row, rows[index - 1])),
  };
}

/** Adds a club whose reports are the recorded weekly histories. Its today is their last training. */
export function addHistoryClub(world, recordedDirectory) {
  const { readDataSet } = createRecordedReaders(recordedDirectory);
  const histories = readDataSet('weekly-histories')
    .map(({ weeks }) => weeks.filter((row) => row.trainingKind !== null))
    .filter((rows) => rows.length > 0);
  const lastWeek = Math.max(...histories.map((rows) => rows.at(-1).week));
  const lastTraining = createGameCalendar(world.getNow).getGameDay(lastWeek, TRAINING_DAY);

  const club = createEmptyClub({
    ...RECORDED_ACCOUNTS.histories,
    template: 'recorded',
    name: 'Recorded Histories',
    country: BASE_COUNTRY,
    hasPlus: true,
    budget: BUDGET,
    calendar: createGameCalendar(() => lastTraining.date.timestamp * 1000),
  });
  const players = histories.map((rows) => createRecordedPlayer(club, rows));
  [club.players, club.formerPlayers] = partition(
    players,
    ({ reports }) => reports.at(-1).week === lastWeek,
  );
  for (const { position, reports } of club.players.filter((player) => player.position)) {
    club.trainingTypes[position] = reports.at(-1).trainedSkill;
  }
  world.addClub(club);
}
