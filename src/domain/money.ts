export const MAX_PRICE_CENTS = 999_999;

const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: '$',
  CAD: '$',
  EUR: '€',
  GBP: '£',
  HKD: '$',
  INR: '₹',
  JPY: '¥',
  NZD: '$',
  SGD: '$',
  USD: '$',
};

const CURRENCY_NAMES = [...Object.keys(CURRENCY_SYMBOLS), 'BRL', 'CHF', 'kr', 'Rs', 'RM', 'zł'];
const CURRENCY_MARK = `(?:[A-Z]{0,3}\\$|[€£¥₹]|(?:${CURRENCY_NAMES.join('|')})\\.?(?:\\s?\\$)?)`;
const LEADING_CURRENCY_MARK = new RegExp(`^${CURRENCY_MARK}\\s*`, 'i');
const TRAILING_CURRENCY_MARK = new RegExp(`\\s*${CURRENCY_MARK}$`, 'i');

/**
 * Each format captures the whole units and the decimals. Exactly three decimals match none of
 * them: `4.500` is 4.50 in one region and 4,500 in another.
 */
const AMOUNT_FORMATS = [
  /^(\d{0,12})(?:[.,](\d{0,2})|[.,](\d\d)0{2,}|[.,][-–])?$/,
  /^([1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,3}),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,3})$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3}){1,3})(?:[.,](\d{0,2}))?$/,
];

const MAX_AMOUNT_LENGTH = 40;

/** Parses a non-negative amount with either decimal mark; returns null for any other text. */
export function parseAmountCents(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_AMOUNT_LENGTH || !/\d/.test(trimmedText)) return null;
  const numberText = trimmedText
    .replace(LEADING_CURRENCY_MARK, '')
    .replace(TRAILING_CURRENCY_MARK, '');
  for (const format of AMOUNT_FORMATS) {
    const match = format.exec(numberText);
    if (!match) continue;
    const units = Number(match[1]!.replace(/\D/g, ''));
    const decimals = match[2] ?? match[3] ?? '';
    return units * 100 + Number(decimals.padEnd(2, '0'));
  }
  return null;
}

/** Parses an amount from 0 to `MAX_PRICE_CENTS`; returns null for any other text. */
export function parsePriceCents(text: string): number | null {
  const amountCents = parseAmountCents(text);
  return amountCents !== null && amountCents <= MAX_PRICE_CENTS ? amountCents : null;
}

/** Returns the symbol of `currency`, or its code when it has no widely known symbol. */
export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** `450` becomes `4.50`: the form used in form fields and CSV files. */
export function formatDecimalAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}

function formatUnits(units: number, decimalCount: number, currency: string): string {
  const digits = Math.abs(units).toFixed(decimalCount);
  const sign = units < 0 && Number(digits) > 0 ? '−' : '';
  const symbol = CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
  return `${sign}${symbol}${digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
}

/** `208450` becomes `$2,084.50`. A fractional `amountCents` is rounded to the cent. */
export function formatMoney(amountCents: number, currency: string): string {
  return formatUnits(Math.round(amountCents) / 100, 2, currency);
}

/** `197856` becomes `$1,979`. */
export function formatWholeMoney(amountCents: number, currency: string): string {
  return formatUnits(Math.round(amountCents / 100), 0, currency);
}

/** `46850` becomes `+$468.50`; zero has no sign. */
export function formatSignedMoney(amountCents: number, currency: string): string {
  return `${Math.round(amountCents) > 0 ? '+' : ''}${formatMoney(amountCents, currency)}`;
}
