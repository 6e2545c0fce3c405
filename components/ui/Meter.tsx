import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { filled } from './looks';

export function Meter({ fraction, label, thin }: { fraction: number; label: string; thin?: boolean }) {
  const colors = useColors();
  const percent = Math.round(100 * (fraction || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thin && styles.thin, filled(colors.well)]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.go }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, marginTop: 6 },
  thin: { height: 3, marginTop: 2 },
  bar: { height: '100%', borderRadius: 3 },
});
