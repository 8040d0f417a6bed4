import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { renderRefreshControl } from './Screen';

function ItemGap() {
  return <View style={styles.gap} />;
}

/** The body of a screen that is a long list of cards. Other props go to the FlashList. */
export function List({ onRefresh, isRefreshing, ...props }) {
  return (
    <FlashList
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
