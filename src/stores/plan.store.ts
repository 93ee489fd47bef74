import { createStore } from 'zustand';

import type { PriceLine } from '@/domain/menu/price-line';
import type { Overrides } from '@/domain/pricing/priced-menu';
import type { PlanInputs } from '@/domain/pricing/saved-plan';

export type PlanChoices = Pick<
  PlanInputs,
  'scenario' | 'roundingRule' | 'isBalanced' | 'includeCaps' | 'coversAllCardCosts'
>;

/** Returns the override for a line, or null to follow the plan. */
export type OverrideRule = (line: PriceLine) => number | null;

export const holdPrice: OverrideRule = (line) => line.priceCents;
export const followPlan: OverrideRule = () => null;

interface PlanState {
  choices: PlanChoices;
  overrides: Overrides;
  /** The `targetId`s whose override is an accepted suggestion. */
  acceptedIds: ReadonlySet<string>;
  updateChoices(changes: Partial<PlanChoices>): void;
  overrideLines(lines: readonly PriceLine[], getOverride: OverrideRule): void;
  acceptSuggestion(line: PriceLine, priceCents: number): void;
  restoreOverrides(snapshot: Pick<PlanState, 'overrides' | 'acceptedIds'>): void;
}

/** The state of one unsaved plan. */
export function createPlanStore(initialState: Pick<PlanState, 'choices' | 'overrides'>) {
  return createStore<PlanState>((set, get) => ({
    ...initialState,
    acceptedIds: new Set(),

    updateChoices: (changes) => set({ choices: { ...get().choices, ...changes } }),

    overrideLines(lines, getOverride) {
      const overrides = new Map(get().overrides);
      const acceptedIds = new Set(get().acceptedIds);
      for (const line of lines) {
        const overrideCents = getOverride(line);
        if (overrideCents === null) overrides.delete(line.targetId);
        else overrides.set(line.targetId, overrideCents);
        acceptedIds.delete(line.targetId);
      }
      set({ overrides, acceptedIds });
    },

    acceptSuggestion: ({ targetId }, priceCents) =>
      set({
        overrides: new Map(get().overrides).set(targetId, priceCents),
        acceptedIds: new Set(get().acceptedIds).add(targetId),
      }),

    restoreOverrides: ({ overrides, acceptedIds }) => set({ overrides, acceptedIds }),
  }));
}
