import { type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { leaveTopSheet } from '@/flows/leavingSheet';
import { useProgress } from '@/lib/feedback/progress';
import { useOpenSheets } from '@/lib/feedback/sheets';
import { useTapShield } from '@/lib/feedback/tapShield';
import { Coverable } from './Coverable';
import { ProgressCard } from './ProgressCard';
import { Sheet } from './Sheet';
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

function SheetStack({ covered }: { covered: boolean }) {
  const { sheets } = useOpenSheets();
  return sheets.map((sheet, index) => (
    <Sheet key={sheet.id} sheet={sheet} covered={covered || index < sheets.length - 1} />
  ));
}

/** The one host, at the root, for everything that stands above the screens. */
export function Overlays({ children }: { children: ReactNode }) {
  const hasSheet = useOpenSheets(({ sheets }) => sheets.length > 0);
  const working = useProgress(({ tasks }) => tasks.length > 0);

  // Added anew each time, because the newest listener is asked first and the navigator has one too.
  useEffect(() => {
    if (!hasSheet && !working) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!working) void leaveTopSheet();
      return true;
    });
    return () => subscription.remove();
  }, [hasSheet, working]);

  return (
    <>
      <Coverable style={layout.fill} covered={hasSheet || working}>
        {children}
      </Coverable>
      <SheetStack covered={working} />
      <ProgressCard />
      <Toasts />
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
