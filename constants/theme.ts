const light = {
  page: '#F4F4F2',
  card: '#FFFFFF',
  well: '#E8E8E8',
  line: '#E4E4E0',
  ink: '#1A1A18',
  onInk: '#F8F7F4',
  muted: '#66645D',
  block: '#1A1A18',
  collected: '#0B6B3E',
  pending: '#9A4508',
  overdue: '#B91C1C',
  go: '#15C16E',
  onGo: '#0A0A0A',
  destroy: '#DC2626',
  onDestroy: '#FFFFFF',
  shadow: '#00000026',
  scrim: '#00000073',
  paper: '#FFFFFF',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0A0A0A',
  card: '#141414',
  well: '#222222',
  line: '#2A2A2A',
  ink: '#F8F7F4',
  onInk: '#0A0A0A',
  muted: '#999999',
  block: '#1A1A1A',
  collected: '#46DC93',
  pending: '#F59E0B',
  overdue: '#F87171',
};

/** What stands on the dark block looks the same in both themes. */
const onBlock: Palette = { ...dark, ink: '#F2F0EB', muted: '#ADABA5', well: '#2E2E2C' };

export const PALETTES = { light, dark, onBlock };

export const FACES = {
  display: 'BebasNeue_400Regular',
  text: 'DMSans_400Regular',
  strong: 'DMSans_500Medium',
  caption: 'DMMono_400Regular',
};

/** `atEnd` lets the last row scroll clear of a toast or a floating button. */
export const SPACE = { margin: 16, gap: 10, atEnd: 88 };
export const RADIUS = { block: 24, card: 18, field: 14, sheet: 28, well: 10 };
export const SIZE = { touch: 44, well: 36, field: 50, button: 56, tabBar: 56, page: 640 };
