import { PolishError, type PolishFailure } from '@/domain/brief/polish';
import type { PolishService } from '@/services/polish.service';
import { getPreviewSetting } from '../preview-settings';

const RESPONSE_DELAY_MS = 1500;
const STALLED_RESPONSE_DELAY_MS = 120_000;

const FAILURES_BY_FAULT = new Map<string | null, PolishFailure>([
  ['polish-offline', 'OFFLINE'],
  ['polish-quota', 'QUOTA'],
  ['polish-refused', 'REFUSED'],
]);

const PHRASE_REPLACEMENTS = [
  ['I am writing to ask for a review of', 'I would appreciate your help in reviewing'],
  ['At our turnover, that costs us about', 'For a business of our size, this adds up to about'],
  ['Could you please:', 'With that in mind, I would be grateful if you could:'],
  ['We would like to keep our business with you', 'We value working with you'],
] as const;

/** Replaces a few fixed phrases. The `fault` preview setting can stall it or make it fail. */
export const samplePolishService: PolishService = {
  isAvailable: async () => getPreviewSetting('fault') !== 'polish-unavailable',

  async polishBrief(text) {
    if (globalThis.navigator?.onLine === false) throw new PolishError('OFFLINE');
    const fault = getPreviewSetting('fault');
    const failure = FAILURES_BY_FAULT.get(fault);
    if (failure) throw new PolishError(failure);

    const delayMs = fault === 'polish-stall' ? STALLED_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (fault === 'polish-figure') return `${text}\n\nPlease reply within 14 days.`;
    return PHRASE_REPLACEMENTS.reduce(
      (polishedText, [phrase, replacement]) => polishedText.replace(phrase, replacement),
      text,
    );
  },
};
