import { calculateRuleOutcomes } from '../plan';

let nextId = 0;

export function buildLine(priceCents, weeklyVolume = 0, fields = {}) {
  const id = `line-${nextId++}`;
  return {
    targetId: id,
    type: 'ITEM',
    itemId: id,
    category: 'Menu',
    itemName: id,
    description: null,
    label: null,
    sku: null,
    priceCents,
    weeklyVolume,
    ...fields,
  };
}

export function buildVariants(pricesCents, fields = {}) {
  const itemId = `item-${nextId++}`;
  return pricesCents.map((priceCents, index) =>
    buildLine(priceCents, 10, {
      itemId,
      itemName: itemId,
      type: 'VARIANT',
      label: `Size ${index}`,
      ...fields,
    }),
  );
}

/** Prices `lines` with a 1% uplift unless `options` says otherwise. */
export function priceLines(lines, rule, options = {}) {
  return calculateRuleOutcomes(lines, {
    upliftPpb: 10_000_000,
    isBalanced: false,
    overrides: new Map(),
    ...options,
  })[rule];
}
