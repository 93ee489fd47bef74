import type { Database } from '@/database/database';
import { listPhotoFileNames } from '@/database/photo.repository';
import type { PhotoService } from './photo.service';

/** Deletes the photo files that no row refers to. Never rejects: the next start-up retries. */
export async function deleteOrphanedPhotos(database: Database, photos: PhotoService) {
  try {
    await photos.deleteFilesExcept(await database.runTransaction(listPhotoFileNames));
  } catch (error) {
    console.warn('deleteOrphanedPhotos failed', error);
  }
}
