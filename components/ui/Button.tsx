import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useOnePress } from '@/hooks/useOnePress';
import { Icon, type IconName, IconWell } from './Icon';
import { layout } from './Layout';
import { filled } from './looks';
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
  const pressing = useOnePress(onPress);
  const { fill, text } = KINDS[kind];

  return (
    <Touchable
      testID={testID}
      aria-label={spokenLabel}

      disabled={disabled}
      {...pressing}
      style={[layout.row, styles.button, (compact || !fill) && styles.compact, fill && filled(colors[fill])]}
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
