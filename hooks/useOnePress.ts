import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { shieldTap } from '@/lib/feedback/tapShield';

/** Makes a double tap count once. While a promise that `onPress` returns is pending, further taps do nothing. */
export function useOnePress(onPress: () => unknown) {
  const [busy, setBusy] = useState(false);
  // A ref as well, because two taps can arrive before the next render.
  const running = useRef(false);

  async function press(event: GestureResponderEvent) {
    if (running.current) return;
    running.current = true;
    shieldTap(event);
    setBusy(true);
    try {
      await onPress();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { onPress: press, 'aria-busy': busy };
}
