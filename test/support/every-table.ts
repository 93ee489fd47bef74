import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { insertSampleVenue } from '@dev/samples/sample-venue';
import { CAFE_PAYMENT_MIX, SAMPLE_CAFE } from '@dev/samples/venues';

import { saveBrief } from '@/database/brief.repository';
import { saveCapRates } from '@/database/cap.repository';
import { listMenuItems } from '@/database/menu-item.repository';
import { finishPriceReview, insertPriceReview } from '@/database/photo.repository';
import { insertPlan } from '@/database/plan.repository';
import { listPriceLines } from '@/domain/menu/price-line';
import { DEFAULT_CAP_RATES } from '@/domain/routing/cap';

/** Stores a plan that holds every price of the menu. */
export async function insertSamplePlan(transaction, menuId) {
  const lines = listPriceLines(await listMenuItems(transaction, menuId));
  return insertPlan(transaction, {
    menuId,
    inputs: {
      rails: CAFE_PAYMENT_MIX.rails,
      averageTransactionCents: CAFE_PAYMENT_MIX.averageTransactionCents,
      scenario: 'NO_SURCHARGE',
      coversAllCardCosts: false,
      includeCaps: false,
      caps: [],
      acquirerMarginPct: null,
      roundingRule: 'NONE',
      isBalanced: false,
    },
    lines: lines.map((line) => ({ ...line, newPriceCents: line.priceCents, isOverridden: true })),
    upliftPct: 1.1542,
    weeklyTargetCents: 46_192,
    weeklyRevenueChangeCents: 0,
    raisedCount: 0,
  });
}

/** Stores the sample café with at least one row in every table. Its menu owns `fileName`. */
export async function fillEveryTable(transaction, fileName) {
  const { venueId, menuIds } = await insertSampleVenue(transaction, SAMPLE_CAFE);
  const [menuId] = menuIds;
  await insertSamplePlan(transaction, menuId);
  const candidates = SAMPLE_CANDIDATES;
  const photoId = await insertPriceReview(transaction, { venueId, fileName, candidates });
  await finishPriceReview(transaction, photoId, { menuId, category: '' });
  await saveCapRates(transaction, DEFAULT_CAP_RATES);
  await saveBrief(transaction, venueId, {
    generatedText: 'Please review our fees.',
    draftText: 'Please review our rate.',
    polishedText: null,
    sections: ['EFFECTIVE_RATE'],
  });
  return { venueId, menuId };
}
