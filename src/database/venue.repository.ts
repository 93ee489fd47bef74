import type { IsoTimestamp } from '@/domain/date';
import type { PaymentMix } from '@/domain/payment-mix';
import type { RoutingSettings, Venue, VenueDetails } from '@/domain/venue';
import type { Transaction } from './database';
import { loadPaymentMixes } from './payment-mix.repository';
import { queryRequiredRow, type StoredRow } from './rows';

export interface VenueSummary extends Venue {
  menuCount: number;
  /** When a plan's prices were last copied to one of the venue's menus. */
  repricedAt: IsoTimestamp | null;
}

export interface VenueContentCounts {
  menuCount: number;
  planCount: number;
  photoCount: number;
  statementCount: number;
  briefCount: number;
}

type VenueRow = StoredRow<Omit<Venue, 'paymentMix'>>;

const VENUE_COLUMNS = `
  id, name, mode, currency, gst_inclusive AS gstInclusive,
  monthly_card_turnover_cents AS monthlyCardTurnoverCents,
  acquirer_margin_pct AS acquirerMarginPct, dual_network_share_pct AS dualNetworkSharePct,
  is_routing_enabled AS isRoutingEnabled, has_opted_into_caps AS hasOptedIntoCaps`;

function mapVenueRow(row: VenueRow, mixesByVenueId: Map<string, PaymentMix>): Venue {
  return {
    ...row,
    gstInclusive: row.gstInclusive === 1,
    isRoutingEnabled: row.isRoutingEnabled === 1,
    hasOptedIntoCaps: row.hasOptedIntoCaps === 1,
    paymentMix: mixesByVenueId.get(row.id) ?? null,
  };
}

export async function listVenueSummaries(transaction: Transaction): Promise<VenueSummary[]> {
  const rows = await transaction.query<VenueRow & Omit<VenueSummary, keyof Venue>>(
    `SELECT ${VENUE_COLUMNS},
       (SELECT count(*) FROM menus WHERE venue_id = venues.id) AS menuCount,
       (SELECT max(repriced_at) FROM menus WHERE venue_id = venues.id) AS repricedAt
     FROM venues ORDER BY created_at, rowid`,
  );
  const mixesByVenueId = await loadPaymentMixes(
    transaction,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, ...mapVenueRow(row, mixesByVenueId) }));
}

export async function getVenue(transaction: Transaction, venueId: string): Promise<Venue> {
  const row = await queryRequiredRow<VenueRow>(
    transaction,
    `SELECT ${VENUE_COLUMNS} FROM venues WHERE id = ?`,
    [venueId],
  );
  return mapVenueRow(row, await loadPaymentMixes(transaction, [venueId]));
}

function listDetailValues(details: VenueDetails) {
  const { name, mode, currency, gstInclusive, monthlyCardTurnoverCents } = details;
  return [name, mode, currency, Number(gstInclusive), monthlyCardTurnoverCents];
}

/** Returns the id of the new venue. */
export async function insertVenue(transaction: Transaction, details: VenueDetails) {
  const venueId = transaction.generateId();
  await transaction.execute(
    `INSERT INTO venues
       (name, mode, currency, gst_inclusive, monthly_card_turnover_cents, created_at, updated_at, id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listDetailValues(details), transaction.timestamp, transaction.timestamp, venueId],
  );
  return venueId;
}

export function updateVenue(transaction: Transaction, venueId: string, details: VenueDetails) {
  return transaction.execute(
    `UPDATE venues SET name = ?, mode = ?, currency = ?, gst_inclusive = ?,
       monthly_card_turnover_cents = ?, updated_at = ?
     WHERE id = ?`,
    [...listDetailValues(details), transaction.timestamp, venueId],
  );
}

export function updateRoutingSettings(
  transaction: Transaction,
  venueId: string,
  settings: RoutingSettings,
) {
  return transaction.execute(
    `UPDATE venues SET acquirer_margin_pct = ?, dual_network_share_pct = ?,
       is_routing_enabled = ?, has_opted_into_caps = ?, updated_at = ?
     WHERE id = ?`,
    [
      settings.acquirerMarginPct,
      settings.dualNetworkSharePct,
      Number(settings.isRoutingEnabled),
      Number(settings.hasOptedIntoCaps),
      transaction.timestamp,
      venueId,
    ],
  );
}

/** Counts the rows that `deleteVenue` would remove with the venue. */
export function countVenueContents(transaction: Transaction, venueId: string) {
  return queryRequiredRow<VenueContentCounts>(
    transaction,
    `SELECT
       (SELECT count(*) FROM menus WHERE venue_id = ?1) AS menuCount,
       (SELECT count(*) FROM plans JOIN menus ON menus.id = menu_id WHERE venue_id = ?1) AS planCount,
       (SELECT count(*) FROM menu_photos WHERE venue_id = ?1) AS photoCount,
       (SELECT count(*) FROM statements WHERE venue_id = ?1) AS statementCount,
       (SELECT count(*) FROM briefs WHERE venue_id = ?1) AS briefCount`,
    [venueId],
  );
}

export function deleteVenue(transaction: Transaction, venueId: string) {
  return transaction.execute('DELETE FROM venues WHERE id = ?', [venueId]);
}

export function deleteAllVenues(transaction: Transaction) {
  return transaction.execute('DELETE FROM venues');
}
