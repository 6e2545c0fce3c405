import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useRoom } from '@/hooks/useRoom';
import { styleFor } from './looks';

type GapProps = ViewProps & { gap?: number };

const spacedBy = styleFor((gap: number) => ({ gap }));

export function Column({ gap = SPACE.gap, style, ...props }: GapProps) {
  return <View style={[spacedBy(gap), style]} {...props} />;
}

export function Row({ gap = SPACE.gap, style, ...props }: GapProps) {
  return <View style={[layout.row, spacedBy(gap), style]} {...props} />;
}

/** Two ends of a line. The second drops below the first when both do not fit. */
export function Spread({ style, ...props }: ViewProps) {
  return <View style={[layout.row, layout.spread, style]} {...props} />;
}

/** Equal columns, which stack on a narrow screen or with large text. */
export function Columns({ children }: { children: ReactNode[] }) {
  const { cramped } = useRoom();
  return (
    <View style={[layout.columns, !cramped && layout.across]}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={!cramped && layout.fill}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', columnGap: SPACE.gap, rowGap: 2 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  columns: { gap: SPACE.gap },
  across: { flexDirection: 'row' },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  /** For a row inside a block, which has padding of its own. */
  flush: { paddingVertical: 0, marginVertical: -8 },
  spaced: { marginBottom: SPACE.gap },
});
