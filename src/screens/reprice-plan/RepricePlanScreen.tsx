import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { listCapRates } from '@/database/cap.repository';
import { listMenuSummaries } from '@/database/menu.repository';
import { getPlan } from '@/database/plan.repository';
import { formatShortDate } from '@/domain/date';
import type { Menu } from '@/domain/menu/menu';
import { selectCapsInEffect } from '@/domain/routing/cap';
import type { Venue } from '@/domain/venue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import { useServices, useToday } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PLAN_TITLE, PlanEditor } from './PlanEditor';

function BlockedPlan({ menu, children }: { menu: Menu; children: ReactNode }) {
  return (
    <Screen>
      <ScreenHeader title={PLAN_TITLE} subtitle={menu.name} />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}

interface PlanLoaderProps {
  menu: Menu;
  venue: Venue;
  sourcePlanId?: string;
}

function PlanLoader({ menu, venue, sourcePlanId }: PlanLoaderProps) {
  const navigation = useRootNavigation();
  const { preferences } = useServices();
  const today = useToday();
  const [isSecondRiseAccepted, setIsSecondRiseAccepted] = useState(false);
  const contextQuery = useDatabaseQuery(
    ['planContext', menu.id, sourcePlanId],
    async (transaction) => ({
      capRates: await listCapRates(transaction),
      summary: (await listMenuSummaries(transaction, venue.id)).find(({ id }) => id === menu.id),
      sourcePlan: sourcePlanId ? await getPlan(transaction, sourcePlanId) : null,
      defaultRoundingRule: (await preferences.load()).defaultRoundingRule,
    }),
  );

  const mix = venue.paymentMix;
  if (!mix) {
    return (
      <BlockedPlan menu={menu}>
        <EmptyState
          icon="credit-card"
          title="First, what do cards cost you?"
          message="The plan works from your payment mix. One card rate is enough to start."
        >
          <Button
            label="Add your payment mix"
            onPress={() =>
              navigation.popTo('VenueDetail', { venueId: venue.id, screen: 'Payments' })
            }
          />
        </EmptyState>
      </BlockedPlan>
    );
  }
  if (menu.items.length === 0) {
    return (
      <BlockedPlan menu={menu}>
        <EmptyState
          icon="restaurant-menu"
          title="This menu has no prices yet"
          message="Add an item and its new price appears here."
        >
          <Button
            label="Add an item"
            onPress={() => navigation.navigate('ItemForm', { menuId: menu.id })}
          />
        </EmptyState>
      </BlockedPlan>
    );
  }

  return (
    <QueryScreen title={PLAN_TITLE} query={contextQuery}>
      {({ capRates, summary, ...context }) =>
        summary?.repricedAt && !isSecondRiseAccepted ? (
          <BlockedPlan menu={menu}>
            <EmptyState
              icon="price-check"
              tone="warning"
              title={`Repriced on ${formatShortDate(summary.repricedAt, today)}`}
              message="These prices already cover card costs. A new plan would add a second rise on top of the first."
            >
              <Button
                label="See saved plans"
                onPress={() => navigation.replace('SavedPlans', { menuId: menu.id })}
              />
              <Button
                label="Plan a second rise"
                variant="plain"
                onPress={() => setIsSecondRiseAccepted(true)}
              />
            </EmptyState>
          </BlockedPlan>
        ) : (
          <PlanEditor
            sources={{ ...context, menu, venue, mix, caps: selectCapsInEffect(capRates, today) }}
            savedPlanCount={summary?.planCount ?? 0}
            isSecondRise={isSecondRiseAccepted}
          />
        )
      }
    </QueryScreen>
  );
}

export function RepricePlanScreen({ route }: RouteProps<'RepricePlan'>) {
  const { menuId, sourcePlanId } = route.params;
  return (
    <QueryScreen title={PLAN_TITLE} query={useMenuWithVenue(menuId)}>
      {(data) => <PlanLoader {...data} sourcePlanId={sourcePlanId} />}
    </QueryScreen>
  );
}
