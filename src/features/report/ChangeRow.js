import { StyleSheet } from 'react-native';
import { Column, ListRow, Row, Text, Touchable } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { ChangePill } from './ChangePill';
import { useChangeText } from './useChangeText';

/** A senior or a junior with his `changes`. Several, or a span of weeks, get a line each below his name. */
export function ChangeRow({ name, changes, weekCount, leading, onPress }) {
  const { formatChange, formatStep } = useChangeText();
  const isNarrow = useIsNarrowScreen();
  const renderPill = (change) => (
    <ChangePill
      delta={change.delta}
      label={weekCount === 1 && !isNarrow ? formatChange(change) : undefined}
      weekCount={weekCount}
    />
  );

  if (changes.length === 1 && weekCount === 1) {
    const [change] = changes;
    return (
      <ListRow
        title={name}
        subtitle={formatStep(change)}
        leading={leading}
        trailing={renderPill(change)}
        onPress={onPress}
        style={styles.row}
      />
    );
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md" align="flex-start">
        {leading}
        <Column flex gap="xs">
          <Text variant="bodyStrong">{name}</Text>
          {changes.map((change) => (
            <Row key={change.skill ?? 'level'} gap="xs" justify="space-between">
              <Text variant="caption" tone="secondary">
                {formatStep(change)}
              </Text>
              {renderPill(change)}
            </Row>
          ))}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
