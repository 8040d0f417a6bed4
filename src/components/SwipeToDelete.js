import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getTint, radii, spacing } from '../theme';
import { Icon } from './Icon';

function renderAction() {
  return (
    <View style={styles.action}>
      <Icon icon={Trash} tone="negative" />
    </View>
  );
}

/** Calls `onDelete` when its child is swiped to the left. The child must offer a visible equivalent. */
export function SwipeToDelete({ onDelete, isDisabled = false, children }) {
  const swipeableRef = useRef(null);

  function handleOpen() {
    // The row is back in position if the deletion fails or the list recycles it.
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 88,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: getTint('negative'),
  },
});
