import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  shrunk: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
