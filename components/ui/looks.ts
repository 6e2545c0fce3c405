import { StyleSheet, type TextStyle } from 'react-native';
import { remembering } from '@/lib/rules/remembering';

/** For a style that follows from one value, such as a colour. A registered style is far cheaper to draw than a new object. */
export const styleFor = <Key, Style extends TextStyle>(styleOf: (key: Key) => Style) =>
  remembering((key: Key) => StyleSheet.create({ style: styleOf(key) }).style);

export const inked = styleFor((color: string) => ({ color }));
export const filled = styleFor((backgroundColor: string) => ({ backgroundColor }));
export const edged = styleFor((borderColor: string) => ({ borderColor }));
