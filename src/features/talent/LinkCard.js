import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../components';
import { spacing } from '../../theme';

/** A card that is one pressable `ListRow`. */
export function LinkCard(rowProps) {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
