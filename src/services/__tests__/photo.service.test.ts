import * as ImagePicker from 'expo-image-picker';

import { expoPhotoService } from '../photo.service';

const mockFileUris = new Set();

jest.mock('react-native', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.extension = this.name.slice(this.name.lastIndexOf('.'));
      this.exists = true;
    }
    create() {}
    list() {
      const childUris = [...mockFileUris].filter((uri) => uri.startsWith(this.uri));
      return childUris.map((uri) => new Entry(uri));
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const CACHED_URI = 'file:///cache/ImagePicker/menu.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: CACHED_URI }] };

beforeEach(() => {
  jest.resetAllMocks();
  mockFileUris.clear();
  mockFileUris.add(CACHED_URI);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('moves a picked photo from the cache to the photo directory, with its extension', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  const result = await expoPhotoService.pickPhoto('camera');

  expect(result).toEqual({ status: 'picked', fileName: 'uuid.heic' });
  expect([...mockFileUris]).toEqual(['file:///documents/photos/uuid.heic']);
});

test('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoService.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('treats a permission that the picker itself was refused as denied', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await expoPhotoService.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a cancelled picker', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoService.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test.each([
  [PICKED_RESULT, 'uuid.heic'],
  [{ code: 'ERR_FAILED', message: 'Failed' }, null],
  [null, null],
])('recovers the pending result %j as %s', async (pendingResult, expectedFileName) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await expoPhotoService.recoverPendingPhoto()).toBe(expectedFileName);
});

test('deletes the stored photos that are not listed', async () => {
  mockFileUris.add('file:///documents/photos/kept.jpg').add('file:///documents/photos/orphan.jpg');

  await expoPhotoService.deleteFilesExcept(['kept.jpg']);

  expect([...mockFileUris]).toEqual([CACHED_URI, 'file:///documents/photos/kept.jpg']);
});
