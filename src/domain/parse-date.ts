import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { toIsoDate, type IsoDate } from './date';

/** date-fns reads a two-digit year as the nearest one to this date: 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);

/** date-fns alone would accept an incomplete year such as `202`, so each format has a pattern. */
const DATE_FORMATS = [
  { pattern: /^20\d\d \d{1,2} \d{1,2}$/, format: 'yyyy M d' },
  { pattern: /^\d{1,2} \d{1,2} 20\d\d$/, format: 'd M yyyy' },
  { pattern: /^\d{1,2} \d{1,2} \d\d$/, format: 'd M yy' },
  { pattern: /^\d{1,2}(st|nd|rd|th)? [a-z]{3,9} 20\d\d$/, format: 'do MMMM yyyy' },
  { pattern: /^\d{1,2}(st|nd|rd|th)? [a-z]{3,9} \d\d$/, format: 'do MMMM yy' },
];

/**
 * Parses `1/11/2026`, `1.11.26`, `1 Nov 2026` or `2026-11-01` as 1 November 2026. Returns null for
 * any other text, an impossible date and a year outside 2000 to 2099.
 */
export function parseDayFirstDate(text: string): IsoDate | null {
  const normalizedText = text
    .toLowerCase()
    .replace(/[\s/.,-]+/g, ' ')
    .replace(' sept ', ' sep ')
    .trim();
  const dateFormat = DATE_FORMATS.find(({ pattern }) => pattern.test(normalizedText));
  if (!dateFormat) return null;
  const date = parse(normalizedText, dateFormat.format, REFERENCE_DATE);
  return isValid(date) ? toIsoDate(date) : null;
}
