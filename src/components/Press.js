import { Pressable } from 'react-native';
import { opacity } from '../constants/theme.js';

/** Anything that can be tapped. It has a role, and dims while pressed. */
export function Press({ role = 'button', label, disabled, style, ...rest }) {
  const dimming = (pressed) => (disabled || pressed) && { opacity: disabled ? opacity.disabled : opacity.pressed };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, dimming(pressed)]}
      {...rest}
    />
  );
}
