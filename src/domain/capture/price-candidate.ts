/** A name and price read from a photo. `confidence` runs from 0 to 1. */
export interface PriceCandidate {
  name: string;
  priceCents: number | null;
  confidence: number;
}
