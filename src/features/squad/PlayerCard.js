import { StyleSheet } from 'react-native';
import { Card, Column, Row, Text } from '../../components';
import { spacing } from '../../theme';
import { PositionBadge } from './PositionBadge';
import { SkillGrid } from './SkillGrid';

/**
 * A list row for anyone with skills. `leading` replaces the position badge; `children` go below.
 * `trailing` wraps below a long name or subtitle, unless `isTrailingCompact`.
 */
export function PlayerCard({
  name,
  subtitle,
  position,
  leading,
  trailing,
  isTrailingCompact = false,
  skills,
  deltas,
  children,
  ...props
}) {
  return (
    <Card style={styles.card} {...props}>
      <Row gap="md">
        {leading ?? <PositionBadge position={position} />}
        <Row flex wrap={!isTrailingCompact} justify="space-between" style={styles.heading}>
          <Column gap="xxs" style={styles.name}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          </Column>
          {trailing}
        </Row>
      </Row>
      {skills && <SkillGrid skills={skills} deltas={deltas} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  heading: { rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
