import { groupBy } from '@/domain/collection';
import { RAIL_KINDS, type PaymentMix, type PaymentRail } from '@/domain/payment-mix';
import type { Transaction } from './database';
import { insertRows, type StoredRow } from './rows';

type MixRow = StoredRow<Omit<PaymentMix, 'rails'>> & { venueId: string };
type RailRow = StoredRow<PaymentRail> & { venueId: string };

function mapRailRow(row: RailRow): PaymentRail {
  const { kind, sharePct, ratePct, fixedFeeCents } = row;
  return { kind, sharePct, ratePct, fixedFeeCents, surchargeable: row.surchargeable === 1 };
}

/** Returns the mix of each of `venueIds` that has one, keyed by venue id. */
export async function loadPaymentMixes(
  transaction: Transaction,
  venueIds: readonly string[],
): Promise<Map<string, PaymentMix>> {
  const parameters = [JSON.stringify(venueIds)];
  const mixRows = await transaction.query<MixRow>(
    `SELECT venue_id AS venueId, average_transaction_cents AS averageTransactionCents,
       pricing_plan AS pricingPlan, is_estimate AS isEstimate
     FROM payment_mixes WHERE venue_id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  const railRows = await transaction.query<RailRow>(
    `SELECT venue_id AS venueId, kind, share_pct AS sharePct, rate_pct AS ratePct,
       fixed_fee_cents AS fixedFeeCents, surchargeable
     FROM payment_rails WHERE venue_id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  railRows.sort((left, right) => RAIL_KINDS.indexOf(left.kind) - RAIL_KINDS.indexOf(right.kind));
  const railRowsByVenueId = groupBy(railRows, (row) => row.venueId);
  return new Map(
    mixRows.map(({ venueId, ...row }) => [
      venueId,
      {
        ...row,
        isEstimate: row.isEstimate === 1,
        rails: (railRowsByVenueId.get(venueId) ?? []).map(mapRailRow),
      },
    ]),
  );
}

export async function savePaymentMix(transaction: Transaction, venueId: string, mix: PaymentMix) {
  await transaction.execute('DELETE FROM payment_mixes WHERE venue_id = ?', [venueId]);
  await insertRows(
    transaction,
    'payment_mixes',
    ['venue_id', 'average_transaction_cents', 'pricing_plan', 'is_estimate'],
    [[venueId, mix.averageTransactionCents, mix.pricingPlan, mix.isEstimate]],
  );
  await insertRows(
    transaction,
    'payment_rails',
    ['venue_id', 'kind', 'share_pct', 'rate_pct', 'fixed_fee_cents', 'surchargeable'],
    mix.rails.map((rail) => [
      venueId,
      rail.kind,
      rail.sharePct,
      rail.ratePct,
      rail.fixedFeeCents,
      rail.surchargeable,
    ]),
  );
}
