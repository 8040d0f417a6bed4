import { StyleSheet } from 'react-native';
import { Card, DividedList, Text } from '../../components';
import { spacing } from '../../theme';

/** A card of divided rows, with an optional `note` below them. */
export function ListCard({ note, children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      <DividedList>{children}</DividedList>
      {note && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  note: { paddingBottom: spacing.sm },
});
