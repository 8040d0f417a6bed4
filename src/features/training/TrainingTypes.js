import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POSITIONS } from '../../../functions/domain/positions.js';
import { Card, Column, Row, Text } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { POSITION_TONES } from '../squad/PositionBadge';

function RoleTile({ role, skill, isEqualWidth }) {
  const { t } = useTranslation();
  const skillName = skill ? t(`skills.names.${skill}`) : t('training.types.none');
  const label = t('training.types.label', {
    role: t(`skills.positions.${role}`),
    skill: skillName,
  });
  return (
    <Card
      accessible
      role="group"
      aria-label={label}
      style={[styles.tile, isEqualWidth && styles.equalWidth]}
    >
      <Text variant="figureSmall" tone={POSITION_TONES[role]}>
        {t(`skills.positionsShort.${role}`)}
      </Text>
      <Text
        variant="caption"
        tone={skill ? 'text' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {skillName}
      </Text>
    </Card>
  );
}

/** The skill that each role trains: four tiles in a row, or two by two on a narrow screen. */
export function TrainingTypes({ trainingTypes }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Column>
      {chunk(POSITIONS, isNarrow ? 2 : POSITIONS.length).map((roles) => (
        <Row key={roles[0]} align="stretch">
          {roles.map((role) => (
            <RoleTile key={role} role={role} skill={trainingTypes[role]} isEqualWidth={isNarrow} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
