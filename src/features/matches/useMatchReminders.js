import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { getScheduledMatches } from '../../../functions/domain/matches/fixtures.js';
import { useFormat } from '../../hooks/useFormat';
import { useClub } from '../club/useClub';
import { useReminders } from '../notifications/useReminders';

const REMINDER_LEAD_MS = HOUR_MS;

/** Keeps one reminder scheduled before each fixture, at its latest synced kick-off. */
export function useMatchReminders() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const reminders = getScheduledMatches(useClub().matches).map((match) => ({
    id: String(match.id),
    fireAt: match.kickoffAt - REMINDER_LEAD_MS,
    title: t('matches.reminder.title'),
    body: t('matches.reminder.body', {
      opponent: match.opponentName,
      time: formatTime(match.kickoffAt),
    }),
    target: { route: 'Matches' },
  }));
  useReminders('matches', reminders);
}
