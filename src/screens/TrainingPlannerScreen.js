import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../components';
import { usePlayer } from '../features/club/useClub';
import { Planner } from '../features/forecast/planner/Planner';

/** Route params: `playerId`, and `listedPlayer` for a player on the market. */
export function TrainingPlannerScreen({ route }) {
  const { t } = useTranslation();
  const { playerId, listedPlayer } = route.params;
  const ownPlayer = usePlayer(playerId);
  const player = listedPlayer ?? ownPlayer;
  return (
    <Screen testID="planner-screen">
      <Header title={t('forecast.planner.title')} />
      {player && !player.isFormer ? (
        <Planner key={playerId} player={player} />
      ) : (
        <EmptyState
          icon={UserX}
          title={t('forecast.planner.missingTitle')}
          message={t('forecast.planner.missingMessage')}
        />
      )}
    </Screen>
  );
}
