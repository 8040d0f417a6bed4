import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, DividedList, EmptyState } from '../../components';
import { spacing } from '../../theme';
import { useGetPlayerPosition } from '../playerSettings/usePlayerPosition';
import { PositionBadge } from '../squad/PositionBadge';
import { ChangeRow } from './ChangeRow';

function EmptyGroup({ groupName, hasComparison }) {
  const { t } = useTranslation();
  const content = hasComparison
    ? { icon: Hourglass, title: t(`report.quiet.${groupName}`), message: t('report.quiet.message') }
    : {
        icon: Users,
        title: t(`report.unrecorded.${groupName}`),
        message: t('report.unrecorded.message'),
      };
  return (
    <Card>
      <EmptyState isCompact {...content} />
    </Card>
  );
}

/** The rows of one group of a weekly report. `groupName` is 'seniors' or 'juniors'. */
export function ChangeList({ report, groupName }) {
  const navigation = useNavigation();
  const getPlayerPosition = useGetPlayerPosition();
  const { rows, comparedCount } = report[groupName];
  if (rows.length === 0)
    return <EmptyGroup groupName={groupName} hasComparison={comparedCount > 0} />;

  const renderSenior = ({ player, changes, weekCount }) => (
    <ChangeRow
      key={player.id}
      name={player.name}
      changes={changes}
      weekCount={weekCount}
      leading={<PositionBadge position={getPlayerPosition(player)} />}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
    />
  );
  const renderJunior = ({ junior, weekCount, ...change }) => (
    <ChangeRow
      key={junior.id}
      name={junior.name}
      changes={[change]}
      weekCount={weekCount}
      leading={<Badge label={String(change.level)} />}
      onPress={() => navigation.navigate('JuniorDetail', { juniorId: junior.id })}
    />
  );

  return (
    <Card testID="report-changes" style={styles.card}>
      <DividedList>{rows.map(groupName === 'seniors' ? renderSenior : renderJunior)}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
