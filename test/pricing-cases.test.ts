import { calculateRuleOutcomes } from '@/domain/pricing/plan';
import { suggestPrices } from '@/domain/pricing/suggestions';
import { calculateUplift } from '@/domain/pricing/uplift';
import pricingCases from './fixtures/pricing-cases.json';

const PERCENT_DECIMAL_COUNT = 7;

function calculateCase({ lines: caseLines, ...inputs }) {
  const lines = caseLines.map((line, index) => ({
    ...line,
    targetId: String(index),
    itemId: `${line.category}/${line.item}`,
  }));
  const overrides = new Map(
    lines
      .filter((line) => line.overrideCents !== null)
      .map((line) => [line.targetId, line.overrideCents]),
  );
  const uplift = calculateUplift({ ...inputs, coversAllCardCosts: false });
  const { upliftPpb } = uplift;
  const outcome = calculateRuleOutcomes(lines, {
    upliftPpb,
    isBalanced: inputs.isBalanced,
    overrides,
  })[inputs.roundingRule];
  const suggestions = suggestPrices({ lines, newPricesCents: outcome.newPricesCents, overrides });

  return {
    blendedCostPct: uplift.blendedCostPct,
    modelledCostPct: uplift.modelledCostPct,
    upliftPct: uplift.upliftPct,
    newPriceCents: outcome.newPricesCents,
    weeklyTargetCents: outcome.weeklyTargetCents,
    weeklyRevenueChangeCents: outcome.weeklyRevenueChangeCents,
    suggestions: suggestions.map((suggestion) => suggestion?.action ?? null),
  };
}

test.each(pricingCases.map(({ name, input, expected }) => [name, input, expected]))(
  '%s',
  (_, input, expected) => {
    expect(calculateCase(input)).toEqual({
      ...expected,
      blendedCostPct: expect.closeTo(expected.blendedCostPct, PERCENT_DECIMAL_COUNT),
      modelledCostPct: expect.closeTo(expected.modelledCostPct, PERCENT_DECIMAL_COUNT),
      upliftPct: expect.closeTo(expected.upliftPct, PERCENT_DECIMAL_COUNT),
    });
  },
);
