import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '../../../functions/domain/calendar.js';
import { Countdown } from '../../components';
import { useNow } from '../../hooks/useNow';

/** The time left in an auction. It takes the warning colour in the last hour. */
export function DeadlineCountdown({ deadline, tone = 'secondary', ...textProps }) {
  const { t } = useTranslation();
  const isLastHour = deadline - useNow() < HOUR_MS;
  return (
    <Countdown
      targetAt={deadline}
      endedLabel={t('market.auction.ended')}
      tone={isLastHour ? 'warning' : tone}
      {...textProps}
    />
  );
}
