import { formatDecimalAmount, parsePriceCents } from '@/domain/money';
import {
  CARD_RAIL_KINDS,
  formatDecimalShare,
  type CardRailKind,
  type PaymentMix,
  type PaymentRail,
  type RailKind,
} from '@/domain/payment-mix';
import { formatDecimalRate, parsePercent } from '@/domain/percent';
import type { Venue } from '@/domain/venue';
import { parseValidated } from '../rules';
import type { CardRailFormValues, PaymentMixFormValues } from './payment-mix.schema';

/** The fields of a venue that the form edits. */
export interface PaymentSettings {
  paymentMix: PaymentMix;
  acquirerMarginPct: number | null;
}

function findRail(mix: PaymentMix | null, kind: RailKind): PaymentRail | undefined {
  return mix?.rails.find((rail) => rail.kind === kind);
}

function toCardRailFormValues(mix: PaymentMix | null, kind: CardRailKind): CardRailFormValues {
  const rail = findRail(mix, kind);
  if (!rail) return { kind, share: '', rate: '', fixedFee: '', surchargeable: true };
  return {
    kind,
    share: formatDecimalShare(rail.sharePct),
    rate: formatDecimalRate(rail.ratePct),
    fixedFee: formatDecimalAmount(rail.fixedFeeCents),
    surchargeable: rail.surchargeable,
  };
}

export function toPaymentMixFormValues({
  paymentMix: mix,
  acquirerMarginPct,
}: Pick<Venue, keyof PaymentSettings>): PaymentMixFormValues {
  const cashRail = findRail(mix, 'CASH');
  return {
    cardRails: CARD_RAIL_KINDS.map((kind) => toCardRailFormValues(mix, kind)),
    cashShare: cashRail ? formatDecimalShare(cashRail.sharePct) : '',
    isEstimate: mix?.isEstimate ?? false,
    averageTransaction: mix ? formatDecimalAmount(mix.averageTransactionCents) : '',
    pricingPlan: mix?.pricingPlan ?? 'BLENDED',
    acquirerMargin: acquirerMarginPct === null ? '' : formatDecimalRate(acquirerMarginPct),
  };
}

/** A field shows `storedPct` rounded, so unchanged text maps back to it at full precision. */
function toPercent(text: string, storedPct: number | undefined, format: (pct: number) => string) {
  if (storedPct !== undefined && text === format(storedPct)) return storedPct;
  return parsePercent(text) ?? 0;
}

/** Also accepts unvalidated `values`, for the live figures: text that does not parse counts as 0. */
export function toPaymentRails(
  values: Pick<PaymentMixFormValues, 'cardRails' | 'cashShare'>,
  storedMix: PaymentMix | null,
): PaymentRail[] {
  const toSharePct = (kind: RailKind, text: string) =>
    toPercent(text, findRail(storedMix, kind)?.sharePct, formatDecimalShare);
  return [
    ...values.cardRails.map(({ kind, share, rate, fixedFee, surchargeable }) => ({
      kind,
      sharePct: toSharePct(kind, share),
      ratePct: toPercent(rate, findRail(storedMix, kind)?.ratePct, formatDecimalRate),
      fixedFeeCents: parsePriceCents(fixedFee) ?? 0,
      surchargeable,
    })),
    {
      kind: 'CASH',
      sharePct: toSharePct('CASH', values.cashShare),
      ratePct: 0,
      fixedFeeCents: 0,
      surchargeable: false,
    },
  ];
}

export function toPaymentSettings(
  values: PaymentMixFormValues,
  storedMix: PaymentMix | null,
): PaymentSettings {
  return {
    paymentMix: {
      rails: toPaymentRails(values, storedMix),
      averageTransactionCents: parseValidated(parsePriceCents, values.averageTransaction),
      pricingPlan: values.pricingPlan,
      isEstimate: values.isEstimate,
    },
    acquirerMarginPct: parsePercent(values.acquirerMargin),
  };
}

function mergeFields<Values extends object>(edited: Values, previous: Values, current: Values) {
  const merged = { ...edited };
  for (const key of Object.keys(current) as (keyof Values)[]) {
    if (current[key] !== previous[key]) merged[key] = current[key];
  }
  return merged;
}

/**
 * A three-way merge of the user's `edited` values with a change to the stored ones. A field that
 * differs between `previous` and `current` takes the `current` value; every other keeps its edit.
 */
export function mergeStoredChanges(
  edited: PaymentMixFormValues,
  previous: PaymentMixFormValues,
  current: PaymentMixFormValues,
): PaymentMixFormValues {
  return {
    ...mergeFields(edited, previous, current),
    cardRails: edited.cardRails.map((rail, index) =>
      mergeFields(rail, previous.cardRails[index]!, current.cardRails[index]!),
    ),
  };
}
