import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { filled } from '../ui/looks';

export const SLIDE_MS = 180;
const DISTANCE_TO_COLLECT = 80;

interface SwipeToCollectProps {
  chargeId: string;
  enabled: boolean;
  /** The charge has been collected, and its row slides out. */
  leaving: boolean;
  onDrag: (dragging: boolean) => void;
  onSwipe: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Leftward only: a rightward swipe is iOS's way back. */
export function SwipeToCollect({
  chargeId,
  enabled,
  leaving,
  onDrag,
  onSwipe,
  style,
  children,
}: SwipeToCollectProps) {
  const colors = useColors();
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  // What lies behind a row is drawn only once it moves, because most rows never do.
  const [wasDragged, setDragged] = useState(false);
  const swipedId = useSharedValue('');

  // The list recycles rows, so this one may now show another charge.
  useEffect(
    () => offset.set(leaving ? withTiming(-width, { duration: SLIDE_MS }) : 0),
    [chargeId, leaving, offset, width],
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(-14)
        .failOffsetX(14)
        .failOffsetY([-14, 14])
        .onStart(() => {
          swipedId.set(chargeId);
          scheduleOnRN(onDrag, true);
          scheduleOnRN(setDragged, true);
        })
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          offset.set(withTiming(0, { duration: 2 * SLIDE_MS }));
          scheduleOnRN(onDrag, false);
          if (completed && translationX < -DISTANCE_TO_COLLECT && swipedId.get() === chargeId)
            scheduleOnRN(onSwipe);
        }),
    [chargeId, enabled, offset, onDrag, onSwipe, swipedId],
  );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID="charge-row" collapsable={false} style={[layout.spaced, styles.frame]}>
        {(wasDragged || leaving) && (
          <View aria-hidden style={[layout.row, styles.behind, filled(colors.go)]}>
            <Icon name="check" tone="onGo" />
            <Text variant="strong" tone="onGo">
              {t('charges.collect')}
            </Text>
          </View>
        )}
        <Animated.View style={[style, sliding]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // Inset, or its edge would show around the row's corners.
  behind: {
    position: 'absolute',
    inset: 1,
    borderRadius: RADIUS.card,
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: 20,
  },
});
