import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

/** The input component in use. A sheet provides one that moves it above the keyboard. */
export const TextInputContext = createContext({ Input: TextInput });

/**
 * A local copy of `value`. A sheet's portal delivers props one commit late, and a native input
 * would put its old text back after each keystroke.
 */
function useMirroredText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

/** A labelled input with its `error` or `hint` below it. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  accessory,
  value,
  onChangeText,
  onBlur,
  style,
  ...props
}) {
  const { Input } = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useMirroredText(value);

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="captionStrong" tone="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <Input
          aria-label={label}
          value={text}
          onChangeText={handleChangeText}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {accessory}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="negative">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
