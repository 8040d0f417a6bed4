import { StyleSheet, View } from 'react-native';
import { getTint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const DIMENSIONS = {
  small: { side: 24, radius: 7, fontSize: 14 },
  medium: { side: 40, radius: 12, fontSize: 16 },
  large: { side: 56, radius: 16, fontSize: 22 },
};

/** A tinted square with a short `label` or an `icon`. `size` is 'small', 'medium' or 'large'. */
export function Badge({ label, icon, tone = 'accent', size = 'medium', ...props }) {
  const { side, radius, fontSize } = DIMENSIONS[size];
  const shape = { width: side, height: side, borderRadius: radius, backgroundColor: getTint(tone) };
  return (
    <View style={[styles.badge, shape]} {...props}>
      {icon ? (
        <Icon icon={icon} tone={tone} size={size === 'large' ? 'iconLarge' : 'icon'} />
      ) : (
        <Text variant="figureSmall" tone={tone} maxFontSizeMultiplier={1} style={{ fontSize }}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
