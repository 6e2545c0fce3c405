import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { edged, filled } from './looks';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For test ids, where the value has no name of its own. */
  id?: string;
  detail?: string;
  /** What else a picker's search finds it by. */
  keywords?: string;
  icon?: IconName;
}

export const optionId = ({ id, value }: Option<unknown>) => id ?? String(value ?? 'none');

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Leave out for a chip that acts as a button. */
  selected?: boolean;
  /** For a short label, so that seven fit in a row. */
  round?: boolean;
}

export function Chip({ label, icon, selected, round, ...props }: ChipProps) {
  const colors = useColors();
  const tone = selected ? 'onInk' : 'muted';
  return (
    <Touchable aria-checked={selected} style={styles.target} {...props}>
      <View
        style={[
          layout.row,
          styles.chip,
          round && styles.round,
          selected ? [filled(colors.ink), edged(colors.ink)] : edged(colors.line),
        ]}
      >
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls, instead of several. */
  scrolls?: boolean;
  testIDPrefix?: string;
}

export function Chips<Value>({ label, options, value, onChange, scrolls, testIDPrefix }: ChipsProps<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, scrolls && styles.oneLine]}>
      {options.map((option) => (
        <Chip
          key={optionId(option)}
          testID={testIDPrefix && `${testIDPrefix}-${optionId(option)}`}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  chip: {
    minHeight: 36,
    borderRadius: 18,
    borderWidth: 1,
    paddingHorizontal: 11,
    gap: 5,
    justifyContent: 'center',
  },
  round: { minHeight: 40, borderRadius: 20, paddingHorizontal: 2 },
  oneLine: { flexWrap: 'nowrap' },
});
