import { listPriceLines } from '@/domain/menu/price-line';

/** Gives each of `drafts` an id, and lists their price lines. */
export function listDraftLines(drafts) {
  return listPriceLines(drafts.map((draft, index) => ({ ...draft, id: `item-${index}` })));
}

/** Returns plan lines that raise each of `lines` by `riseCents`. */
export function raiseLines(lines, riseCents) {
  return lines.map((line) => ({
    ...line,
    newPriceCents: line.priceCents + riseCents,
    isOverridden: false,
  }));
}
