import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Badge, DividedList, EmptyState, ListRow } from '../../components';
import { useClub } from '../club/useClub';
import { useMoneyFormat } from '../club/useMoneyFormat';

/** The club's own trainers. `onLeave` is called before one of them opens. */
export function OwnTrainerList({ onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useMoneyFormat();
  const { trainers } = useClub();

  function openTrainer(trainerId) {
    onLeave?.();
    navigation.navigate('TrainerDetail', { trainerId });
  }

  if (trainers.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={GraduationCap}
        title={t('market.ownTrainers.emptyTitle')}
        message={t('market.ownTrainers.emptyMessage')}
      />
    );
  }
  return (
    <DividedList>
      {trainers.map(({ id, name, assignment, salary }) => (
        <ListRow
          key={id}
          testID={`own-trainer-${id}`}
          leading={<Badge icon={GraduationCap} tone="violet" />}
          title={name}
          subtitle={t('market.ownTrainers.subtitle', {
            role: t(`market.trainer.roles.${assignment ?? 'none'}`),
            salary: formatMoney(salary),
          })}
          onPress={() => openTrainer(id)}
        />
      ))}
    </DividedList>
  );
}
