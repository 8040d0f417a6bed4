import { StyleSheet } from 'react-native';
import { getTint, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A tinted status label. */
export function Pill({ label, tone = 'accent', icon, style, ...props }) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: getTint(tone) }, style]} {...props}>
      {icon && <Icon icon={icon} tone={tone} size="iconSmall" />}
      <Text variant="smallStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
