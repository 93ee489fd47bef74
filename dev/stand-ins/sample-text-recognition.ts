import type { TextRecognitionService } from '@/services/text-recognition.service';
import { getPreviewSetting } from '../preview-settings';
import { SAMPLE_CANDIDATES } from '../samples/photo-candidates';

const RECOGNITION_DELAY_MS = 600;

/**
 * Returns the same candidates for every photo, unless the fault is `recognition-stall`,
 * `recognition-error` or `recognition-empty`.
 */
export const sampleTextRecognitionService: TextRecognitionService = {
  async recognizePrices() {
    do {
      await new Promise((resolve) => setTimeout(resolve, RECOGNITION_DELAY_MS));
    } while (getPreviewSetting('fault') === 'recognition-stall');
    const fault = getPreviewSetting('fault');
    if (fault === 'recognition-error') throw new Error(`Injected fault: ${fault}`);
    return fault === 'recognition-empty' ? [] : SAMPLE_CANDIDATES;
  },
};
