import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a role, a pressed look and a disabled look. */
export function Tappable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressable
}: TappableProps) {
  return (
    <Pressable
      {...pressable}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
