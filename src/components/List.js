import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useHasPainted } from '../hooks/useHasPainted';
import { spacing } from '../theme';
import { renderRefreshControl } from './Screen';

function ItemGap() {
  return <View style={styles.gap} />;
}

/** The body of a screen that is a long list of cards. Other props go to the FlashList. */
export function List({ onRefresh, isRefreshing, ...props }) {
  // The first frame holds only the visible rows.
  const drawDistance = useHasPainted() ? undefined : 0;
  return (
    <FlashList
      drawDistance={drawDistance}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ItemGap}
      refreshControl={renderRefreshControl({ onRefresh, isRefreshing })}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  gap: { height: spacing.md },
});
