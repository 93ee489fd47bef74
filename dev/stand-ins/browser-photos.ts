import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService } from '@/services/photo.service';
import { getPreviewSetting } from '../preview-settings';

const KEY_PREFIX = 'preview.photo.';
const MAX_EDGE_PIXELS = 1400;
const JPEG_QUALITY = 0.8;

/** Scales the image down, because `localStorage` holds only a few megabytes. */
async function createDataUrl(imageFile: Blob): Promise<string> {
  const bitmap = await createImageBitmap(imageFile);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** Both sources open the file chooser. The fault `photo-denied` refuses the permission. */
export const browserPhotoService: PhotoService = {
  async pickPhoto() {
    if (getPreviewSetting('fault') === 'photo-denied') return { status: 'denied' };
    const imageFile = (await launchImageLibraryAsync()).assets?.[0]?.file;
    if (!imageFile) return { status: 'cancelled' };
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(KEY_PREFIX + fileName, await createDataUrl(imageFile));
    return { status: 'picked', fileName };
  },

  recoverPendingPhoto: async () => null,

  getPhotoUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName) ?? fileName,

  async deleteFilesExcept(fileNames) {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .filter((key) => !fileNames.includes(key.slice(KEY_PREFIX.length)))
      .forEach((key) => localStorage.removeItem(key));
  },

  openPermissionSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
