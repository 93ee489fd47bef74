import { useMemo } from 'react';

import { Notice } from '@/components/Notice';
import type { Menu } from '@/domain/menu/menu';
import { listPriceLines } from '@/domain/menu/price-line';
import { hasMenuChanged, hasPaymentMixChanged } from '@/domain/pricing/plan-drift';
import type { SavedPlan } from '@/domain/pricing/saved-plan';
import { formatList } from '@/domain/text';
import type { Venue } from '@/domain/venue';
import { COMPARISON_ONLY_TEXT } from '../plan-parts/plan-text';

interface SavedPlanNoticesProps {
  plan: SavedPlan;
  menu: Menu;
  venue: Venue;
  isUsable: boolean;
}

export function SavedPlanNotices({ plan, menu, venue, isUsable }: SavedPlanNoticesProps) {
  const isMenuChanged = useMemo(
    () => hasMenuChanged(plan, listPriceLines(menu.items)),
    [plan, menu.items],
  );
  const changedParts = [
    ...(isMenuChanged ? ['menu'] : []),
    ...(hasPaymentMixChanged(plan.inputs, venue) ? ['payment mix'] : []),
  ];

  return (
    <>
      {isUsable ? null : (
        <Notice tone="warning" icon="visibility" title={`${COMPARISON_ONLY_TEXT}.`}>
          Card surcharges ended on 1 October 2026, so this plan can’t be exported or put on your
          menu.
        </Notice>
      )}
      {changedParts.length > 0 ? (
        <Notice
          tone="info"
          icon="history"
          title={`Your ${formatList(changedParts)} ${changedParts.length > 1 ? 'have' : 'has'} changed since.`}
        >
          This plan still shows what you saved.
        </Notice>
      ) : null}
    </>
  );
}
