import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** One figure over its label. Three of them fill a `Row` with `align="stretch"`. */
export function StatTile({ value, label, tone, ...props }) {
  const valueVariant = useIsNarrowScreen() ? 'figureSmall' : 'figure';
  return (
    <Card style={styles.tile} {...props}>
      <Text variant={valueVariant} tone={tone} numberOfLines={1} adjustsFontSizeToFit>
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
    minWidth: '22%',
    gap: 0,
    padding: spacing.md,
  },
});
