import Cross from 'lucide-react-native/icons/cross';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Timer from 'lucide-react-native/icons/timer';
import { getAbsenceReason, isShortOfMinutes } from '../../../functions/domain/formation/index.js';
import { getInjuryWeeks } from '../../../functions/domain/injury.js';

/** What matters most about picking `player`, as `{ label, icon, tone, isFilled? }`, or null. */
export function getPlayerStatus(t, player) {
  const absenceReason = getAbsenceReason(player);
  if (absenceReason === 'injured') {
    return {
      label: t('formation.status.injured', { count: getInjuryWeeks(player.injuryDays) }),
      icon: Cross,
      tone: 'negative',
    };
  }
  if (absenceReason === 'suspended')
    return {
      label: t('formation.status.suspended'),
      icon: RectangleVertical,
      isFilled: true,
      tone: 'negative',
    };
  if (isShortOfMinutes(player))
    return { label: t('formation.status.shortOfMinutes'), icon: Timer, tone: 'accent' };
  return player.injuryDays > 0
    ? { label: t('formation.status.knock'), icon: Cross, tone: 'warning' }
    : null;
}
