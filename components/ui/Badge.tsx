import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { layout } from './Layout';
import { filled } from './looks';
import { Text } from './Text';

export type BadgeTone = 'collected' | 'pending' | 'overdue' | 'muted';

/** A status is a dot and a word, never colour alone. */
export function Badge({ label, tone }: { label: string; tone: BadgeTone }) {
  const color = useColors()[tone];
  return (
    <View style={[layout.row, styles.badge, filled(`${color}1A`)]}>
      <View style={[styles.dot, filled(color)]} />
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 6, paddingHorizontal: 9, paddingVertical: 4, borderRadius: 8, maxWidth: '100%' },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
