import type { IsoDate } from '../date';

/** Three parts of this size, a date and an extension fit the file systems' limit of 255 bytes. */
const MAX_PART_BYTES = 72;

/** Everything but letters, combining marks and digits: path, URI and control characters included. */
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function sanitizePart(part: string): string {
  const words = part.normalize('NFC').replace(/['’]/g, '').split(SEPARATORS);
  const characters = [...words.filter(Boolean).join('-')].slice(0, MAX_PART_BYTES);
  while (countUtf8Bytes(characters.join('')) > MAX_PART_BYTES) characters.pop();
  return characters.join('').replace(/-$/, '');
}

/**
 * Builds a file name from up to three `parts` of any text, such as
 * `Wattle-Street-Café_Lunch_till-prices_2027-01-08.csv`.
 */
export function buildFileName(
  parts: readonly string[],
  date: IsoDate,
  extension: 'csv' | 'pdf',
): string {
  return `${[...parts.map(sanitizePart).filter(Boolean), date].join('_')}.${extension}`;
}
