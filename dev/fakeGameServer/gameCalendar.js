import { TZDate, tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import isMatch from 'lodash/isMatch.js';
import {
  addDaysToDate,
  DAY_MS,
  DAYS_PER_WEEK,
  GAME_DAY_START_MS,
  getSeason,
  getSeasonWeek,
} from '../../functions/domain/calendar.js';

export const GAME_TIME_ZONE = 'Europe/Warsaw';

const REFERENCE_WEEK = { week: 1218, date: '2026-11-14' };
const REFERENCE_START_TIME = Date.parse(REFERENCE_WEEK.date) + GAME_DAY_START_MS;
const GAME_DAY_LABEL_TIME = '09:00';

/** Epoch milliseconds of `time` ('HH:mm', Central European) on `date` ('YYYY-MM-DD'). */
export function getGameTime(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, GAME_TIME_ZONE).getTime();
}

/** Formats epoch milliseconds in Central European time with a date-fns `pattern`. */
export function formatGameTime(time, pattern) {
  return format(time, pattern, { in: tz(GAME_TIME_ZONE) });
}

/** A game calendar that follows `getNow` and can be moved ahead of it. Each club has its own. */
export function createGameCalendar(getNow) {
  let offsetDayCount = 0;
  const pauses = [];

  const getTime = () => getNow() + offsetDayCount * DAY_MS;

  /** The API's `GameDay` for `day` (0 is Saturday) of `week`. */
  function getGameDay(week, day) {
    const dayIndex = (week - REFERENCE_WEEK.week) * DAYS_PER_WEEK + day;
    const pauseCount = pauses.filter((pause) => pause.dayIndex <= dayIndex).length;
    const date = addDaysToDate(REFERENCE_WEEK.date, dayIndex + pauseCount * DAYS_PER_WEEK);
    return {
      season: getSeason(week),
      week,
      seasonWeek: getSeasonWeek(week),
      day,
      date: { value: date, timestamp: getGameTime(date, GAME_DAY_LABEL_TIME) / 1000 },
    };
  }

  function getTodayIndex() {
    const elapsedDayCount = Math.floor((getTime() - REFERENCE_START_TIME) / DAY_MS);
    return elapsedDayCount - pauses.length * DAYS_PER_WEEK;
  }

  function getToday() {
    const dayIndex = getTodayIndex();
    const weekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
    return getGameDay(REFERENCE_WEEK.week + weekIndex, dayIndex - weekIndex * DAYS_PER_WEEK);
  }

  function advanceDays(dayCount) {
    offsetDayCount += dayCount;
  }

  /** Advances to the first day, today included, that matches `gameDay` ({seasonWeek?, day?}). */
  function advanceUntil(gameDay) {
    while (!isMatch(getToday(), gameDay)) advanceDays(1);
  }

  /** Moves the date seven days on and leaves the week counter and the weekday as they are. */
  function pauseWeek() {
    pauses.push({ dayIndex: getTodayIndex() });
    advanceDays(DAYS_PER_WEEK);
  }

  return { getNow: getTime, getToday, getGameDay, advanceDays, advanceUntil, pauseWeek };
}
