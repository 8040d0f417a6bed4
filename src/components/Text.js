import { Text as NativeText } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '../theme';

/** `variant` is a key of `typography`, and `tone` a key of `colors`. */
export function Text({ variant = 'body', tone = 'text', align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
