import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import { WEEKS_PER_SEASON } from '../../../functions/domain/calendar.js';
import { getGameTime } from '../gameCalendar.js';
import { simulateScore } from './score.js';
import { createOwnTeam, FORFEITING_TEAM_ID, RIVALS } from './teams.js';

const DAYS = { saturday: 0, sunday: 1, monday: 2, tuesday: 3, wednesday: 4, friday: 6 };
const KICKOFF_TIMES = { league: '19:30', cup: '20:00', friendly: '17:00', junior: '12:00' };
const CUP_SEASON_WEEKS = [2, 5, 8, 11];
const JUNIOR_SEASON_WEEKS = [1, 3, 5, 7, 9, 11];
// The last one is on the season's last day, so the club nearly always has a next match.
const FRIENDLY_DAYS = [
  [1, DAYS.saturday],
  [3, DAYS.friday],
  [7, DAYS.friday],
  [12, DAYS.sunday],
  [12, DAYS.wednesday],
  [13, DAYS.sunday],
  [13, DAYS.friday],
];
const FIXTURE_IDS_PER_SEASON = 1000;
const SEASON_IDS_PER_CLUB = 1000;

/** Stored reports are shared by id, so a match id is unique across clubs and seasons. */
export function createMatchId(club, season, index) {
  return (club.teamId * SEASON_IDS_PER_CLUB + season) * FIXTURE_IDS_PER_SEASON + index;
}

export function getMatchSeason(matchId) {
  return Math.floor(matchId / FIXTURE_IDS_PER_SEASON) % SEASON_IDS_PER_CLUB;
}

/** A double round robin by the circle method, on Sundays and Wednesdays. */
function createLeagueTies([fixedTeam, ...rotatingTeams]) {
  const legLength = rotatingTeams.length;
  return range(legLength * 2).flatMap((roundIndex) => {
    const getTeam = (offset) => rotatingTeams[(roundIndex + offset + legLength) % legLength];
    return range((legLength + 1) / 2).map((offset) => {
      const pair = [offset === 0 ? fixedTeam : getTeam(-offset), getTeam(offset)];
      const [home, away] = roundIndex % 2 === 0 ? pair : pair.reverse();
      return {
        type: 'league',
        round: roundIndex + 1,
        seasonWeek: Math.floor(roundIndex / 2) + 1,
        day: roundIndex % 2 === 0 ? DAYS.sunday : DAYS.wednesday,
        home,
        away,
        forfeitingSide: away.teamId === FORFEITING_TEAM_ID ? 'away' : null,
      };
    });
  });
}

function createOwnTies(ownTeam, type, dates, firstRivalIndex) {
  return dates.map(([seasonWeek, day], index) => {
    const rival = RIVALS[(firstRivalIndex + index * 2) % RIVALS.length];
    const [home, away] = index % 2 === 0 ? [ownTeam, rival] : [rival, ownTeam];
    return { type, round: index + 1, seasonWeek, day, home, away };
  });
}

/** A cup round is listed once the club has won the round before. */
function removeUnreachedCupRounds(fixtures, club, hasEnded) {
  const isWon = (fixture) => {
    const { home, away } = simulateScore(fixture);
    return hasEnded(fixture) && home.goals > away.goals === (fixture.home.teamId === club.teamId);
  };
  const lastRound = fixtures.find((fixture) => fixture.type === 'cup' && !isWon(fixture))?.round;
  return fixtures.filter(({ type, round }) => type !== 'cup' || !lastRound || round <= lastRound);
}

/**
 * Every fixture of `season` in the league of `club`: `{ id, seed, type, round, gameDay, kickoffAt,
 * home, away, forfeitingSide }`. The seed ignores the club's id, so all clubs get the same results.
 */
export function createSeasonFixtures(club, season, hasEnded) {
  const today = club.calendar.getToday();
  const weekBeforeSeason =
    today.week - today.seasonWeek + (season - today.season) * WEEKS_PER_SEASON;
  const ownTeam = createOwnTeam(club);
  const createDates = (seasonWeeks, day) => seasonWeeks.map((seasonWeek) => [seasonWeek, day]);
  const getKickoff = memoize(
    (seasonWeek, day, type) => {
      const gameDay = club.calendar.getGameDay(weekBeforeSeason + seasonWeek, day);
      return { gameDay, kickoffAt: getGameTime(gameDay.date.value, KICKOFF_TIMES[type]) };
    },
    (...args) => args.join(),
  );
  const fixtures = [
    ...createLeagueTies([ownTeam, ...RIVALS]),
    ...createOwnTies(ownTeam, 'cup', createDates(CUP_SEASON_WEEKS, DAYS.monday), 9),
    ...createOwnTies(ownTeam, 'friendly', FRIENDLY_DAYS, 7),
    ...createOwnTies(ownTeam, 'junior', createDates(JUNIOR_SEASON_WEEKS, DAYS.tuesday), 1),
  ].map(({ seasonWeek, day, ...tie }, index) => ({
    ...tie,
    ...getKickoff(seasonWeek, day, tie.type),
    id: createMatchId(club, season, index),
    seed: `${season}-${index}`,
  }));
  return removeUnreachedCupRounds(fixtures, club, hasEnded);
}
