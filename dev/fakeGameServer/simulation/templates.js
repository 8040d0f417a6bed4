import partition from 'lodash/partition.js';
import range from 'lodash/range.js';
import { getAgeAtWeek, WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { COUNTRIES, getCountry } from '../countries.js';
import { createRandom } from '../random.js';
import { ESTABLISHED_CLUB_NAME, NEWCOMER_CLUB_NAME, SCENARIO_JUNIORS } from '../scenario.js';
import { createEmptyClub } from './club.js';
import { createJunior } from './juniors.js';
import { createRandomPlayer } from './randomPlayer.js';
import { createPastReports } from './reports.js';
import { createScriptedPlayers, getScriptedTrainingTypes, splitName } from './scriptedSquad.js';
import { createRandomTrainer } from './trainers.js';

const TEMPLATE_DEFAULTS = {
  established: {
    name: ESTABLISHED_CLUB_NAME,
    hasPlus: true,
    budget: 9_640_000,
    juniorCount: 14,
    historyWeekCount: 3 * WEEKS_PER_SEASON,
  },
  newcomer: {
    name: NEWCOMER_CLUB_NAME,
    hasPlus: false,
    budget: 1_000_000,
    juniorCount: 0,
    historyWeekCount: 0,
    playerCount: 16,
  },
};

const POSITION_CYCLE = ['GK', 'DEF', 'MID', 'ATT', 'DEF', 'MID', 'DEF', 'MID', 'ATT', 'DEF', 'MID'];
const ADVANCED_SLOT_COUNT = 10;
const YOUNGEST_SENIOR_AGE = 17;
const NEWCOMER_KEY_LEVEL = 5;

const SCRIPTED_JUNIORS = [
  {
    ...splitName(SCENARIO_JUNIORS.graduating),
    observedWeekCount: 28,
    weeksLeft: 1,
    weeksPerLevel: 4.5,
  },
  { ...splitName(SCENARIO_JUNIORS.talented), observedWeekCount: 20, weeksPerLevel: 3.1 },
  { ...splitName(SCENARIO_JUNIORS.newArrival), observedWeekCount: 1 },
];

const STAFF = [
  { assignment: 'head', level: 15 },
  { assignment: 'assistant', level: 12 },
  { assignment: 'assistant', level: 11 },
  { assignment: 'assistant', level: 9 },
  { assignment: 'junior', level: 13 },
];

function createRandomPlayers(club, { playerCount, historyWeekCount }) {
  const minAge = YOUNGEST_SENIOR_AGE + Math.ceil(historyWeekCount / WEEKS_PER_SEASON);
  const isNewcomer = club.template === 'newcomer';
  return range(playerCount).map((index) => ({
    ...createRandomPlayer(club.random, {
      age: minAge + club.random.getInteger(0, 7),
      position: POSITION_CYCLE[index % POSITION_CYCLE.length],
      keyLevel: isNewcomer ? NEWCOMER_KEY_LEVEL : undefined,
    }),
    isAdvanced: index < (isNewcomer ? ADVANCED_SLOT_COUNT / 2 : ADVANCED_SLOT_COUNT),
  }));
}

function createPlayerWithReports(club, profile, historyWeekCount) {
  const { weekCount = historyWeekCount, leftWeeksAgo = 0, isHomegrown, ...player } = profile;
  const history = {
    lastWeek: club.lastTrainingWeek - leftWeeksAgo,
    weekCount: Math.min(weekCount, historyWeekCount - leftWeeksAgo),
    getTrainingTypes: (weeksAgo) => getScriptedTrainingTypes(weeksAgo + leftWeeksAgo),
  };
  const random = createRandom(`${player.firstName} ${player.surname}`);
  return {
    ...player,
    id: club.createId(),
    age: getAgeAtWeek({ age: player.age, week: history.lastWeek }, club.simulatedDay.week),
    youthTeamId: isHomegrown ? club.teamId : 0,
    reports: createPastReports(random, player, history),
  };
}

function createJuniors(club, juniorCount) {
  return range(juniorCount).map((index) =>
    createJunior(club.random, {
      id: club.createId(),
      lastWeek: club.lastTrainingWeek,
      observedWeekCount: club.random.getInteger(2, 26),
      ...SCRIPTED_JUNIORS[index],
    }),
  );
}

/** Builds a simulated club. With `playerCount`, random players replace the scripted squad. */
export function createSimulatedClub({ template = 'established', ...options }) {
  const {
    countryCode = COUNTRIES.ireland.code,
    playerCount,
    juniorCount,
    historyWeekCount,
    ...fields
  } = { ...TEMPLATE_DEFAULTS[template], ...options };
  const club = createEmptyClub({ ...fields, template, country: getCountry(countryCode) });

  const profiles =
    playerCount === undefined
      ? createScriptedPlayers(club.lastTrainingWeek)
      : createRandomPlayers(club, { playerCount, historyWeekCount });
  const [formerProfiles, currentProfiles] = partition(profiles, 'leftWeeksAgo');
  const createPlayer = (profile) => createPlayerWithReports(club, profile, historyWeekCount);
  club.players = currentProfiles.map(createPlayer);
  club.formerPlayers = formerProfiles.map(createPlayer);
  club.juniors = createJuniors(club, juniorCount);

  if (template === 'established') {
    club.trainingTypes = getScriptedTrainingTypes(0);
    club.trainers = STAFF.map((role) =>
      createRandomTrainer(club.random, { id: club.createId(), ...role }),
    );
  }
  return club;
}
