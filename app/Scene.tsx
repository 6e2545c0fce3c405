import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

// In a browser the navigators either leave a covered screen within the keyboard's reach, or hide it
// with `display: none`, which scrolls its list back to the top.
const OUT_OF_VIEW: object =
  Platform.OS === 'web' ? { visibility: 'hidden', contentVisibility: 'hidden' } : {};
// So that a browser lays out only the screen that changed.
const CONTAINED: object = Platform.OS === 'web' ? { contain: 'strict' } : {};

function Scene({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, CONTAINED, !useIsFocused() && OUT_OF_VIEW]}>{children}</View>;
}

export const inScene = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
