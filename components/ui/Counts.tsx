import { StyleSheet, View } from 'react-native';
import { layout } from './Layout';
import { Text } from './Text';

/** Large figures side by side, each over its caption. */
export function Counts({ counts }: { counts: { label: string; value: string }[] }) {
  return (
    <View style={[layout.wrap, styles.counts]}>
      {counts.map(({ label, value }) => (
        <View key={label} accessible style={styles.count}>
          <Text variant="title">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { columnGap: 32 },
  count: { maxWidth: '100%' },
});
