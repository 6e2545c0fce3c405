import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;

export const useTapShield = create<{ at: { x: number; y: number } | null }>(() => ({ at: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Covers the spot that was tapped for a moment. The second half of a double tap would otherwise land on
 * whatever took the button's place: the next charge, or "Undo collection". Gives a way to renew the cover.
 */
export function shieldTap(event?: GestureResponderEvent): () => void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  function cover() {
    // Keyboards and screen readers activate with no position.
    if (!x || !y) return;
    clearTimeout(timer);
    useTapShield.setState({ at: { x, y } });
    timer = setTimeout(() => useTapShield.setState({ at: null }), DOUBLE_TAP_MS);
  }
  cover();
  return cover;
}
