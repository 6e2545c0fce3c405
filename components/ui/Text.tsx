import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FACES, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { ownTextScale } from '@/lib/device/textScale';
import { inked, styleFor } from './looks';

const VARIANTS = {
  title: { fontFamily: FACES.display, fontSize: 34, leading: 1.15, maxScale: 1.4 },
  heading: { fontFamily: FACES.display, fontSize: 22, leading: 1.2, maxScale: 1.6 },
  body: { fontFamily: FACES.text, fontSize: 15, leading: 1.4 },
  strong: { fontFamily: FACES.strong, fontSize: 15, leading: 1.4 },
  small: { fontFamily: FACES.text, fontSize: 13, leading: 1.4 },
  figure: { fontFamily: FACES.caption, fontSize: 15, leading: 1.4, maxScale: 1.8 },
  caption: {
    fontFamily: FACES.caption,
    fontSize: 11,
    leading: 1.45,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tag: {
    fontFamily: FACES.caption,
    fontSize: 11,
    leading: 1.45,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: FACES.strong, fontSize: 11, leading: 1.3, maxScale: 1.2 },
} as const;

export type Variant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
}

const maxScaleOf = (variant: Variant) => {
  const spec = VARIANTS[variant];
  return 'maxScale' in spec ? spec.maxScale : 2;
};

export function textStyle(variant: Variant): TextStyle {
  const { leading, fontSize, fontFamily, ...spec } = VARIANTS[variant];
  const size = fontSize * Math.min(ownTextScale(), maxScaleOf(variant));
  const capitals = 'letterSpacing' in spec && {
    letterSpacing: spec.letterSpacing,
    textTransform: spec.textTransform,
  };
  return {
    fontFamily,
    fontSize: size,
    lineHeight: Math.round(size * leading),
    flexShrink: 1,
    ...capitals,
  };
}

const lookOf = styleFor(textStyle);

export function Text({ variant = 'body', tone, style, ...props }: TextProps) {
  const colors = useColors();
  const isSecondary = variant === 'small' || variant === 'caption' || variant === 'tag';
  const color = colors[tone ?? (isSecondary ? 'muted' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[lookOf(variant), inked(color), style]}
      {...props}
    />
  );
}
