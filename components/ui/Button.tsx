import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { shieldTap } from '@/lib/feedback/tapShield';
import { Icon, type IconName, IconWell } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'ink', text: 'onInk' },
  second: { fill: 'well', text: 'ink' },
  destructive: { fill: 'destroy', text: 'onDestroy' },
  quiet: { fill: null, text: 'muted' },
} satisfies Record<string, { fill: Tone | null; text: Tone }>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further taps do nothing. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  compact,
  disabled,
  spokenLabel,
  testID,
}: ButtonProps) {
  const colors = useColors();
  const [busy, setBusy] = useState(false);
  // A ref as well, because two taps can arrive before the next render.
  const running = useRef(false);
  const { fill, text } = KINDS[kind];

  async function press(event: GestureResponderEvent) {
    if (running.current) return;
    running.current = true;
    shieldTap(event);
    setBusy(true);
    try {
      await onPress();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Touchable
      testID={testID}
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[
        layout.row,
        styles.button,
        (compact || !fill) && styles.compact,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {icon && <Icon name={icon} tone={text} />}
      <Text variant="strong" tone={text} style={layout.centerText}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
}

export function IconButton({ icon, label, onPress, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={layout.center} {...props}>
      <IconWell name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compact: { minHeight: SIZE.touch, borderRadius: RADIUS.field, paddingHorizontal: 12 },
});
