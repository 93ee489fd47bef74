import { Platform } from 'react-native';

import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import { browserFilePickerService } from './stand-ins/browser-file-picker';
import { browserPhotoService } from './stand-ins/browser-photos';
import { browserSharingService } from './stand-ins/browser-sharing';
import { connectFaultyDatabase } from './stand-ins/faulty-database';
import { samplePolishService } from './stand-ins/sample-polish';
import { sampleTextRecognitionService } from './stand-ins/sample-text-recognition';

const browserServices: Partial<Services> = {
  connectDatabase: connectFaultyDatabase,
  filePicker: browserFilePickerService,
  sharing: browserSharingService,
  photos: browserPhotoService,
};

export const devServices: Services = {
  ...deviceServices,
  // Expo Go and the browser lack the two local modules.
  textRecognition: sampleTextRecognitionService,
  polish: samplePolishService,
  ...(Platform.OS === 'web' ? browserServices : {}),
};
