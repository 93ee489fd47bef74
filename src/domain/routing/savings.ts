import { sumBy } from '../collection';
import type { IsoDate } from '../date';
import {
  calculateMonthlySalesCents,
  isCardRail,
  type CardRailKind,
  type PaymentMix,
} from '../payment-mix';
import { roundToDecimals } from '../percent';
import { applyCaps, calculateAllInRatePct, calculateCapRatePct } from '../pricing/card-cost';
import type { RoutingSettings, Venue } from '../venue';
import { selectCapsInEffect, type Cap, type CapRate } from './cap';

/** Why neither saving can be estimated. */
export type MissingInputReason = 'NO_PAYMENT_MIX' | 'NO_CARD_SALES';

export type CapSavingReason =
  MissingInputReason | 'CAPS_NOT_COUNTED' | 'NO_CAP_IN_EFFECT' | 'NO_MARGIN' | 'RATES_WITHIN_CAPS';

export type RoutingSavingReason =
  MissingInputReason | 'ALREADY_ENABLED' | 'NO_DEBIT_RATES' | 'EQUAL_COSTS' | 'NO_SALES_TO_MOVE';

/** A saving above 0, or the reason why it is 0 or (`yearlyCents` null) cannot be estimated. */
type Saving<Reason, Details = unknown> =
  ({ yearlyCents: number; reason: null } & Details) | { yearlyCents: 0 | null; reason: Reason };

export interface RailSaving {
  kind: CardRailKind;
  /** Share of all sales. */
  sharePct: number;
  ratePct: number;
  fixedFeeCents: number;
  /** The cap at the venue's average transaction; null when no cap applies. */
  capRatePct: number | null;
  modelledRatePct: number;
  /** The modelled rate plus the fixed fee, as a percentage of the rail's own sales. */
  modelledAllInRatePct: number;
  yearlySalesCents: number;
  yearlyCapSavingCents: number;
}

interface RoutingMove {
  fromRail: RailSaving;
  toRail: RailSaving;
  yearlyMovedSalesCents: number;
}

export interface Savings {
  caps: Saving<CapSavingReason>;
  routing: Saving<RoutingSavingReason, RoutingMove>;
  /** Null when neither saving can be estimated. */
  totalYearlyCents: number | null;
  /** Every card rail of the mix, those without sales included; empty without card sales. */
  rails: RailSaving[];
}

type SavingsVenue = Omit<Venue, 'id' | 'name'>;

/** The bundled caps are Australian, so a `GENERAL` venue counts them only after opting in. */
export function areCapsCounted(venue: Pick<Venue, 'mode' | 'hasOptedIntoCaps'>): boolean {
  return venue.mode === 'AU2026' || venue.hasOptedIntoCaps;
}

function calculatePartCents(amountCents: number, partPct: number): number {
  return roundToDecimals((amountCents * partPct) / 100, 0);
}

function listRailSavings(
  mix: PaymentMix,
  monthlySalesCents: number,
  caps: readonly Cap[],
  acquirerMarginPct: number | null,
): RailSaving[] {
  const { averageTransactionCents } = mix;
  const cardRails = mix.rails.filter(isCardRail);
  const modelledRails = applyCaps({ ...mix, rails: cardRails }, caps, acquirerMarginPct);
  return cardRails.map(({ kind, sharePct, ratePct, fixedFeeCents }, railIndex) => {
    const modelledRail = modelledRails[railIndex]!;
    const cap = caps.find((candidate) => candidate.rail === kind);
    const yearlySalesCents = (12 * monthlySalesCents * sharePct) / 100;
    return {
      kind,
      sharePct,
      ratePct,
      fixedFeeCents,
      capRatePct: cap ? calculateCapRatePct(cap, averageTransactionCents) : null,
      modelledRatePct: modelledRail.ratePct,
      modelledAllInRatePct: calculateAllInRatePct(modelledRail, averageTransactionCents),
      yearlySalesCents,
      yearlyCapSavingCents: calculatePartCents(yearlySalesCents, ratePct - modelledRail.ratePct),
    };
  });
}

function calculateCapSaving(venue: SavingsVenue, rails: RailSaving[]): Savings['caps'] {
  if (!areCapsCounted(venue)) return { yearlyCents: 0, reason: 'CAPS_NOT_COUNTED' };
  if (!rails.some((rail) => rail.sharePct > 0 && rail.capRatePct !== null)) {
    return { yearlyCents: 0, reason: 'NO_CAP_IN_EFFECT' };
  }
  if (venue.acquirerMarginPct === null) return { yearlyCents: null, reason: 'NO_MARGIN' };
  const yearlyCents = sumBy(rails, (rail) => rail.yearlyCapSavingCents);
  if (yearlyCents === 0) return { yearlyCents, reason: 'RATES_WITHIN_CAPS' };
  return { yearlyCents, reason: null };
}

/** Compares modelled costs, so that no part of the result is also in the cap saving. */
function calculateRoutingSaving(
  settings: RoutingSettings,
  rails: RailSaving[],
): Savings['routing'] {
  if (settings.isRoutingEnabled) return { yearlyCents: 0, reason: 'ALREADY_ENABLED' };
  const [toRail, fromRail] = rails
    .filter((rail) => rail.kind === 'EFTPOS' || rail.kind === 'DEBIT')
    .filter((rail) => rail.modelledAllInRatePct > 0)
    .sort((left, right) => left.modelledAllInRatePct - right.modelledAllInRatePct);
  if (!toRail || !fromRail) return { yearlyCents: null, reason: 'NO_DEBIT_RATES' };

  const differencePct = fromRail.modelledAllInRatePct - toRail.modelledAllInRatePct;
  if (roundToDecimals(differencePct, 6) === 0) return { yearlyCents: 0, reason: 'EQUAL_COSTS' };

  const yearlyMovedSalesCents = (fromRail.yearlySalesCents * settings.dualNetworkSharePct) / 100;
  const yearlyCents = calculatePartCents(yearlyMovedSalesCents, differencePct);
  if (yearlyCents === 0) return { yearlyCents, reason: 'NO_SALES_TO_MOVE' };
  return { yearlyCents, reason: null, fromRail, toRail, yearlyMovedSalesCents };
}

function createUnknownSavings(reason: MissingInputReason): Savings {
  const saving = { yearlyCents: null, reason };
  return { caps: saving, routing: saving, totalYearlyCents: null, rails: [] };
}

/** Estimates the yearly savings of `venue` under the rows of `capRates` in effect on `today`. */
export function calculateSavings(
  venue: SavingsVenue,
  capRates: readonly CapRate[],
  today: IsoDate,
): Savings {
  const mix = venue.paymentMix;
  if (!mix) return createUnknownSavings('NO_PAYMENT_MIX');
  const monthlySalesCents = calculateMonthlySalesCents(venue.monthlyCardTurnoverCents, mix.rails);
  if (!monthlySalesCents) return createUnknownSavings('NO_CARD_SALES');

  const capsInEffect = areCapsCounted(venue) ? selectCapsInEffect(capRates, today) : [];
  const rails = listRailSavings(mix, monthlySalesCents, capsInEffect, venue.acquirerMarginPct);
  const caps = calculateCapSaving(venue, rails);
  const routing = calculateRoutingSaving(venue, rails);
  const hasEstimate = caps.yearlyCents !== null || routing.yearlyCents !== null;
  const totalYearlyCents = (caps.yearlyCents ?? 0) + (routing.yearlyCents ?? 0);
  return { caps, routing, totalYearlyCents: hasEstimate ? totalYearlyCents : null, rails };
}
