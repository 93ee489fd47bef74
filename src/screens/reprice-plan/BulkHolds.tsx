import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/domain/count';
import { getCategoryLabel } from '@/domain/menu/menu';
import type { PriceLine } from '@/domain/menu/price-line';
import { followPlan, holdPrice, type OverrideRule } from '@/stores/plan.store';
import { showToast } from '@/stores/toast.store';
import type { Plan } from './usePlan';

/** A change to many lines can replace typed prices, so it comes with an undo. */
function overrideWithUndo(plan: Plan, lines: readonly PriceLine[], getOverride: OverrideRule) {
  plan.overrideLines(lines, getOverride);
  showToast({
    message: `${formatCount(lines.length, 'price')} ${getOverride === holdPrice ? 'held' : 'back on the plan'}`,
    action: { label: 'Undo', onPress: () => plan.restoreOverrides(plan) },
  });
}

export function CategoryHoldButton({ plan, category }: { plan: Plan; category: string }) {
  const lines = useMemo(
    () => plan.lines.filter((line) => line.category === category),
    [plan.lines, category],
  );
  const isHeld = lines.every((line) => plan.overrides.get(line.targetId) === line.priceCents);
  const label = isHeld ? 'Release all' : 'Hold all';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} in ${getCategoryLabel(category)}`}
      variant="plain"
      size="small"
      onPress={() => overrideWithUndo(plan, lines, isHeld ? followPlan : holdPrice)}
    />
  );
}

const BULK_ACTIONS = [
  {
    icon: 'add-circle-outline',
    title: 'Hold all extras',
    emptyText: 'This menu has no extras',
    getOverride: holdPrice,
    isIncluded: (line: PriceLine) => line.type === 'EXTRA',
  },
  {
    icon: 'bar-chart',
    title: 'Hold prices without a volume',
    emptyText: 'Every price has a volume',
    getOverride: holdPrice,
    isIncluded: (line: PriceLine) => line.weeklyVolume === 0,
  },
  {
    icon: 'restart-alt',
    title: 'Reset all',
    emptyText: 'Every price already follows the plan',
    getOverride: followPlan,
    isIncluded: (line: PriceLine, plan: Plan) => plan.overrides.has(line.targetId),
  },
] as const;

export function BulkHoldSheet({ plan, onClose }: { plan: Plan; onClose(): void }) {
  return (
    <Sheet title="Hold or reset" subtitle="Change many prices at once" onClose={onClose}>
      <DividedList>
        {BULK_ACTIONS.map(({ icon, title, emptyText, getOverride, isIncluded }) => {
          const lines = plan.lines.filter((line) => isIncluded(line, plan));
          if (lines.length === 0) {
            return (
              <ListRow
                key={title}
                icon={icon}
                tone="textMuted"
                title={title}
                subtitle={emptyText}
              />
            );
          }
          return (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              subtitle={formatCount(lines.length, 'price')}
              onPress={() => {
                overrideWithUndo(plan, lines, getOverride);
                onClose();
              }}
            />
          );
        })}
      </DividedList>
    </Sheet>
  );
}
