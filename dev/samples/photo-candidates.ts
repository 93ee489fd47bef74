import type { PriceCandidate } from '@/domain/capture/price-candidate';

/** Includes a misread price with a low confidence, and a name without a price. */
export const SAMPLE_CANDIDATES: PriceCandidate[] = [
  { name: 'Flat white', priceCents: 480, confidence: 0.98 },
  { name: 'Long black', priceCents: 500, confidence: 0.97 },
  { name: 'Sticky chai', priceCents: 650, confidence: 0.95 },
  { name: 'Iced latte', priceCents: 100, confidence: 0.52 },
  { name: 'Orange juice', priceCents: 850, confidence: 0.93 },
  { name: 'Soup of the day', priceCents: null, confidence: 0.4 },
  { name: 'Croissant', priceCents: 620, confidence: 0.96 },
  { name: 'Muffin', priceCents: 580, confidence: 0.94 },
];
