import type { ImportField } from '@/domain/import/header-synonyms';

export const FIELD_LABELS: Record<ImportField, { label: string; hint: string }> = {
  name: { label: 'Name', hint: 'What each item is called' },
  price: { label: 'Price', hint: 'What the customer pays' },
  category: { label: 'Category', hint: 'Such as Coffee or Breakfast' },
  variant: { label: 'Size', hint: 'When each size has its own row' },
  sizePrices: { label: 'Size prices', hint: 'When each size has its own price column' },
  extra: { label: 'Extra', hint: 'Such as oat milk or bacon' },
  extraPrice: { label: 'Extra price', hint: 'What the extra adds' },
  isExtra: { label: 'Is an extra', hint: 'Says yes on the rows that are extras' },
  description: { label: 'Description', hint: 'Shown on the printed menu' },
  sku: { label: 'SKU', hint: 'Your till’s code for the item' },
  weeklyVolume: { label: 'Sold a week', hint: 'How many you sell in a typical week' },
};

const MAX_SAMPLE_LENGTH = 28;

/** Joins values from the file into one short line. */
export function formatSamples(samples: readonly string[]): string {
  return samples
    .map((sample) => sample.replace(/\s+/g, ' '))
    .map((text) =>
      text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH).trim()}…` : text,
    )
    .join(' · ');
}
