import type { SqlConnection } from '@/database/database';
import type { FilePickerService } from './file-picker.service';
import type { PhotoService } from './photo.service';
import type { PolishService } from './polish.service';
import type { PreferenceService } from './preference.service';
import type { SharingService } from './sharing.service';
import type { TextRecognitionService } from './text-recognition.service';

/** Everything that the app needs from the device. Each entry point passes its own to `App`. */
export interface Services {
  connectDatabase(): Promise<SqlConnection>;
  generateId(): string;
  clock: { getCurrentTime(): Date };
  haptics: { playConfirmation(): void };
  preferences: PreferenceService;
  filePicker: FilePickerService;
  sharing: SharingService;
  photos: PhotoService;
  textRecognition: TextRecognitionService;
  polish: PolishService;
}
