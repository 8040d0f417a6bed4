import memoize from 'lodash/memoize';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/calendar.js';

const MINUS_SIGN = '−';
const DATE_PATTERNS = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
};

/** Accepts epoch milliseconds, or a game day as 'YYYY-MM-DD', which is the same day in every zone. */
function toDate(value) {
  return new Date(typeof value === 'string' ? `${value}T12:00:00` : value);
}

/** Formatters for `locale`. Hermes on iOS has no `signDisplay`, so the sign is added here. */
export function createFormatters(locale) {
  const getNumberFormat = memoize(
    (digits) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getPercentFormat = memoize(() => new Intl.NumberFormat(locale, { style: 'percent' }));
  const getDateFormat = memoize(
    (pattern) => new Intl.DateTimeFormat(locale, DATE_PATTERNS[pattern]),
  );
  const formatNumber = (value, digits = 0) => getNumberFormat(digits).format(value);
  const createDateFormatter = (pattern) => (value) => getDateFormat(pattern).format(toDate(value));
  const formatDate = createDateFormatter('date');
  const formatTime = createDateFormatter('time');

  function formatSigned(value, digits = 0) {
    if (value === 0) return formatNumber(0, digits);
    return (value > 0 ? '+' : MINUS_SIGN) + formatNumber(Math.abs(value), digits);
  }

  return {
    formatNumber,
    formatSigned,
    formatPercent: (fraction) => getPercentFormat().format(fraction),
    formatDate,
    formatShortDate: createDateFormatter('shortDate'),
    formatLongDate: createDateFormatter('longDate'),
    formatWeekday: createDateFormatter('weekday'),
    formatTime,
    formatDateTime: (value) => `${formatDate(value)} · ${formatTime(value)}`,
  };
}

/** "2d 04h 17m", "4h 17m" or "17m 05s". */
export function formatDuration(t, durationMs) {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / 1000);
  const padUnit = (value) => String(value).padStart(2, '0');
  if (days > 0)
    return t('common.duration.days', { days, hours: padUnit(hours), minutes: padUnit(minutes) });
  if (hours > 0) return t('common.duration.hours', { hours, minutes: padUnit(minutes) });
  return t('common.duration.minutes', { minutes, seconds: padUnit(seconds) });
}
