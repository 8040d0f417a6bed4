import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useNow';
import { formatDuration } from '../lib/format';
import { Text } from './Text';

const TICK_MS = 1000;

/** The live time left until `targetAt`, then `endedLabel`. Only this text re-renders. */
export function Countdown({ targetAt, endedLabel, ...textProps }) {
  const { t } = useTranslation();
  const remainingMs = targetAt - useNow(TICK_MS);
  return (
    <Text role="timer" {...textProps}>
      {remainingMs > 0 ? formatDuration(t, remainingMs) : endedLabel}
    </Text>
  );
}
