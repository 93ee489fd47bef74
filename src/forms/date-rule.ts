import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '@/domain/date';
import { parseDayFirstDate } from '@/domain/parse-date';
import { createParsedRule } from './rules';

/** Accepts blank text: add `.required(message)` where a date is needed. */
export const dateRule = createParsedRule(
  parseDayFirstDate,
  'Enter a real date, day first, such as 1/11/2026.',
);

/** `2026-11-01` becomes `1/11/2026`: a date as a form field shows it. */
export function formatDateInput(date: IsoDate): string {
  return format(parseISO(date), 'd/M/yyyy');
}
