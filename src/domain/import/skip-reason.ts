import { formatNumber } from '../count';
import { MAX_PRICE_CENTS } from '../money';

const MAX_QUOTED_LENGTH = 30;

function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Why a row is not imported, in the user's words. */
export const SKIP_REASONS = {
  noName: 'The name is blank.',
  noPrice: 'No price.',
  variablePrice: 'The price is variable, so it is typed in at the till.',
  extraWithoutName: 'The extra has a price but no name.',
  extraWithoutPrice: 'The extra has no price.',
  extraWithoutItem: 'This extra has no item above it.',
  extraOfSkippedItem: 'This extra belongs to an item that was not imported.',
  tooManyCells: 'More cells than there are headings. A comma may have split a price or a name.',
  unclosedQuote: 'A quotation mark is never closed, so this row and all below it were not read.',
  total: 'A total, not an item.',
  aboveHeader: 'Above the row of headings.',
};

export function describeInvalidPrice(text: string): string {
  if (/^(?:variable|varies|open)\b/i.test(text)) return SKIP_REASONS.variablePrice;
  const hasSeveralPrices = /\d\s*[/|]\s*\D{0,3}\d/.test(text);
  return `${quoteValue(text)} ${hasSeveralPrices ? 'is more than one price' : 'is not a price'}.`;
}

export function describeExcessivePrice(text: string): string {
  return `${quoteValue(text)} is over the highest price, ${formatNumber(MAX_PRICE_CENTS / 100)}.`;
}

export function describeAmbiguousPrice(text: string): string {
  return `${quoteValue(text)} can be read two ways. Write it with two decimals.`;
}

export function describeInvalidVolume(text: string): string {
  return `${quoteValue(text)} is not a number sold a week.`;
}
