import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListRow, Pill, Row, Text, Touchable } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { getChangeTone, useChangeText } from './useChangeText';

/** "+1 passing", or "+2 over 3 weeks" when weeks were missed. */
function ChangePill({ change, weekCount }) {
  const { t } = useTranslation();
  const { formatSigned } = useFormat();
  const { formatChange } = useChangeText();
  const label =
    weekCount > 1
      ? t('report.span', { delta: formatSigned(change.delta), count: weekCount })
      : formatChange(change);
  return <Pill tone={getChangeTone(change.delta)} label={label} />;
}

/** A senior or a junior with his `changes`. Several, or a span of weeks, get a line each below his name. */
export function ChangeRow({ name, changes, weekCount, leading, onPress }) {
  const { formatStep } = useChangeText();
  const renderPill = (change) => <ChangePill change={change} weekCount={weekCount} />;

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
            <Row key={change.skill ?? 'level'} wrap gap="xs" justify="space-between">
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
