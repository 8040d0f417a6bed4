import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

export const POSITION_TONES = { GK: 'violet', DEF: 'positive', MID: 'accent', ATT: 'warning' };

export function PositionBadge({ position, size }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`skills.positionsShort.${position}`)}
      tone={POSITION_TONES[position]}
      size={size}
    />
  );
}
