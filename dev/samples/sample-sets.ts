import type { Transaction } from '@/database/database';
import { EXTREME_VENUE } from './extreme-venue';
import { generateMenuItems } from './generated-menu';
import { insertSamplePlan } from './sample-plan';
import { insertSampleVenue } from './sample-venue';
import { CAFE_DETAILS, SAMPLE_CAFE, SAMPLE_KITCHEN, SAMPLE_WINE_BAR } from './venues';

const LARGE_SET_VENUE_COUNT = 50;
const LARGE_SET_PLAN_COUNT = 100;

/** The first venue has a 300-line menu with all the plans, and a 10,000-line menu. */
async function insertLargeSet(transaction: Transaction) {
  const createVenue = (venueNumber: number) => ({
    ...SAMPLE_CAFE,
    details: { ...CAFE_DETAILS, name: `Venue ${venueNumber}` },
  });
  const menus = [
    { name: 'Menu of 300', items: generateMenuItems(300) },
    { name: 'Menu of 10,000', items: generateMenuItems(10_000) },
  ];
  const { menuIds } = await insertSampleVenue(transaction, { ...createVenue(1), menus });
  for (let planIndex = 0; planIndex < LARGE_SET_PLAN_COUNT; planIndex++) {
    await insertSamplePlan(transaction, menuIds[0]!);
  }
  for (let venueNumber = 2; venueNumber <= LARGE_SET_VENUE_COUNT; venueNumber++) {
    await insertSampleVenue(transaction, createVenue(venueNumber));
  }
}

export async function insertSampleSet(transaction: Transaction, name: string | null) {
  if (name === 'large') return insertLargeSet(transaction);
  const samples =
    name === 'extreme' ? [EXTREME_VENUE] : [SAMPLE_CAFE, SAMPLE_WINE_BAR, SAMPLE_KITCHEN];
  for (const sample of samples) await insertSampleVenue(transaction, sample);
}
