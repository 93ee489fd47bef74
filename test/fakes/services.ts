import { createPreferenceService } from '@/services/preference.service';
import { fakeDatabaseDependencies } from './database';
import { createFakePhotoService } from './photos';
import { createFakePolishService } from './polish';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeServices(connection) {
  return {
    ...fakeDatabaseDependencies,
    connectDatabase: async () => connection,
    haptics: { playConfirmation: jest.fn() },
    preferences: createPreferenceService(createMemoryStorage()),
    filePicker: { pickFile: jest.fn(async () => null) },
    sharing: {
      shareCsv: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    photos: createFakePhotoService(),
    textRecognition: { recognizePrices: jest.fn(async () => []) },
    polish: createFakePolishService(),
  };
}
