import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Menu } from '@/domain/menu/menu';
import { listPriceLines } from '@/domain/menu/price-line';
import type { PaymentMix } from '@/domain/payment-mix';
import { calculateRuleOutcomes } from '@/domain/pricing/plan';
import { carryOverOverrides } from '@/domain/pricing/plan-drift';
import type { RoundingRule } from '@/domain/pricing/rounding';
import type { PlanInputs, SavedPlan } from '@/domain/pricing/saved-plan';
import { createEffectPredictor, suggestPrices } from '@/domain/pricing/suggestions';
import { calculateUplift } from '@/domain/pricing/uplift';
import type { Cap } from '@/domain/routing/cap';
import type { Venue } from '@/domain/venue';
import { createPlanStore, type PlanChoices } from '@/stores/plan.store';

export interface PlanSources {
  menu: Menu;
  venue: Venue;
  mix: PaymentMix;
  caps: readonly Cap[];
  defaultRoundingRule: RoundingRule;
  sourcePlan: SavedPlan | null;
}

export type Plan = ReturnType<typeof usePlan>;

function createInitialChoices({ sourcePlan, defaultRoundingRule }: PlanSources): PlanChoices {
  const inputs = sourcePlan?.inputs;
  return {
    scenario: inputs?.scenario ?? 'NO_SURCHARGE',
    roundingRule: inputs?.roundingRule ?? defaultRoundingRule,
    isBalanced: inputs?.isBalanced ?? false,
    includeCaps: inputs?.includeCaps ?? false,
    coversAllCardCosts: inputs?.coversAllCardCosts ?? false,
  };
}

/** Holds the user's choices for an unsaved plan, and everything that follows from them. */
export function usePlan(sources: PlanSources) {
  const { menu, venue, mix, caps, sourcePlan } = sources;
  const lines = useMemo(() => listPriceLines(menu.items), [menu.items]);
  const [store] = useState(() =>
    createPlanStore({
      choices: createInitialChoices(sources),
      overrides: sourcePlan ? carryOverOverrides(sourcePlan.lines, lines) : new Map(),
    }),
  );
  const state = useStore(store);
  const { choices, overrides, acceptedIds } = state;
  const { isBalanced, roundingRule } = choices;

  const inputs: PlanInputs = {
    ...choices,
    rails: mix.rails,
    averageTransactionCents: mix.averageTransactionCents,
    acquirerMarginPct: venue.acquirerMarginPct,
    caps,
  };
  const uplift = calculateUplift(inputs);
  const { upliftPpb } = uplift;

  // Selecting a rule only picks another of these outcomes.
  const outcomes = useMemo(
    () => calculateRuleOutcomes(lines, { upliftPpb, isBalanced, overrides }),
    [lines, upliftPpb, isBalanced, overrides],
  );
  const outcome = outcomes[roundingRule];

  const ruleDetails = useMemo(() => {
    const pricedMenu = { lines, newPricesCents: outcome.newPricesCents, overrides };
    const suggestions = suggestPrices(pricedMenu);
    const suggestedIndexes: number[] = [];
    lines.forEach((line, index) => {
      if (suggestions[index] || acceptedIds.has(line.targetId)) suggestedIndexes.push(index);
    });
    return {
      pricedMenu,
      suggestions,
      suggestedIndexes,
      predictEffect: createEffectPredictor(lines, outcome),
    };
  }, [lines, outcome, overrides, acceptedIds]);

  const hasPriceEdits = overrides.size > 0 && overrides !== store.getInitialState().overrides;
  return {
    ...state,
    ...ruleDetails,
    menu,
    venue,
    lines,
    inputs,
    uplift,
    outcomes,
    outcome,
    hasPriceEdits,
  };
}
