import { isCardRail, type PaymentRail, type RailKind } from '../payment-mix';
import type { Cap } from '../routing/cap';
import { calculateAllInRatePct, calculateRailCostPct, type CostInputs } from './card-cost';
import type { Scenario } from './scenario';
import { calculateBaseUplift, calculateUplift } from './uplift';

/** The sales, at today's menu prices, that net takes and rail costs are quoted for. */
export const REFERENCE_SALES_CENTS = 10_000;

export const SENSITIVITY_MIN_CENTS = 500;
export const SENSITIVITY_MAX_CENTS = 8000;
const SENSITIVITY_POINTS_CENTS = [SENSITIVITY_MIN_CENTS, 1000, 2000, 4000, SENSITIVITY_MAX_CENTS];

/** What the venue keeps after card costs, in fractional cents. */
interface NetTake {
  perReferenceSalesCents: number;
  perTransactionCents: number;
}

interface ScenarioResult {
  upliftPct: number;
  netTake: NetTake;
}

/** What a customer pays for the average transaction with one rail. */
interface CustomerPrice {
  kind: RailKind;
  /** With surcharges, before any repricing. */
  beforeCents: number;
  scenarioCents: Record<Scenario, number>;
}

export interface ScenarioComparison {
  /** With surcharges, before any repricing. */
  beforeNetTake: NetTake;
  /** Without surcharges and without repricing. */
  unchangedNetTake: NetTake;
  scenarios: Record<Scenario, ScenarioResult>;
  /** Cash first, then each card rail that has sales. */
  customerPrices: CustomerPrice[];
  /** The rails that cost anything, per `REFERENCE_SALES_CENTS`, highest first. */
  railCosts: { kind: RailKind; costCents: number }[];
  /** The rails whose cost no surcharge recovered. */
  absorbedRailKinds: RailKind[];
  hasRecoveredCost: boolean;
}

function addPercent(amount: number, changePct: number): number {
  return amount * (1 + changePct / 100);
}

function calculateNetTake(mix: CostInputs, upliftPct: number, costPct: number): NetTake {
  const calculateNetCents = (salesCents: number) =>
    addPercent(addPercent(salesCents, upliftPct), -costPct);
  return {
    perReferenceSalesCents: calculateNetCents(REFERENCE_SALES_CENTS),
    perTransactionCents: calculateNetCents(mix.averageTransactionCents),
  };
}

function addSurcharge(priceCents: number, rail: PaymentRail): number {
  if (!rail.surchargeable) return priceCents;
  return addPercent(priceCents, calculateAllInRatePct(rail, priceCents));
}

function listCustomerPrices(
  { rails, averageTransactionCents }: CostInputs,
  scenarios: Record<Scenario, ScenarioResult>,
): CustomerPrice[] {
  const cashPrice: CustomerPrice = {
    kind: 'CASH',
    beforeCents: averageTransactionCents,
    scenarioCents: {
      NO_SURCHARGE: addPercent(averageTransactionCents, scenarios.NO_SURCHARGE.upliftPct),
      SURCHARGE: addPercent(averageTransactionCents, scenarios.SURCHARGE.upliftPct),
    },
  };
  const cardPrices = rails
    .filter((rail) => isCardRail(rail) && rail.sharePct > 0)
    .map((rail) => ({
      kind: rail.kind,
      beforeCents: addSurcharge(cashPrice.beforeCents, rail),
      scenarioCents: {
        NO_SURCHARGE: cashPrice.scenarioCents.NO_SURCHARGE,
        SURCHARGE: addSurcharge(cashPrice.scenarioCents.SURCHARGE, rail),
      },
    }));
  return [cashPrice, ...cardPrices];
}

/** Compares both scenarios at the entered rates, where neither uplift can be negative. */
export function compareScenarios(mix: CostInputs): ScenarioComparison {
  const { blendedCostPct, absorbedCostPct, recoveredCostPct } = calculateBaseUplift(mix);
  const calculateResult = (scenario: Scenario, costPct: number): ScenarioResult => {
    const { upliftPct } = calculateBaseUplift(mix, scenario);
    return { upliftPct, netTake: calculateNetTake(mix, upliftPct, costPct) };
  };
  const scenarios = {
    NO_SURCHARGE: calculateResult('NO_SURCHARGE', blendedCostPct),
    SURCHARGE: calculateResult('SURCHARGE', absorbedCostPct),
  };
  const calculateCostCents = (rail: PaymentRail) =>
    calculateRailCostPct(rail, mix.averageTransactionCents) * (REFERENCE_SALES_CENTS / 100);
  const railsWithCost = mix.rails.filter((rail) => calculateCostCents(rail) > 0);

  return {
    beforeNetTake: calculateNetTake(mix, 0, absorbedCostPct),
    unchangedNetTake: calculateNetTake(mix, 0, blendedCostPct),
    scenarios,
    customerPrices: listCustomerPrices(mix, scenarios),
    railCosts: railsWithCost
      .map((rail) => ({ kind: rail.kind, costCents: calculateCostCents(rail) }))
      .sort((left, right) => right.costCents - left.costCents),
    absorbedRailKinds: railsWithCost.filter((rail) => !rail.surchargeable).map((rail) => rail.kind),
    hasRecoveredCost: recoveredCostPct > 0,
  };
}

interface SensitivityPoint {
  averageTransactionCents: number;
  /** True for the mix's own average transaction. */
  isCurrent: boolean;
  blendedCostPct: number;
  /** The no-surcharge uplift; null when the cost reaches 100%, which no uplift covers. */
  upliftPct: number | null;
}

/** Returns the cost and uplift over a range of average transactions and the mix's own, ascending. */
export function calculateTransactionSensitivity(mix: CostInputs): SensitivityPoint[] {
  return [...new Set([...SENSITIVITY_POINTS_CENTS, mix.averageTransactionCents])]
    .sort((left, right) => left - right)
    .map((averageTransactionCents) => {
      const { blendedCostPct, upliftPct } = calculateBaseUplift({
        rails: mix.rails,
        averageTransactionCents,
      });
      return {
        averageTransactionCents,
        isCurrent: averageTransactionCents === mix.averageTransactionCents,
        blendedCostPct,
        upliftPct: blendedCostPct < 100 ? upliftPct : null,
      };
    });
}

/** Returns the no-surcharge cost and uplift at the entered rates and with `caps` passed on in full. */
export function compareCapCut(mix: CostInputs, caps: readonly Cap[], acquirerMarginPct: number) {
  const entered = calculateBaseUplift(mix);
  const capped = calculateUplift({
    ...mix,
    scenario: 'NO_SURCHARGE',
    coversAllCardCosts: false,
    includeCaps: true,
    caps,
    acquirerMarginPct,
  });
  return {
    entered: { costPct: entered.blendedCostPct, upliftPct: entered.upliftPct },
    capped: { costPct: capped.modelledCostPct, upliftPct: capped.upliftPct },
    hasSaving: capped.modelledCostPct < entered.blendedCostPct,
  };
}
