import { useTranslation } from 'react-i18next';
import { getAbsenceReason } from '../../../functions/domain/formation/index.js';
import { Card, DividedList, Icon, ListRow } from '../../components';
import { getPlayerStatus } from './playerStatus';

/** Names the players whom an automatic line-up leaves out, and why. */
export function UnavailablePlayersCard({ players }) {
  const { t } = useTranslation();
  const unavailablePlayers = players.filter(getAbsenceReason);
  if (unavailablePlayers.length === 0) return null;
  return (
    <Card title={t('formation.unavailable')} testID="unavailable-players">
      <DividedList>
        {unavailablePlayers.map((player) => {
          const { label, ...iconProps } = getPlayerStatus(t, player);
          return (
            <ListRow
              key={player.id}
              leading={<Icon {...iconProps} />}
              title={player.name}
              subtitle={label}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
