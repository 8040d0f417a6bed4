import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../components';
import { PositionBadge } from '../squad/PositionBadge';
import { formatContributions, formatPlayerName, joinDetails } from './matchText';

/** A player of a match report with his rating, an optional `detail`, his goals and his assists. */
export function PlayerRatingRow({ player, detail }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<PositionBadge position={player.position} />}
      title={formatPlayerName(t, player)}
      subtitle={joinDetails(detail, formatContributions(t, player))}
      trailing={<Text variant="figure">{player.rating}</Text>}
    />
  );
}
