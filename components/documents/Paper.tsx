import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function Paper({ children }: { children: ReactNode }) {
  const { paper, line } = useColors();
  return (
    <View style={[layout.fill, styles.paper, { backgroundColor: paper, borderColor: line }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: RADIUS.field, borderWidth: 1, overflow: 'hidden' },
});
