import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Column, IconButton, ListRow, Row } from '../src/components';
import { colors, radii, shadows, sizes, spacing } from '../src/theme';

const MAX_VISIBLE_COUNT = 3;

/** Shows the notifications that a phone's system would show, until each is tapped or dismissed. */
export function FakeNotificationBanner({ notifications }) {
  const displayed = useStore(notifications.store, (state) => state.displayed);
  if (displayed.length === 0) return null;

  return (
    <Column style={styles.stack}>
      {displayed.slice(-MAX_VISIBLE_COUNT).map((notification) => (
        <Row key={notification.id} gap="xxs" style={styles.banner}>
          <ListRow
            testID="dev-notification"
            title={notification.title}
            subtitle={notification.body}
            leading={
              <Image aria-hidden source={require('../assets/icon.png')} style={styles.icon} />
            }
            trailing={null}
            onPress={() => notifications.tap(notification)}
            style={styles.content}
          />
          <IconButton
            icon={X}
            tone="secondary"
            label="Dismiss notification"
            testID="dev-notification-dismiss"
            onPress={() => notifications.dismiss(notification.id)}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    maxWidth: sizes.contentWidth,
    marginHorizontal: 'auto',
  },
  banner: {
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  content: { flex: 1 },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
});
