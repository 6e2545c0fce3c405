import { Text } from 'react-native';
import { FACES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { inked, styleFor } from './looks';

interface AmountProps {
  /** Minor units. */
  value: number;
  size: 48 | 40 | 30 | 22 | 15;
  /** The share of the page's width that it may take. */
  share?: number;
  tone?: Tone;
  testID?: string;
}

const GLYPH_WIDTH_EM = 0.42;
const PAGE_AND_CARD_PADDING = 76;

const sized = styleFor((fontSize: number) => ({
  fontFamily: FACES.display,
  fontSize,
  lineHeight: Math.round(fontSize * 1.18),
}));

/** Shrinks to fit on one line: a cut or wrapped amount could be misread. */
export function Amount({ value, size, share = 1, tone = 'ink', testID }: AmountProps) {
  const colors = useColors();
  const { width, textScale } = useRoom();
  const text = useLocale().money(value);
  const fontSize = Math.min(
    size * textScale,
    ((width - PAGE_AND_CARD_PADDING) * share) / (text.length * GLYPH_WIDTH_EM),
  );
  return (
    <Text testID={testID} allowFontScaling={false} style={[sized(fontSize), inked(colors[tone])]}>
      {text}
    </Text>
  );
}
