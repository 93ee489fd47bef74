import type { PriceCandidate } from '@/domain/capture/price-candidate';

export interface TextRecognitionService {
  /** Rejects when recognition is unavailable or fails. */
  recognizePrices(uri: string): Promise<PriceCandidate[]>;
}

export const nativeTextRecognitionService: TextRecognitionService = {
  recognizePrices: () => Promise.reject(new Error('The TextRecognition module is not linked')),
};
