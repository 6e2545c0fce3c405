import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '@/components/ui/Layout';

// In a browser the navigators either leave a covered screen within the keyboard's reach, or hide it
// with `display: none`, which scrolls its list back to the top.
const OUT_OF_VIEW: object = Platform.OS === 'web' ? { visibility: 'hidden' } : {};

function Scene({ children }: { children: ReactNode }) {
  return <View style={[layout.fill, !useIsFocused() && OUT_OF_VIEW]}>{children}</View>;
}

export const inScene = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
