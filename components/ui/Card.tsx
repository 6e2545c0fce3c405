import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { PALETTES, RADIUS } from '@/constants/theme';
import { ColorsContext, useColors } from '@/hooks/useColors';
import { edged, filled } from './looks';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function Surface({ onPress, ...props }: CardProps) {
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

export function useCardStyle() {
  const colors = useColors();
  return [styles.card, filled(colors.card), edged(colors.line)];
}

export function Card({ style, ...props }: CardProps) {
  return <Surface style={[useCardStyle(), styles.padded, style]} {...props} />;
}

/** The one dark block of a screen, for what matters now. */
export function Block({ style, children, ...props }: CardProps) {
  return (
    <Surface style={[styles.block, filled(useColors().block), style]} {...props}>
      <ColorsContext value={PALETTES.onBlock}>{children}</ColorsContext>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1 },
  padded: { padding: 14, gap: 4 },
  block: { borderRadius: RADIUS.block, padding: 20, gap: 6 },
});
