import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ActionItem } from './ActionItem';
import { ListCard } from './ListCard';

function MinutesWarning({ player, playedMinutes, match }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const values = {
    name: player.name,
    opponent: match.opponentName,
    date: formatDate(match.kickoffAt),
  };
  return (
    <ActionItem
      icon={Timer}
      iconTone="warning"
      title={player.name}
      subtitle={
        playedMinutes > 0
          ? t('training.warnings.minutes', { ...values, count: playedMinutes })
          : t('training.warnings.noMinutes', values)
      }
      task={{
        key: `minutes-${player.id}`,
        title: t('training.warnings.minutesTask', values),
        dueAt: match.kickoffAt,
      }}
    />
  );
}

/** The findings that do not lower the efficiency. Renders nothing without any. */
export function WarningsCard({ warnings }) {
  const { t } = useTranslation();
  const { freeAdvancedCount: count, shortOfMinutes, remainingMatch } = warnings;
  if (count === 0 && shortOfMinutes.length === 0) return null;

  return (
    <ListCard title={t('training.warnings.title')} testID="training-warnings">
      {count > 0 && (
        <ActionItem
          icon={CircleDashed}
          iconTone="warning"
          title={t('training.warnings.freeSlot', { count })}
          subtitle={t('training.warnings.freeSlotDetail')}
          task={{ key: 'freeSlot', title: t('training.warnings.freeSlotTask', { count }) }}
        />
      )}
      {shortOfMinutes.map(({ player, playedMinutes }) => (
        <MinutesWarning
          key={player.id}
          player={player}
          playedMinutes={playedMinutes}
          match={remainingMatch}
        />
      ))}
    </ListCard>
  );
}
