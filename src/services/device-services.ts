import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { expoFilePickerService } from './file-picker.service';
import { expoPhotoService } from './photo.service';
import { nativePolishService } from './polish.service';
import { createPreferenceService } from './preference.service';
import type { Services } from './services';
import { expoSharingService } from './sharing.service';
import { connectExpoSqlite } from './sqlite.service';
import { nativeTextRecognitionService } from './text-recognition.service';

export const deviceServices: Services = {
  connectDatabase: connectExpoSqlite,
  generateId: randomUUID,
  clock: { getCurrentTime: () => new Date() },
  haptics: {
    // Rejects on a device without a vibration motor, which needs no handling.
    playConfirmation: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  },
  preferences: createPreferenceService(AsyncStorage),
  filePicker: expoFilePickerService,
  sharing: expoSharingService,
  photos: expoPhotoService,
  textRecognition: nativeTextRecognitionService,
  polish: nativePolishService,
};
