import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { insertAppliedSamplePlan } from '@dev/samples/sample-plan';
import { insertSampleVenue } from '@dev/samples/sample-venue';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { saveBrief } from '@/database/brief.repository';
import { saveCapRates } from '@/database/cap.repository';
import { finishPriceReview, insertPriceReview } from '@/database/photo.repository';
import { DEFAULT_CAP_RATES } from '@/domain/routing/cap';

/** Stores the sample café with at least one row in every table. Its menu owns `fileName`. */
export async function fillEveryTable(transaction, fileName) {
  const { venueId, menuIds } = await insertSampleVenue(transaction, SAMPLE_CAFE);
  const [menuId] = menuIds;
  await insertAppliedSamplePlan(transaction, menuId);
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
