import { useDeferredValue, useMemo, useState } from 'react';

import { formatNumber } from '@/domain/count';
import { formatLineName } from '@/domain/menu/price-line';
import {
  countLineActions,
  getLineAction,
  type LineAction,
  type PricedMenu,
} from '@/domain/pricing/priced-menu';
import { normalizeSearchText } from '@/domain/text';
import { createPriceListRows } from './price-list-rows';

type FilterName = 'ALL' | LineAction | 'SUGGESTIONS';

const FILTER_LABELS: [FilterName, string][] = [
  ['ALL', 'All'],
  ['RAISE', 'Raised'],
  ['HOLD', 'Held'],
  ['LOWER', 'Lowered'],
  ['SUGGESTIONS', 'Suggestions'],
];

export type PriceFilter = ReturnType<typeof usePriceFilter>;

/** Holds the filter and the search of a price list, and returns the rows that match both. */
export function usePriceFilter(menu: PricedMenu, suggestedIndexes: readonly number[] | null) {
  const { lines, newPricesCents } = menu;
  const [filterName, setFilterName] = useState<FilterName>('ALL');
  /** Null while the search is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDeferredValue(normalizeSearchText(searchText ?? ''));
  const isSearching = searchText !== null;

  const options = useMemo(() => {
    const counts = {
      ALL: lines.length,
      ...countLineActions(menu),
      SUGGESTIONS: suggestedIndexes?.length ?? 0,
    };
    return FILTER_LABELS.filter(([name]) => counts[name] > 0 || name === filterName).map(
      ([name, label]) => ({ value: name, label: `${label} ${formatNumber(counts[name])}` }),
    );
  }, [menu, lines, suggestedIndexes, filterName]);

  const searchableTexts = useMemo(
    () =>
      isSearching
        ? lines.map((line) => normalizeSearchText(`${formatLineName(line)} ${line.category}`))
        : null,
    [lines, isSearching],
  );

  // The unfiltered rows do not depend on prices, so changing a rule does not rebuild them.
  const allIndexes = useMemo(() => lines.map((_, index) => index), [lines]);
  const filteredIndexes = useMemo(() => {
    if (filterName === 'ALL') return allIndexes;
    if (filterName === 'SUGGESTIONS') return suggestedIndexes ?? [];
    return allIndexes.filter(
      (index) => getLineAction(lines[index]!.priceCents, newPricesCents[index]!) === filterName,
    );
  }, [filterName, allIndexes, suggestedIndexes, lines, newPricesCents]);

  const rows = useMemo(
    () =>
      createPriceListRows(
        lines,
        filteredIndexes.filter((index) => searchableTexts?.[index]?.includes(query) ?? true),
      ),
    [lines, filteredIndexes, searchableTexts, query],
  );

  return { rows, options, filterName, setFilterName, searchText, setSearchText };
}
