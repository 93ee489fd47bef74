import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useColorResolver } from '@/theme/colors';
import { fontFamilies, typeScale, type ColorToken, type FontWeight } from '@/theme/tokens';

interface TextProps extends Omit<NativeTextProps, 'style'>, Pick<TextStyle, 'textAlign' | 'flex'> {
  variant?: keyof typeof typeScale;
  weight?: FontWeight;
  /** Defaults to `$textMuted` for a hint and `$text` otherwise. */
  color?: ColorToken;
}

export function Text({ variant = 'body', weight, color, textAlign, flex, ...props }: TextProps) {
  const resolveColor = useColorResolver();
  const scale = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={scale.maxScale}
      style={{
        color: resolveColor(color ?? (variant === 'hint' ? '$textMuted' : '$text')),
        fontFamily: fontFamilies[weight ?? scale.weight],
        fontSize: scale.fontSize,
        lineHeight: scale.lineHeight,
        letterSpacing: 'letterSpacing' in scale ? scale.letterSpacing : undefined,
        fontVariant: ['tabular-nums'],
        textAlign,
        flex,
        flexShrink: 1,
      }}
      {...props}
    />
  );
}

/** A bold run inside a `Text`. */
export function Strong({ children }: { children: ReactNode }) {
  return <NativeText style={{ fontFamily: fontFamilies.bold }}>{children}</NativeText>;
}
