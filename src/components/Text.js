import { getI18n } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import { colors, MAX_FONT_SCALE, typography } from '../theme';

/** `textTransform` ignores the app's language, and the capital of a Turkish "i" keeps its dot. */
function capitalizeTurkish(text) {
  const isTurkish = typeof text === 'string' && getI18n().resolvedLanguage === 'tr';
  return isTurkish ? text.replaceAll('i', 'İ') : text;
}

/** `variant` is a key of `typography`, and `tone` a key of `colors`. */
export function Text({ variant = 'body', tone = 'text', align, style, children, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    >
      {variant === 'label' ? capitalizeTurkish(children) : children}
    </NativeText>
  );
}
