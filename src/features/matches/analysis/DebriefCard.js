import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cross from 'lucide-react-native/icons/cross';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Waypoints from 'lucide-react-native/icons/waypoints';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, ErrorState, ListRow, Skeleton, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { LockedCard } from '../../premium/LockedCard';
import { OPPONENT_TONE, OUR_TONE } from '../matchText';
import { usePremiumQuery } from '../usePremiumQuery';
import { GoalFrame } from './footballIcons';

const FACTOR_ICONS = {
  finishing: Target,
  missedChances: CircleSlash,
  chances: Zap,
  midfield: Waypoints,
  attack: Swords,
  defence: Shield,
  redCard: RectangleVertical,
  injury: Cross,
  penaltyGoal: CircleDot,
  penaltyMiss: CircleX,
  woodwork: GoalFrame,
};

function Debrief({ verdict, factors }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatFigures = (figures) =>
    'possession' in figures
      ? { ...figures, possession: formatPercent(figures.possession / 100) }
      : figures;
  return (
    <View>
      <Column gap="xxs" style={styles.verdict}>
        <Text variant="heading">
          {t(`matches.debrief.verdicts.${verdict.outcome}.${verdict.balance}`)}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('matches.debrief.verdictFigures', formatFigures(verdict.figures))}
        </Text>
      </Column>
      {factors.map(({ type, favors, figures }) => (
        <ListRow
          key={`${type}-${favors}`}
          testID="debrief-factor"
          icon={FACTOR_ICONS[type]}
          iconTone={favors === 'us' ? OUR_TONE : OPPONENT_TONE}
          title={t(`matches.debrief.factors.${type}.${favors}`, figures)}
          subtitle={t(`matches.debrief.factors.${type}.detail`, formatFigures(figures))}
        />
      ))}
      {factors.length === 0 && (
        <ListRow
          icon={Scale}
          iconTone="secondary"
          title={t('matches.debrief.noFactorsTitle')}
          subtitle={t('matches.debrief.noFactorsDetail')}
        />
      )}
    </View>
  );
}

/** What decided a match that was played out, or the locked card without premium. */
export function DebriefCard({ matchId }) {
  const { t } = useTranslation();
  const { data, error, refetch, isLocked } = usePremiumQuery(
    'getMatchDebrief',
    { matchId },
    { staleTime: Infinity },
  );
  if (isLocked) return <LockedCard feature="debrief" />;
  return (
    <Card title={t('matches.debrief.title')} testID="debrief">
      {data && <Debrief {...data} />}
      {!data && error && (
        <ErrorState
          isCompact
          error={error}
          title={t('matches.debrief.loadFailed')}
          onRetry={refetch}
        />
      )}
      {!data && !error && <Skeleton isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({ verdict: { paddingBottom: spacing.sm } });
