import { useMemo } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/count';
import { isPlanExportOutdated } from '@/domain/export/plan-export';
import type { Menu } from '@/domain/menu/menu';
import { useSavedPlan } from '@/hooks/useSavedPlans';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function OutdatedPlanNotice({ menu, planId }: { menu: Menu; planId: string }) {
  const navigation = useRootNavigation();
  const { data: plan } = useSavedPlan(planId);
  const isOutdated = useMemo(
    () => plan !== undefined && isPlanExportOutdated(menu.items, plan.lines),
    [menu.items, plan],
  );
  if (!isOutdated) return null;
  return (
    <Notice
      tone="warning"
      icon="history"
      title="The menu has changed since this plan."
      action={{
        label: 'Plan again',
        onPress: () =>
          navigation.navigate('RepricePlan', { menuId: menu.id, sourcePlanId: planId }),
      }}
    >
      Files with the plan’s prices show the menu as it was then.
    </Notice>
  );
}

interface ComparisonOnlyNoticeProps {
  planCount: number;
  /** True when the user came from one of those plans. */
  isRequested: boolean;
}

export function ComparisonOnlyNotice({ planCount, isRequested }: ComparisonOnlyNoticeProps) {
  const title = isRequested
    ? 'The plan you opened can’t be exported.'
    : `${formatCount(planCount, 'plan')} can’t be exported.`;
  return (
    <Notice tone={isRequested ? 'warning' : 'textMuted'} title={title}>
      Card surcharges have ended in Australia, so a plan that keeps one is for comparison only.
    </Notice>
  );
}
