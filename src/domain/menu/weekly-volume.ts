import { sumBy } from '../collection';
import { parseCount } from '../count';
import { MAX_WEEKLY_VOLUME } from './menu';
import type { PriceLine } from './price-line';

/** Parses a whole number up to `MAX_WEEKLY_VOLUME`. Blank text is 0; any other text is null. */
export function parseWeeklyVolume(text: string): number | null {
  if (text.trim() === '') return 0;
  const volume = parseCount(text);
  return volume !== null && volume <= MAX_WEEKLY_VOLUME ? volume : null;
}

/** Returns the text of a volume field, which is blank for 0. */
export function toVolumeText(volume: number): string {
  return volume === 0 ? '' : String(volume);
}

/** Splits `total` evenly into `partCount` whole numbers, with the remainder going to the first. */
export function splitVolume(total: number, partCount: number): number[] {
  const quotient = Math.floor(total / partCount);
  const remainder = total % partCount;
  return Array.from({ length: partCount }, (_, index) => quotient + (index < remainder ? 1 : 0));
}

export interface VolumeTotals {
  lineCount: number;
  /** The number of lines with a volume above 0. */
  filledCount: number;
  weeklyRevenueCents: number;
}

export function calculateVolumeTotals(lines: readonly PriceLine[]): VolumeTotals {
  return {
    lineCount: lines.length,
    filledCount: lines.filter((line) => line.weeklyVolume > 0).length,
    weeklyRevenueCents: sumBy(lines, (line) => line.priceCents * line.weeklyVolume),
  };
}
