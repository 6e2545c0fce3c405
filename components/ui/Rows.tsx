import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useOnePress } from '@/hooks/useOnePress';
import { useRoom } from '@/hooks/useRoom';
import { useCardStyle } from './Card';
import { Icon, type IconName, IconWell } from './Icon';
import { layout, Spread } from './Layout';
import { filled } from './looks';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function Caption({ text, aside }: { text: string; aside?: string }) {
  return (
    <Spread style={styles.caption}>
      <Text variant="caption" role="heading">
        {text}
      </Text>
      {!!aside && <Text variant="caption">{aside}</Text>}
    </Spread>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const line = { borderTopWidth: 1, borderTopColor: useColors().line };
  return (
    <View style={[useCardStyle(), styles.group]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && line}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface LinkRowProps extends Omit<TouchableProps, 'onPress'> {
  title: string;
  detail?: string;
  detailTone?: Tone;
  icon?: IconName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Takes the chevron's place, and goes under the text when there is no room. */
  badge?: ReactNode;
  endIcon?: IconName | null;
  onPress: () => unknown;
}

export function LinkRow({
  title,
  detail,
  detailTone,
  icon,
  leading,
  badge,
  endIcon = 'chevron-right',
  onPress,
  style,
  ...props
}: LinkRowProps) {
  const { cramped } = useRoom();
  const pressing = useOnePress(onPress);
  return (
    <Touchable {...pressing} style={[layout.row, styles.row, style]} {...props}>
      {!cramped && (icon ? <IconWell name={icon} /> : leading)}
      <View style={[layout.fill, styles.text]}>
        <Text style={styles.line}>{title}</Text>
        {!!detail && (
          <Text variant="small" tone={detailTone} style={styles.line}>
            {detail}
          </Text>
        )}
        {cramped && badge}
      </View>
      {badge ? !cramped && badge : endIcon && <Icon name={endIcon} size={16} />}
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

export function SwitchRow({ label, value, onChange, testID }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.switchRow]}
    >
      <Text style={layout.fill}>{label}</Text>
      <View style={[styles.track, { backgroundColor: value ? colors.go : colors.muted }, value && styles.on]}>
        <View style={[styles.thumb, filled(colors.paper)]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 8 },
  group: { paddingHorizontal: 14 },
  row: { gap: 12, paddingVertical: 11 },
  text: { alignItems: 'flex-start' },
  line: { alignSelf: 'stretch' },
  switchRow: { gap: 12 },
  track: { width: 46, borderRadius: 14, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
