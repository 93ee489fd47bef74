import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { formatDate, toIsoDate, type IsoDate } from '../date';
import type { StatementDraft } from './statement';

/** Both dates are included. */
export type Period = Pick<StatementDraft, 'periodStart' | 'periodEnd'>;

export const MONTHS_PER_YEAR = 12;
const DAYS_PER_YEAR = 365;

function coversWholeMonths(start: Date, end: Date): boolean {
  return isFirstDayOfMonth(start) && isLastDayOfMonth(end);
}

/** Counts calendar months when `period` covers whole months, otherwise days × 12 ÷ 365. */
export function calculatePeriodMonths(period: Period): number {
  const start = parseISO(period.periodStart);
  const end = parseISO(period.periodEnd);
  if (coversWholeMonths(start, end)) return differenceInCalendarMonths(end, start) + 1;
  return ((differenceInCalendarDays(end, start) + 1) * MONTHS_PER_YEAR) / DAYS_PER_YEAR;
}

/** `Nov 2026`, `Oct – Dec 2026`, `3 – 16 Nov 2026` or `15 Dec 2026 – 14 Jan 2027`. */
export function formatPeriod({ periodStart, periodEnd }: Period): string {
  if (periodStart === periodEnd) return formatDate(periodEnd);
  const start = parseISO(periodStart);
  const end = parseISO(periodEnd);
  const startYear = isSameYear(start, end) ? '' : format(start, ' yyyy');
  if (coversWholeMonths(start, end)) {
    const endLabel = format(end, 'MMM yyyy');
    return isSameMonth(start, end) ? endLabel : `${format(start, 'MMM')}${startYear} – ${endLabel}`;
  }
  const startLabel = format(start, isSameMonth(start, end) ? 'd' : 'd MMM');
  return `${startLabel}${startYear} – ${formatDate(periodEnd)}`;
}

/** `Nov 2026` when `period` covers whole months, otherwise `16 Nov 2026`: a label for an axis. */
export function formatPeriodEnd({ periodStart, periodEnd }: Period): string {
  const end = parseISO(periodEnd);
  const isWholeMonths = coversWholeMonths(parseISO(periodStart), end);
  return isWholeMonths ? format(end, 'MMM yyyy') : formatDate(periodEnd);
}

/** Returns the calendar month before the one that holds `today`. */
export function getPreviousMonthPeriod(today: IsoDate): Period {
  const date = subMonths(parseISO(today), 1);
  return { periodStart: toIsoDate(startOfMonth(date)), periodEnd: toIsoDate(endOfMonth(date)) };
}
