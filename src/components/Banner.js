import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { getTint, radii, spacing } from '../theme';
import { CardLink } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An inline notice, with an optional action. */
export function Banner({ message, tone = 'accent', icon, actionLabel, onAction, testID }) {
  const isError = tone === 'negative';
  return (
    <Row
      gap="md"
      role={isError ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, { backgroundColor: getTint(tone) }]}
    >
      <Icon icon={icon ?? (isError ? CircleAlert : Info)} tone={tone} size="iconSmall" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {actionLabel && <CardLink label={actionLabel} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
  message: { flex: 1 },
});
