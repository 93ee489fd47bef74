import type { IsoTimestamp } from '../date';
import type { MenuItemDraft } from '../menu/menu';
import { normalizeSearchText } from '../text';
import type { PriceCandidate } from './price-candidate';

const MIN_RELIABLE_CONFIDENCE_PCT = 80;

/** A deleted row is `REJECTED` and stays stored, so that the deletion can be undone. */
export type ReviewStatus = 'PENDING' | 'CONFIRMED' | 'REJECTED';

export interface ReviewRowValues {
  name: string;
  priceCents: number;
}

/** A stored `PriceCandidate` and the user's decision on it. */
export interface ReviewRow {
  id: string;
  name: string;
  priceCents: number | null;
  /** Null when the user typed or corrected the row. */
  confidence: number | null;
  status: ReviewStatus;
}

export interface PriceReview {
  photoId: string;
  fileName: string;
  /** In reading order, without the rejected rows. */
  rows: ReviewRow[];
}

export interface PendingReview {
  photoId: string;
  fileName: string;
  capturedAt: IsoTimestamp;
  rowCount: number;
  confirmedCount: number;
}

export function hasAnyPrice(candidates: readonly PriceCandidate[]): boolean {
  return candidates.some((candidate) => candidate.priceCents !== null);
}

export function canConfirmRow(row: ReviewRow): row is ReviewRow & ReviewRowValues {
  return row.priceCents !== null && row.name.trim() !== '';
}

export function listConfirmedRows(rows: readonly ReviewRow[]): ReviewRowValues[] {
  return rows.filter(canConfirmRow).filter((row) => row.status === 'CONFIRMED');
}

/** Judges the rounded percentage, so that two rows showing the same figure are rated alike. */
export function rateConfidence(confidence: number) {
  const confidencePct = Math.round(confidence * 100);
  return { confidencePct, isReliable: confidencePct >= MIN_RELIABLE_CONFIDENCE_PCT };
}

/** Returns one item in `category` for each confirmed row. */
export function createMenuItems(rows: readonly ReviewRow[], category: string): MenuItemDraft[] {
  return listConfirmedRows(rows).map(({ name, priceCents }) => ({
    category,
    name,
    description: null,
    sku: null,
    priceCents,
    weeklyVolume: 0,
    variants: [],
    extras: [],
  }));
}

/** Counts the `rows` whose name one of `items` has, ignoring letter case and accents. */
export function countDuplicateRows(
  rows: readonly { name: string }[],
  items: readonly { name: string }[],
): number {
  const itemNames = new Set(items.map((item) => normalizeSearchText(item.name)));
  return rows.filter((row) => itemNames.has(normalizeSearchText(row.name))).length;
}
