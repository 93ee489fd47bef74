import { MAX_PRICE_CENTS, parseAmountCents } from '../money';
import { roundToDecimals } from '../percent';
import { getCellText, type Cell } from './cell';

/** Parses a cell as an amount of any size; an extra's price may be written `+0.80`. */
export function parseAmountCell(cell: Cell): number | null {
  if (typeof cell !== 'number') return parseAmountCents(getCellText(cell).replace(/^\+/, ''));
  return cell >= 0 ? Math.round(roundToDecimals(cell, 2) * 100) : null;
}

export function isPriceCell(cell: Cell): boolean {
  const amountCents = parseAmountCell(cell);
  return amountCents !== null && amountCents <= MAX_PRICE_CENTS;
}

/** `4,500` is 4500 where the decimal mark is a point, and 4.50 where it is a comma. */
export function hasAmbiguousComma(cell: Cell): boolean {
  return typeof cell === 'string' && /^(?:€\s?)?\d,\d{3}(?:\s?€)?$/.test(cell);
}

export function hasDecimalPoint(cell: Cell): boolean {
  return typeof cell === 'string' && /\.\d{1,2}$/.test(cell);
}
