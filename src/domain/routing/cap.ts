import type { IsoDate } from '../date';
import type { CardRailKind } from '../payment-mix';
import defaultCaps from './default-caps.json';

/** An interchange cap, excluding GST. A network applies one of the two forms, never both. */
export interface Cap {
  rail: CardRailKind;
  capPct: number;
  capFixedCents: number | null;
}

/** A row of the editable cap table. */
export interface CapRate extends Cap {
  id: string;
  effectiveFrom: IsoDate;
  note: string;
}

export const DEFAULT_CAP_RATES = defaultCaps as readonly CapRate[];

/** Returns, for each rail, the row with the latest `effectiveFrom` that is not after `today`. */
export function selectCapsInEffect(capRates: readonly CapRate[], today: IsoDate): CapRate[] {
  const capsByRail = new Map<CardRailKind, CapRate>();
  for (const capRate of capRates) {
    const latestDate = capsByRail.get(capRate.rail)?.effectiveFrom ?? '';
    if (capRate.effectiveFrom <= today && capRate.effectiveFrom >= latestDate) {
      capsByRail.set(capRate.rail, capRate);
    }
  }
  return [...capsByRail.values()];
}
