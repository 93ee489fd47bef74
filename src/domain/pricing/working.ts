import { formatMoney } from '../money';
import { isCardRail, RAIL_LABELS, type PaymentRail } from '../payment-mix';
import { formatDecimalRate, formatPercent, roundToDecimals } from '../percent';
import { calculateRailCostPct } from './card-cost';
import { calculateRiseCents, calculateUplift, type Uplift, type UpliftInputs } from './uplift';

const DECIMAL_COUNT = 4;
const EXAMPLE_PRICE_CENTS = 2000;

interface WorkingRow {
  label: string;
  hint?: string;
  value: string;
  isTotal?: boolean;
}

interface WorkingStep {
  title: string;
  rows: WorkingRow[];
}

const formatExact = (valuePct: number) => formatPercent(valuePct, DECIMAL_COUNT);

function describeRail(rail: PaymentRail, inputs: UpliftInputs, currency: string): WorkingRow {
  const { averageTransactionCents } = inputs;
  const rate = `${formatDecimalRate(rail.ratePct)}%`;
  const fee = `${formatMoney(rail.fixedFeeCents, currency)} ÷ ${formatMoney(averageTransactionCents, currency)}`;
  return {
    label: RAIL_LABELS[rail.kind],
    hint: `${roundToDecimals(rail.sharePct, DECIMAL_COUNT)}% of sales × ${rail.fixedFeeCents > 0 ? `(${rate} + ${fee})` : rate}`,
    value: formatExact(calculateRailCostPct(rail, averageTransactionCents)),
  };
}

function explainSurchargeScenario({ includeCaps }: UpliftInputs, uplift: Uplift): WorkingStep[] {
  const hint = includeCaps ? 'At the capped rates' : undefined;
  const rows = [
    { label: 'Cards without a surcharge', hint, value: formatExact(uplift.absorbedCostPct) },
    {
      label: 'Price rise',
      hint: 'Surcharges cover the other cards',
      value: formatExact(uplift.upliftPct),
      isTotal: true,
    },
  ];
  return [{ title: 'What your prices must cover', rows }];
}

function explainNoSurchargeScenario(inputs: UpliftInputs, uplift: Uplift): WorkingStep[] {
  const capSavingPct = uplift.blendedCostPct - uplift.modelledCostPct;
  const toRecover = formatExact(uplift.recoveredCostPct - capSavingPct);
  const keptShare = formatExact(100 - uplift.modelledCostPct);
  const recoveredLabel = inputs.coversAllCardCosts
    ? 'All card costs'
    : 'Covered by surcharges before';
  const capRows = [
    { label: 'Saved by the caps', value: formatExact(-capSavingPct) },
    { label: 'Left to recover', value: toRecover, isTotal: true },
  ];
  return [
    {
      title: 'What your prices must recover',
      rows: [
        { label: recoveredLabel, value: formatExact(uplift.recoveredCostPct) },
        ...(capSavingPct > 0 ? capRows : []),
      ],
    },
    {
      title: 'Allow for fees on the rise',
      rows: [
        {
          label: 'You keep, of each sale',
          hint: `100% − ${formatExact(uplift.modelledCostPct)}`,
          value: keptShare,
        },
        {
          label: 'Price rise',
          hint: `${toRecover} ÷ ${keptShare}`,
          value: formatExact(uplift.upliftPct),
          isTotal: true,
        },
      ],
    },
  ];
}

/** Walks from each rail's cost to the uplift, with the figures of `inputs`. */
export function explainUplift(inputs: UpliftInputs, currency: string): WorkingStep[] {
  const uplift = calculateUplift(inputs);
  const usedRails = inputs.rails.filter((rail) => isCardRail(rail) && rail.sharePct > 0);
  const explainScenario =
    inputs.scenario === 'SURCHARGE' ? explainSurchargeScenario : explainNoSurchargeScenario;
  const steps = [
    {
      title: 'What cards cost',
      rows: [
        ...usedRails.map((rail) => describeRail(rail, inputs, currency)),
        {
          label: 'Card costs, of all sales',
          value: formatExact(uplift.blendedCostPct),
          isTotal: true,
        },
      ],
    },
    ...explainScenario(inputs, uplift),
  ];
  if (uplift.upliftPpb <= 0) return steps;

  const examplePriceCents =
    EXAMPLE_PRICE_CENTS + calculateRiseCents(EXAMPLE_PRICE_CENTS, uplift.upliftPpb);
  const exampleRow = {
    label: `A ${formatMoney(EXAMPLE_PRICE_CENTS, currency)} item becomes`,
    hint: 'Before your rounding rule',
    value: formatMoney(examplePriceCents, currency),
  };
  return [...steps, { title: 'Apply it to each price', rows: [exampleRow] }];
}
