import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, SIZE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { filled, inked, styleFor } from './looks';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

const sized = styleFor((fontSize: number) => ({
  fontFamily: Feather.getFontFamily(),
  fontSize,
  userSelect: 'none',
}));

/** A glyph of the font, which the root has loaded. The library's own component checks that for each icon. */
export function Icon({ name, size = 18, tone = 'ink' }: IconProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[sized(size), inked(useColors()[tone])]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

export function IconWell(props: IconProps) {
  return (
    <View style={[styles.well, filled(useColors().well)]}>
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
