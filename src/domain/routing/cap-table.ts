import type { IsoDate } from '../date';
import { CARD_RAIL_KINDS } from '../payment-mix';
import { formatDecimalRate } from '../percent';
import { selectCapsInEffect, type Cap, type CapRate } from './cap';

export const CAP_STATUSES = ['IN_EFFECT', 'FUTURE', 'SUPERSEDED'] as const;
export type CapStatus = (typeof CAP_STATUSES)[number];

export type CapRateDraft = Omit<CapRate, 'id'>;

function compareCapRates(left: CapRate, right: CapRate): number {
  const railOrder = CARD_RAIL_KINDS.indexOf(left.rail) - CARD_RAIL_KINDS.indexOf(right.rail);
  return railOrder || left.effectiveFrom.localeCompare(right.effectiveFrom);
}

/** Splits `capRates` by their status on `today`; each list is ordered by rail, then by date. */
export function groupCapsByStatus(
  capRates: readonly CapRate[],
  today: IsoDate,
): Record<CapStatus, CapRate[]> {
  const capsInEffect = selectCapsInEffect(capRates, today);
  const sortedCaps = [...capRates].sort(compareCapRates);
  return {
    IN_EFFECT: sortedCaps.filter((cap) => capsInEffect.includes(cap)),
    FUTURE: sortedCaps.filter((cap) => cap.effectiveFrom > today),
    SUPERSEDED: sortedCaps.filter(
      (cap) => cap.effectiveFrom <= today && !capsInEffect.includes(cap),
    ),
  };
}

/** `8c or 0.16%`, or `0.30%` for a cap without a fixed form. */
export function formatCap({ capPct, capFixedCents }: Cap): string {
  const percentText = `${formatDecimalRate(capPct)}%`;
  return capFixedCents === null ? percentText : `${capFixedCents}c or ${percentText}`;
}
