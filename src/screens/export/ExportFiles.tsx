import { useState } from 'react';

import { ScreenBody } from '@/components/ScreenBody';
import type { Menu } from '@/domain/menu/menu';
import type { SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { isComparisonOnly } from '@/domain/pricing/scenario';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { MenuCsvCard, TillCsvCard } from './CsvCards';
import { PdfCard } from './PdfCard';
import { PlanCard } from './PlanCard';
import { ComparisonOnlyNotice, OutdatedPlanNotice } from './PlanNotices';
import { useFileSharing } from './useFileSharing';

interface ExportFilesProps {
  venue: Venue;
  menu: Menu;
  /** Newest first. */
  plans: readonly SavedPlanSummary[];
  initialPlanId: string | undefined;
}

export function ExportFiles({ venue, menu, plans, initialPlanId }: ExportFilesProps) {
  const today = useToday();
  const fileSharing = useFileSharing(venue, menu);
  const [requestedPlanId, setRequestedPlanId] = useState(initialPlanId);

  const exportablePlans = plans.filter(
    ({ scenario }) => !isComparisonOnly(scenario, venue.mode, today),
  );
  const requestedPlan = plans.find(({ id }) => id === requestedPlanId);
  const plan = exportablePlans.find(({ id }) => id === requestedPlanId) ?? exportablePlans[0];
  const comparisonPlanCount = plans.length - exportablePlans.length;

  return (
    <ScreenBody>
      {plan ? (
        <>
          <PlanCard
            plan={plan}
            plans={exportablePlans}
            currency={venue.currency}
            onSelect={setRequestedPlanId}
          />
          <OutdatedPlanNotice menu={menu} planId={plan.id} />
        </>
      ) : null}
      {comparisonPlanCount > 0 ? (
        <ComparisonOnlyNotice
          planCount={comparisonPlanCount}
          isRequested={requestedPlan !== undefined && requestedPlan !== plan}
        />
      ) : null}
      <TillCsvCard menuId={menu.id} plan={plan} fileSharing={fileSharing} />
      <PdfCard
        menu={menu}
        plan={plan}
        isPlanRequested={plan === requestedPlan}
        fileSharing={fileSharing}
      />
      <MenuCsvCard menu={menu} fileSharing={fileSharing} />
    </ScreenBody>
  );
}
