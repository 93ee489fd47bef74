import type { TextRecognitionService } from '@/services/text-recognition.service';

export const sampleTextRecognitionService: TextRecognitionService = {
  recognizePrices: async () => [],
};
