import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** One figure over its label. Three of them fill a `Row` with `align="stretch"`. */
export function StatTile({ value, label, tone, ...props }) {
  return (
    <Card style={styles.tile} {...props}>
      <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: '26%',
    gap: 0,
    padding: spacing.md,
  },
});
