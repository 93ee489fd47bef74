import { parsePriceCandidates } from '@/domain/capture/parser/parse-price-candidates';
import type { PriceCandidate } from '@/domain/capture/price-candidate';
import { textRecognitionModule } from '../../modules/text-recognition';

export interface TextRecognitionService {
  /** Rejects when recognition is unavailable or fails. */
  recognizePrices(uri: string): Promise<PriceCandidate[]>;
}

export const nativeTextRecognitionService: TextRecognitionService = {
  async recognizePrices(uri) {
    if (!textRecognitionModule) throw new Error('The TextRecognition module is not linked');
    return parsePriceCandidates(await textRecognitionModule.recognizeLines(uri));
  },
};
