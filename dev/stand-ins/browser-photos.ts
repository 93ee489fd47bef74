import type { PhotoService } from '@/services/photo.service';

export const browserPhotoService: PhotoService = { deleteFilesExcept: async () => undefined };
