import { useWindowDimensions } from 'react-native';
import { SIZE } from '@/constants/theme';
import { ownTextScale } from '@/lib/device/textScale';

/** How much text fits across the screen. When `cramped`, things that stand side by side stack instead. */
export function useRoom() {
  const window = useWindowDimensions();
  const width = Math.min(window.width, SIZE.page);
  const textScale = window.fontScale * ownTextScale();
  return { width, textScale, cramped: width / textScale < 300 };
}
