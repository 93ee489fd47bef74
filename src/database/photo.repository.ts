import type { PriceCandidate } from '@/domain/capture/price-candidate';
import {
  createMenuItems,
  type PendingReview,
  type PriceReview,
  type ReviewRow,
  type ReviewRowValues,
  type ReviewStatus,
} from '@/domain/capture/price-review';
import type { Transaction } from './database';
import { insertMenuItems } from './menu-item.repository';
import { insertRows, queryRequiredRow } from './rows';

const CANDIDATE_COLUMNS = [
  'id',
  'photo_id',
  'name',
  'price_cents',
  'confidence',
  'status',
  'sort_index',
];

/** Returns the name of every photo file that a row refers to. */
export async function listPhotoFileNames(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.query<{ fileName: string }>(
    'SELECT file_name AS fileName FROM menu_photos',
  );
  return rows.map((row) => row.fileName);
}

/** Stores a photo with a `PENDING` row for each candidate, and returns the photo's id. */
export async function insertPriceReview(
  transaction: Transaction,
  photo: { venueId: string; fileName: string; candidates: readonly PriceCandidate[] },
) {
  const photoId = transaction.generateId();
  await transaction.execute(
    'INSERT INTO menu_photos (id, venue_id, file_name, captured_at) VALUES (?, ?, ?, ?)',
    [photoId, photo.venueId, photo.fileName, transaction.timestamp],
  );
  const candidateRows = photo.candidates.map(({ name, priceCents, confidence }, sortIndex) => [
    transaction.generateId(),
    photoId,
    name,
    priceCents,
    confidence,
    'PENDING',
    sortIndex,
  ]);
  await insertRows(transaction, 'capture_candidates', CANDIDATE_COLUMNS, candidateRows);
  return photoId;
}

/** Rejects when the review has been finished or discarded. */
export async function getPriceReview(
  transaction: Transaction,
  photoId: string,
): Promise<PriceReview> {
  const { fileName } = await queryRequiredRow<{ fileName: string }>(
    transaction,
    'SELECT file_name AS fileName FROM menu_photos WHERE id = ? AND menu_id IS NULL',
    [photoId],
  );
  const rows = await transaction.query<ReviewRow>(
    `SELECT id, name, price_cents AS priceCents, confidence, status FROM capture_candidates
     WHERE photo_id = ? AND status <> 'REJECTED' ORDER BY sort_index`,
    [photoId],
  );
  return { photoId, fileName, rows };
}

/** Returns the venue's unfinished reviews, newest first. */
export function listPendingReviews(transaction: Transaction, venueId: string) {
  return transaction.query<PendingReview>(
    `SELECT menu_photos.id AS photoId, file_name AS fileName, captured_at AS capturedAt,
       count(*) FILTER (WHERE status <> 'REJECTED') AS rowCount,
       count(*) FILTER (WHERE status = 'CONFIRMED') AS confirmedCount
     FROM menu_photos LEFT JOIN capture_candidates ON photo_id = menu_photos.id
     WHERE venue_id = ? AND menu_id IS NULL
     GROUP BY menu_photos.id ORDER BY menu_photos.rowid DESC`,
    [venueId],
  );
}

/** Appends a `PENDING` row that the user typed. */
export function insertReviewRow(
  transaction: Transaction,
  photoId: string,
  { name, priceCents }: ReviewRowValues,
) {
  return transaction.execute(
    `INSERT INTO capture_candidates (id, photo_id, name, price_cents, status, sort_index)
     SELECT ?1, ?2, ?3, ?4, 'PENDING', coalesce(max(sort_index) + 1, 0)
     FROM capture_candidates WHERE photo_id = ?2`,
    [transaction.generateId(), photoId, name, priceCents],
  );
}

/** Clears the row's confidence, which described the text that these values replace. */
export function updateReviewRow(
  transaction: Transaction,
  rowId: string,
  { name, priceCents }: ReviewRowValues,
) {
  return transaction.execute(
    `UPDATE capture_candidates SET name = ?1, price_cents = ?2, confidence = NULL
     WHERE id = ?3 AND (name <> ?1 OR price_cents IS NOT ?2)`,
    [name, priceCents, rowId],
  );
}

export function updateReviewStatus(transaction: Transaction, rowId: string, status: ReviewStatus) {
  return transaction.execute('UPDATE capture_candidates SET status = ? WHERE id = ?', [
    status,
    rowId,
  ]);
}

/** Appends the confirmed rows to the menu, which then owns the photo. Returns the item count. */
export async function finishPriceReview(
  transaction: Transaction,
  photoId: string,
  { menuId, category }: { menuId: string; category: string },
) {
  const { rows } = await getPriceReview(transaction, photoId);
  const items = createMenuItems(rows, category);
  await insertMenuItems(transaction, menuId, items);
  await transaction.execute('UPDATE menu_photos SET menu_id = ? WHERE id = ?', [menuId, photoId]);
  return items.length;
}

export function deletePriceReview(transaction: Transaction, photoId: string) {
  return transaction.execute('DELETE FROM menu_photos WHERE id = ?', [photoId]);
}
