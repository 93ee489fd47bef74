import type { Transaction } from '@/database/database';
import { EXTREME_VENUE } from './extreme-venue';
import { generateMenuItems } from './generated-menu';
import { insertSampleVenue, type SampleVenue } from './sample-venue';
import { CAFE_DETAILS, SAMPLE_CAFE, SAMPLE_KITCHEN, SAMPLE_WINE_BAR } from './venues';

const LARGE_SET_VENUE_COUNT = 50;

function createLargeSet(): SampleVenue[] {
  const menus = [
    { name: 'Menu of 300', items: generateMenuItems(300) },
    { name: 'Menu of 10,000', items: generateMenuItems(10_000) },
  ];
  return Array.from({ length: LARGE_SET_VENUE_COUNT }, (_, index) => ({
    ...SAMPLE_CAFE,
    details: { ...CAFE_DETAILS, name: `Venue ${index + 1}` },
    ...(index === 0 ? { menus } : {}),
  }));
}

function createSampleSet(name: string | null): SampleVenue[] {
  if (name === 'extreme') return [EXTREME_VENUE];
  if (name === 'large') return createLargeSet();
  return [SAMPLE_CAFE, SAMPLE_WINE_BAR, SAMPLE_KITCHEN];
}

export async function insertSampleSet(transaction: Transaction, name: string | null) {
  for (const sample of createSampleSet(name)) await insertSampleVenue(transaction, sample);
}
