import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { useOpenSheets } from '@/lib/feedback/sheets';
import { useTapShield } from '@/lib/feedback/tapShield';
import { ProgressCard } from './ProgressCard';
import { SheetStack } from './SheetStack';
import { Toasts } from './Toasts';

const SHIELD_RADIUS = 32;

function TapShield() {
  const { at } = useTapShield();
  return (
    at && (
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: at.x - SHIELD_RADIUS, top: at.y - SHIELD_RADIUS }]}
      />
    )
  );
}

/** The one host, at the root, for everything that stands above the screens. */
export function Overlays({ children }: { children: ReactNode }) {
  const covered = useOpenSheets(({ sheets }) => sheets.length > 0);
  return (
    <>
      <View style={layout.fill} aria-hidden={covered}>
        {children}
      </View>
      <SheetStack />
      <ProgressCard />
      <Toasts />
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
