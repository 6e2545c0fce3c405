import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

export function Meter({ fraction, label }: { fraction: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(100 * (fraction || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.go }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, marginTop: 6 },
  bar: { height: 6, borderRadius: 3 },
});
