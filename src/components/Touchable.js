import { Pressable } from 'react-native';
import { opacities } from '../theme';

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
