import { useTranslation } from 'react-i18next';
import { getInjuryWeeks } from '../../../functions/domain/injury.js';
import { ProfileHeading } from '../../components';
import { useMoneyFormat } from '../club/useMoneyFormat';
import { PositionBadge } from '../squad/PositionBadge';

function describeFitness(t, injuryDays) {
  const injuryWeeks = getInjuryWeeks(injuryDays);
  if (injuryWeeks > 0) return t('player.injured', { count: injuryWeeks });
  return injuryDays > 0 ? t('player.knock', { count: injuryDays }) : t('player.fit');
}

/** The top of a player's screen: position, name, age, form, value and fitness. */
export function PlayerHeading({ player, position }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const { age, form } = player;
  return (
    <ProfileHeading
      badge={<PositionBadge position={position} size="large" />}
      title={player.name}
      subtitle={t('player.summary', {
        age,
        form,
        value: formatMoney(player.value),
        fitness: describeFitness(t, player.injuryDays),
      })}
    />
  );
}
