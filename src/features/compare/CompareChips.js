import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components';
import { colors, radii, spacing, withAlpha } from '../../theme';
import { getShortName, SERIES_TONES } from './series';

/** The legend of the comparison, where each record can be removed. */
export function CompareChips({ records, onRemove }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {records.map((record, index) => (
        <Row
          key={record.id}
          gap="xxs"
          justify="space-between"
          style={[styles.chip, { borderColor: withAlpha(colors[SERIES_TONES[index]], 0.5) }]}
        >
          <Text variant="captionStrong" tone={SERIES_TONES[index]}>
            {record.name}
          </Text>
          <IconButton
            icon={X}
            tone="secondary"
            label={t('compare.remove', { name: getShortName(record) })}
            onPress={() => onRemove(record.id)}
          />
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
