import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 18, tone = 'ink' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[tone]} aria-hidden />;
}

export function IconWell(props: IconProps) {
  return (
    <View style={[styles.well, { backgroundColor: useColors().well }]}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: SIZE.well,
    height: SIZE.well,
    borderRadius: RADIUS.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
