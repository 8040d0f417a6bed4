import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POSITIONS } from '../../../functions/domain/positions.js';
import { Card, Row, Text } from '../../components';
import { spacing } from '../../theme';
import { POSITION_TONES } from '../squad/PositionBadge';

const MIN_TILE_WIDTH = 82;

function RoleTile({ role, skill }) {
  const { t } = useTranslation();
  const skillName = skill ? t(`skills.names.${skill}`) : t('training.types.none');
  const label = t('training.types.label', {
    role: t(`skills.positions.${role}`),
    skill: skillName,
  });
  return (
    <Card accessible role="group" aria-label={label} style={styles.tile}>
      <Text variant="figureSmall" tone={POSITION_TONES[role]}>
        {t(`skills.positionsShort.${role}`)}
      </Text>
      <Text variant="caption" tone={skill ? 'text' : 'secondary'}>
        {skillName}
      </Text>
    </Card>
  );
}

/** The skill that each role trains: four tiles in a row, or two by two where they do not fit. */
export function TrainingTypes({ trainingTypes }) {
  return (
    <Row wrap align="stretch">
      {chunk(POSITIONS, 2).map((roles) => (
        <Row key={roles[0]} align="stretch" style={styles.pair}>
          {roles.map((role) => (
            <RoleTile key={role} role={role} skill={trainingTypes[role]} />
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
