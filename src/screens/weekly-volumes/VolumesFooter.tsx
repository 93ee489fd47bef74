import { useMemo } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/ScreenFooter';
import { formatCount, formatNumber } from '@/domain/count';
import type { MenuItem } from '@/domain/menu/menu';
import { listPriceLines } from '@/domain/menu/price-line';
import { calculateEditedTotals, countInvalidVolumes } from '@/domain/menu/volume-edits';
import { calculateVolumeTotals, type VolumeTotals } from '@/domain/menu/weekly-volume';
import { formatWholeMoney } from '@/domain/money';
import type { VolumeEditsStore } from '@/stores/volume-edits.store';

function summarizeTotals(totals: VolumeTotals, currency: string) {
  return {
    title: `${formatWholeMoney(totals.weeklyRevenueCents, currency)} a week`,
    hint: `${formatNumber(totals.filledCount)} of ${formatNumber(totals.lineCount)} filled in`,
  };
}

function summarizeErrors(invalidCount: number) {
  return {
    title: `Check ${formatCount(invalidCount, 'volume')}`,
    hint: 'Use whole numbers only',
    titleColor: '$danger',
    hintColor: '$danger',
  } as const;
}

interface VolumesFooterProps {
  items: readonly MenuItem[];
  store: VolumeEditsStore;
  currency: string;
  isSaving: boolean;
  onSave(): void;
}

export function VolumesFooter({ items, store, currency, isSaving, onSave }: VolumesFooterProps) {
  const edits = useStore(store, (state) => state.edits);
  const storedTotals = useMemo(() => calculateVolumeTotals(listPriceLines(items)), [items]);
  const invalidCount = countInvalidVolumes(edits);
  const summary =
    invalidCount > 0
      ? summarizeErrors(invalidCount)
      : summarizeTotals(calculateEditedTotals(storedTotals, edits), currency);
  return (
    <ScreenFooter summary={summary}>
      <Button label="Save volumes" isBusy={isSaving} onPress={onSave} />
    </ScreenFooter>
  );
}
