import { useMemo } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatCount, formatNumber } from '@/domain/count';
import type { MenuItem, MenuSummary } from '@/domain/menu/menu';
import { listPriceLines } from '@/domain/menu/price-line';
import { calculateVolumeTotals, type VolumeTotals } from '@/domain/menu/weekly-volume';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function describeVolumes({ filledCount, lineCount }: VolumeTotals): string {
  if (filledCount === 0) return 'Add them to see what new prices earn';
  return `Filled in for ${formatNumber(filledCount)} of ${formatCount(lineCount, 'price')}`;
}

interface MenuShortcutsProps {
  items: readonly MenuItem[];
  overview: MenuSummary;
}

export function MenuShortcuts({ items, overview: { id: menuId, planCount } }: MenuShortcutsProps) {
  const navigation = useRootNavigation();
  const totals = useMemo(() => calculateVolumeTotals(listPriceLines(items)), [items]);
  if (items.length === 0 && planCount === 0) return null;
  return (
    <ListCard>
      {items.length > 0 ? (
        <ListRow
          icon="bar-chart"
          title="Weekly volumes"
          subtitle={describeVolumes(totals)}
          onPress={() => navigation.navigate('WeeklyVolumes', { menuId })}
        />
      ) : null}
      {planCount > 0 ? (
        <ListRow
          icon="history"
          title="Saved plans"
          subtitle={formatCount(planCount, 'plan')}
          onPress={() => navigation.navigate('SavedPlans', { menuId })}
        />
      ) : null}
    </ListCard>
  );
}
