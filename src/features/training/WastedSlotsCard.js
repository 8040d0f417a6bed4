import Ban from 'lucide-react-native/icons/ban';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cross from 'lucide-react-native/icons/cross';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { ActionItem } from './ActionItem';
import { ListCard } from './ListCard';

const REASON_ICONS = { maximum: ChevronsUp, injured: Cross, irrelevant: Ban };

function WastedSlot({ slot }) {
  const { t } = useTranslation();
  const { player, skill, position, reason, injuryWeeks, isAdvanced } = slot;
  const taskValues = { name: player.name, skill: t(`skills.inline.${skill}`) };
  const taskTitle =
    reason === 'injured'
      ? t('training.wasted.injuredTask', taskValues)
      : t('training.wasted.task', taskValues);
  return (
    <ActionItem
      icon={REASON_ICONS[reason]}
      iconTone="negative"
      title={player.name}
      subtitle={t(`training.wasted.reasons.${reason}`, {
        skill: t(`skills.names.${skill}`),
        position: t(`skills.positionsShort.${position}`),
        count: injuryWeeks,
      })}
      task={{ key: `${reason}-${player.id}`, title: taskTitle, urgent: isAdvanced }}
    />
  );
}

export function WastedSlotsCard({ wastedSlots }) {
  const { t } = useTranslation();
  return (
    <ListCard title={t('training.wasted.title')} testID="wasted-slots">
      {wastedSlots.map((slot) => (
        <WastedSlot key={slot.player.id} slot={slot} />
      ))}
      {wastedSlots.length === 0 && (
        <ListRow
          icon={CircleCheck}
          iconTone="positive"
          title={t('training.wasted.noneTitle')}
          subtitle={t('training.wasted.noneMessage')}
        />
      )}
    </ListCard>
  );
}
