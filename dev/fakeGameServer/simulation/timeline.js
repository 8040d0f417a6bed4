import pick from 'lodash/pick.js';
import remove from 'lodash/remove.js';
import { DAYS_PER_WEEK, getSeasonWeek, TRAINING_DAY } from '../../../functions/domain/calendar.js';
import { createTraining, getSkillsAfterTraining } from './growth.js';
import { createJunior, trainJunior } from './juniors.js';
import { createRandomPlayer, MINUTES } from './randomPlayer.js';
import { createReport, getNextForm } from './reports.js';

const GRADUATE_POSITIONS = ['DEF', 'MID', 'ATT'];
const KEY_LEVEL_PER_JUNIOR_LEVEL = 0.6;

function trainPlayer(club, player, week) {
  const training = createTraining(player, club.trainingTypes);
  const after = {
    skills: getSkillsAfterTraining(player, training),
    form: getNextForm(club.random, player.form),
  };
  player.reports.push(createReport({ week, age: player.age, training, before: player, after }));
  Object.assign(player, after);
}

/** The graduate gets a new id, and a new junior fills the vacancy. */
function promoteJunior(club, junior, week) {
  const player = createRandomPlayer(club.random, {
    id: club.createId(),
    age: junior.age,
    position: club.random.pickItem(GRADUATE_POSITIONS),
    keyLevel: junior.trueLevel * KEY_LEVEL_PER_JUNIOR_LEVEL,
  });
  const identity = pick(junior, 'firstName', 'surname', 'country');
  club.players.push({
    ...player,
    ...identity,
    minutes: MINUTES.friendly,
    youthTeamId: club.teamId,
  });
  club.juniors.push(
    createJunior(club.random, { id: club.createId(), lastWeek: week, observedWeekCount: 1 }),
  );
}

function runTraining(club, week) {
  club.players.forEach((player) => trainPlayer(club, player, week));
  club.juniors.forEach((junior) => trainJunior(club.random, junior, week));
  const graduates = remove(club.juniors, (junior) => junior.weeksLeft === 0);
  graduates.forEach((junior) => promoteJunior(club, junior, week));
  club.lastTrainingWeek = week;
}

function simulateDay(club, { week, day }) {
  for (const player of club.players) {
    player.injuryDays = Math.max(0, player.injuryDays - 1);
  }
  if (day === 0 && getSeasonWeek(week) === 1) {
    for (const person of [...club.players, ...club.formerPlayers, ...club.juniors]) {
      person.age += 1;
    }
  }
  if (day === TRAINING_DAY) runTraining(club, week);
}

function getDayIndex({ week, day }) {
  return week * DAYS_PER_WEEK + day;
}

/** Simulates every game day that has begun since the previous call. */
export function simulateUntilToday(club) {
  const todayIndex = getDayIndex(club.calendar.getToday());
  for (let index = getDayIndex(club.simulatedDay) + 1; index <= todayIndex; index += 1) {
    club.simulatedDay = { week: Math.floor(index / DAYS_PER_WEEK), day: index % DAYS_PER_WEEK };
    simulateDay(club, club.simulatedDay);
  }
}
