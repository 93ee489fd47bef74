import type { Database } from '@/database/database';
import { openDatabase } from '@/database/open-database';
import { deleteOrphanedPhotos } from './delete-orphaned-photos';
import type { Services } from './services';

export type StartedServices = Services & { database: Database };

/** Opens the database and deletes the photo files that an interrupted run left behind. */
export async function startServices(services: Services): Promise<StartedServices> {
  const database = await openDatabase(await services.connectDatabase(), services);
  await deleteOrphanedPhotos(database, services.photos);
  return { ...services, database };
}
