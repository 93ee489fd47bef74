import { restoreDefaultCapRates } from '@/database/cap.repository';

import { deleteAllVenues } from '@/database/venue.repository';
import type { StartedServices } from './start-services';

/**
 * Returns the app to a fresh install. Rejects, having removed nothing, when the rows cannot be
 * deleted. Each later step runs even if another fails, in which case `isComplete` is false.
 */
export async function deleteAllData({ database, photos, preferences, sharing }: StartedServices) {
  await database.runTransaction(async (transaction) => {
    await deleteAllVenues(transaction);
    await restoreDefaultCapRates(transaction);
  });
  const results = await Promise.allSettled([
    photos.deleteFilesExcept([]),
    sharing.deleteTemporaryFiles(),
    preferences.clear(),
  ]);
  return { isComplete: results.every((result) => result.status === 'fulfilled') };
}
