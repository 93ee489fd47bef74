import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `2027-01-08`. Two of them compare correctly as strings. */
export type IsoDate = string;

/** An instant, `2027-01-08T09:30:00.000Z`. */
export type IsoTimestamp = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return format(date, 'yyyy-MM-dd');
}

/** `8 Jan 2027` */
export function formatDate(value: IsoDate | IsoTimestamp): string {
  return format(parseISO(value), 'd MMM yyyy');
}

/** `8 Jan` in the year of `today`, otherwise `8 Jan 2026`. */
export function formatShortDate(value: IsoDate | IsoTimestamp, today: IsoDate): string {
  const date = parseISO(value);
  const isCurrentYear = date.getFullYear() === parseISO(today).getFullYear();
  return isCurrentYear ? format(date, 'd MMM') : formatDate(value);
}
