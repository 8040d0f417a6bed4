import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FULL_INTENSITY } from '../../../functions/domain/forecast/trainingShare.js';
import { Card, Column, ProgressBar, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import { getEfficiencyTone } from './efficiencyTone';

/** Wide enough for "100 %", so that every bar starts at the same position. */
const SCORE_WIDTH = 48;

function ScoreRow({ slot }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const { player, score, reason } = slot;
  const efficiency = score / FULL_INTENSITY;
  const percent = formatPercent(efficiency);
  const skill = t(`skills.names.${slot.skill}`);
  return (
    <Touchable
      aria-label={t('training.scores.label', { name: player.name, skill, percent })}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
      style={styles.row}
    >
      <Column flex gap="xxs">
        <Text>{player.name}</Text>
        <Text variant="small" tone="secondary">
          {skill}
        </Text>
      </Column>
      <ProgressBar progress={efficiency} tone={getEfficiencyTone(efficiency)} style={styles.bar} />
      <Text
        variant="figureSmall"
        tone={reason ? 'negative' : 'text'}
        align="right"
        style={styles.score}
      >
        {percent}
      </Text>
    </Touchable>
  );
}

function ScoreGroup({ title, slots }) {
  if (slots.length === 0) return null;
  return (
    <View>
      <Text variant="captionStrong" tone="accent">
        {title}
      </Text>
      {slots.map((slot) => (
        <ScoreRow key={slot.player.id} slot={slot} />
      ))}
    </View>
  );
}

export function PlayerScoresCard({ slots }) {
  const { t } = useTranslation();
  const [advancedSlots, formationSlots] = partition(slots, 'isAdvanced');
  return (
    <Card title={t('training.scores.title')} testID="player-scores">
      <ScoreGroup title={t('skills.trainingKinds.advanced')} slots={advancedSlots} />
      <ScoreGroup title={t('skills.trainingKinds.formation')} slots={formationSlots} />
      <Text variant="caption" tone="secondary">
        {t('training.scores.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bar: { width: '24%' },
  score: { minWidth: SCORE_WIDTH },
});
