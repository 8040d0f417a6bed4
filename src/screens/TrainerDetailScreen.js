import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Content, EmptyState, Header, Screen } from '../components';
import { OfflineNotice } from '../features/club/SyncStatus';
import { useClub } from '../features/club/useClub';
import { CompareButton } from '../features/compare/CompareButton';
import { TrainerProfile } from '../features/market/TrainerProfile';

/** Shows the trainer of the `listing` parameter, or else the club's trainer with `trainerId`. */
export function TrainerDetailScreen({ route }) {
  const { t } = useTranslation();
  const { trainerId, listing } = route.params;
  const { trainers } = useClub();
  const trainer = listing?.trainer ?? trainers.find(({ id }) => id === trainerId);
  return (
    <Screen testID="trainer-screen">
      <Header>{trainer && <CompareButton trainer={trainer} />}</Header>
      <Content>
        <OfflineNotice />
        {trainer ? (
          <TrainerProfile trainer={trainer} listing={listing} />
        ) : (
          <EmptyState
            icon={GraduationCap}
            title={t('market.trainer.missingTitle')}
            message={t('market.trainer.missingMessage')}
          />
        )}
      </Content>
    </Screen>
  );
}
