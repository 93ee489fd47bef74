import { useThemeName } from 'tamagui';

import type { RailKind } from '@/domain/payment-mix';
import { themeColors, type ColorName, type ColorToken } from './tokens';

/** A meaning that has a text colour and a matching tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'textMuted';

export const RAIL_COLORS: Record<RailKind, ColorToken> = {
  EFTPOS: '$eftpos',
  DEBIT: '$debit',
  CREDIT: '$credit',
  AMEX: '$amex',
  OTHER: '$other',
  CASH: '$cash',
};

/** Returns a function that resolves a colour token, for components that are not Tamagui's. */
export function useColorResolver(): (token: ColorToken) => string {
  const colors = themeColors[useThemeName() === 'dark' ? 'dark' : 'light'];
  return (token) => colors[token.slice(1) as ColorName];
}
