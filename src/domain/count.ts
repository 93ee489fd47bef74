import { formatList } from './text';

const countFormat = new Intl.NumberFormat('en-AU');

/** Parses a whole number such as `8530` or `8,530`; returns null for any other text. */
export function parseCount(text: string): number | null {
  const trimmedText = text.trim();
  const isCount = /^(\d{1,12}|[1-9]\d{0,2}([,.\s]\d{3}){1,3})$/.test(trimmedText);
  return isCount ? Number(trimmedText.replace(/\D/g, '')) : null;
}

/** `10000` becomes `10,000`. */
export function formatNumber(value: number): string {
  return countFormat.format(value);
}

/** `formatCount(2, 'menu')` is `2 menus`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `{ menu: 2, plan: 0, photo: 1 }` becomes `2 menus and 1 photo`; all zeros become ``. */
export function formatNonZeroCounts(countsByNoun: Record<string, number>): string {
  return formatList(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}
