import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnePress } from '@/hooks/useOnePress';
import { useRoom } from '@/hooks/useRoom';
import { useCardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Small actions side by side. */
export function Tiles({ children }: { children: ReactNode }) {
  return <View style={[layout.wrap, styles.tiles]}>{children}</View>;
}

interface TileProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  onPress: () => unknown;
}

export function Tile({ icon, label, spokenLabel, onPress }: TileProps) {
  const pressing = useOnePress(onPress);
  const flexBasis = useRoom().cramped ? '40%' : '20%';
  return (
    <Touchable
      aria-label={spokenLabel}
      {...pressing}
      style={[useCardStyle(), layout.center, layout.grow, styles.tile, { flexBasis }]}
    >
      <Icon name={icon} size={16} />
      <Text variant="small" tone="ink">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8, columnGap: 8 },
  tile: { paddingVertical: 8, gap: 2 },
});
