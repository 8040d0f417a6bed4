import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LEVEL, SKILLS } from '../../../functions/domain/skills.js';
import { Row, Text } from '../../components';
import { colors, getTint, radii, spacing, withAlpha } from '../../theme';

const MAX_DIMMED_LEVEL = 5;
const MAX_TINT_OPACITY = 0.2;

/** A cell grows brighter with its level, unless a change colours it. */
function getCellLook(level, delta) {
  if (delta) {
    const tone = delta > 0 ? 'positive' : 'negative';
    return { tone, backgroundColor: getTint(tone) };
  }
  return {
    tone: level > MAX_DIMMED_LEVEL ? 'text' : 'secondary',
    backgroundColor: withAlpha(colors.accent, MAX_TINT_OPACITY * (level / MAX_LEVEL) ** 2),
  };
}

/** The eight skills on one line. `deltas` ({ skill: change }) marks the ones that changed. */
export function SkillGrid({ skills, deltas = {} }) {
  const { t } = useTranslation();
  const summary = SKILLS.map((skill) => `${t(`skills.names.${skill}`)} ${skills[skill]}`).join(
    ', ',
  );
  return (
    <Row gap="xs" role="img" aria-label={summary}>
      {SKILLS.map((skill) => {
        const { tone, backgroundColor } = getCellLook(skills[skill], deltas[skill]);
        return (
          <View key={skill} style={[styles.cell, { backgroundColor }]}>
            <Text variant="figureSmall" tone={tone} maxFontSizeMultiplier={1.3}>
              {skills[skill]}
            </Text>
            <Text variant="small" tone="secondary" maxFontSizeMultiplier={1} style={styles.name}>
              {t(`skills.short.${skill}`)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.small },
  name: { fontSize: 10 },
});
