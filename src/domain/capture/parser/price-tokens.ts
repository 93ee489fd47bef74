import { parsePriceCents } from '../../money';
import { maskNonPrices } from './non-prices';

export interface PriceToken {
  text: string;
  /** Null for "market price". */
  priceCents: number | null;
  /** A whole number without a currency mark, which may yet prove to be something else. */
  isBare: boolean;
  startIndex: number;
  endIndex: number;
}

const AMOUNT = '\\d+(?:[.,]\\d+)*';
const PRICE = new RegExp(
  [
    `(?:\\bA?U?\\$|[$€£¥₹]|\\b(?:AUD|NZD|USD|EUR|CHF|RM|Rs\\.?)) ?\\.?${AMOUNT}`,
    `${AMOUNT}(?: ?[$€£](?! ?\\d)|€| ?(?:AUD|EUR|CHF|kr)\\b|[c¢](?![a-z]))?`,
    '\\b(?:MP|POA|[Mm]arket [Pp]rice|MARKET PRICE)\\b',
  ].join('|'),
  'g',
);
const CENTS_AMOUNT = /^(\d\d)[c¢]$/;
/** A bare number is accepted up to this, or up to a multiple of the menu's median price. */
const MIN_BARE_LIMIT_CENTS = 9_900;
const BARE_LIMIT_MULTIPLE = 10;
const MIN_TOKEN_COUNT_FOR_MEDIAN = 3;

function readToken(maskedText: string, text: string, startIndex: number): PriceToken[] {
  const endIndex = startIndex + text.length;
  const isBare = /^\d+$/.test(text);
  const token = { text, isBare, startIndex, endIndex };
  if (!/\d/.test(text)) return [{ ...token, priceCents: null }];

  const textBefore = maskedText.slice(0, startIndex);
  const textAfter = maskedText.slice(endIndex);
  const isPartOfWord = /[a-z]$/i.test(textBefore) || /^-?[a-z]/i.test(textAfter);
  const isListMarker = /^\W*$/.test(textBefore) && /^[.):] ?[a-z]|^\)|^\.$/i.test(textAfter);
  if (isBare && (isPartOfWord || isListMarker || text.startsWith('0'))) return [];

  const priceCents = parsePriceCents(text.replace(CENTS_AMOUNT, '0.$1'));
  return priceCents ? [{ ...token, priceCents }] : [];
}

function findTokens(text: string): PriceToken[] {
  if (!/\d|MP|POA|price/i.test(text)) return [];
  const maskedText = maskNonPrices(text);
  return [...maskedText.matchAll(PRICE)].flatMap((match) =>
    readToken(maskedText, match[0], match.index),
  );
}

function calculateBareLimitCents(tokens: readonly PriceToken[]): number {
  if (tokens.length < MIN_TOKEN_COUNT_FOR_MEDIAN) return MIN_BARE_LIMIT_CENTS;
  const pricesCents = tokens.map((token) => token.priceCents ?? 0).sort((low, high) => low - high);
  const medianCents = pricesCents[Math.floor((pricesCents.length - 1) / 2)]!;
  return Math.max(MIN_BARE_LIMIT_CENTS, medianCents * BARE_LIMIT_MULTIPLE);
}

/**
 * Finds the possible prices in each of a page's `texts`. A bare number far above the page's other
 * prices is left out: it is a vintage, a postcode or a volume.
 */
export function findPriceTokens(texts: readonly string[]): PriceToken[][] {
  const tokensByText = texts.map(findTokens);
  const limitCents = calculateBareLimitCents(tokensByText.flat());
  return tokensByText.map((tokens) =>
    tokens.filter((token) => !token.isBare || token.priceCents! <= limitCents),
  );
}
