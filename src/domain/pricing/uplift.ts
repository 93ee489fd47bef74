import { calculateMonthlySalesCents, type PaymentRail } from '../payment-mix';
import { roundToDecimals } from '../percent';
import type { Cap } from '../routing/cap';
import { applyCaps, calculateBlendedCostPct, type CostInputs } from './card-cost';
import type { Scenario } from './scenario';

/** An uplift is held in parts per billion, so that its product with a price is an exact integer. */
const UPLIFT_SCALE = 1e9;

export interface UpliftInputs extends CostInputs {
  scenario: Scenario;
  /** Counts every card rail as surcharged, for a venue that never surcharged. */
  coversAllCardCosts: boolean;
  includeCaps: boolean;
  /** The caps in effect. */
  caps: readonly Cap[];
  acquirerMarginPct: number | null;
}

/** Every cost is a percentage of all sales. */
export interface Uplift {
  blendedCostPct: number;
  /** The part of `blendedCostPct` that surcharges recovered. */
  recoveredCostPct: number;
  modelledCostPct: number;
  /** The modelled cost of the rails that are not surchargeable. */
  absorbedCostPct: number;
  upliftPpb: number;
  upliftPct: number;
}

export function calculateUplift(inputs: UpliftInputs): Uplift {
  const { rails, averageTransactionCents } = inputs;
  const calculateCostPct = (selectedRails: PaymentRail[]) =>
    calculateBlendedCostPct({ rails: selectedRails, averageTransactionCents });
  const modelledRails = inputs.includeCaps
    ? applyCaps(inputs, inputs.caps, inputs.acquirerMarginPct)
    : rails;

  const blendedCostPct = calculateCostPct(rails);
  const modelledCostPct = calculateCostPct(modelledRails);
  const absorbedCostPct = calculateCostPct(modelledRails.filter((rail) => !rail.surchargeable));
  const recoveredCostPct = inputs.coversAllCardCosts
    ? blendedCostPct
    : calculateCostPct(rails.filter((rail) => rail.surchargeable));

  const upliftFraction =
    inputs.scenario === 'SURCHARGE'
      ? absorbedCostPct / 100
      : (recoveredCostPct - blendedCostPct + modelledCostPct) / (100 - modelledCostPct);
  const upliftPpb = roundToDecimals(upliftFraction * UPLIFT_SCALE, 0);

  return {
    blendedCostPct,
    recoveredCostPct,
    modelledCostPct,
    absorbedCostPct,
    upliftPpb,
    upliftPct: (upliftPpb * 100) / UPLIFT_SCALE,
  };
}

/** Returns `amountCents` × the uplift, rounded half up to the cent. */
export function calculateRiseCents(amountCents: number, upliftPpb: number): number {
  return Math.floor((amountCents * upliftPpb) / UPLIFT_SCALE + 0.5);
}

/** Returns the uplift of `scenario` at the entered rates, without caps or other options. */
export function calculateBaseUplift(mix: CostInputs, scenario: Scenario = 'NO_SURCHARGE'): Uplift {
  return calculateUplift({
    ...mix,
    scenario,
    coversAllCardCosts: false,
    includeCaps: false,
    caps: [],
    acquirerMarginPct: null,
  });
}

/** Returns the surcharges that the venue no longer collects, or null without card sales. */
export function calculateMonthlyLossCents(
  monthlyCardTurnoverCents: number,
  mix: CostInputs,
): number | null {
  const monthlySalesCents = calculateMonthlySalesCents(monthlyCardTurnoverCents, mix.rails);
  if (!monthlySalesCents) return null;
  return (monthlySalesCents * calculateBaseUplift(mix).recoveredCostPct) / 100;
}
