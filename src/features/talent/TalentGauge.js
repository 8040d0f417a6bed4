import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTalentGrade, TALENT_GRADES } from '../../../functions/domain/talent/index.js';
import { Column, Row, Text } from '../../components';
import { colors, radii, spacing, withAlpha } from '../../theme';

const RANGE_OPACITY = 0.3;

/** One segment per grade: solid for the grade of `estimate`, tinted for those within its range. */
export function TalentGauge({ estimate, tone, label }) {
  const { t } = useTranslation();
  const [bestIndex, worstIndex] = [estimate.bestTalent, estimate.worstTalent].map((talent) =>
    TALENT_GRADES.indexOf(getTalentGrade(talent)),
  );

  function getSegmentColor(grade, index) {
    if (grade === estimate.grade) return colors[tone];
    const isInRange = index >= bestIndex && index <= worstIndex;
    return isInRange ? withAlpha(colors[tone], RANGE_OPACITY) : colors.track;
  }

  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Row gap="xs">
        {TALENT_GRADES.map((grade, index) => (
          <View
            key={grade}
            style={[styles.segment, { backgroundColor: getSegmentColor(grade, index) }]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {[TALENT_GRADES[0], TALENT_GRADES.at(-1)].map((grade) => (
          <Text key={grade} variant="small" tone="secondary">
            {t(`talent.grades.${grade}`)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.sm, borderRadius: radii.round },
});
