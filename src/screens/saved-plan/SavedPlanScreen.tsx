import { useMemo } from 'react';

import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import { formatDate } from '@/domain/date';
import type { Menu } from '@/domain/menu/menu';
import { toPricedMenu } from '@/domain/pricing/plan-snapshot';
import type { SavedPlan } from '@/domain/pricing/saved-plan';
import { isComparisonOnly } from '@/domain/pricing/scenario';
import { describeTaxBasis, type Venue } from '@/domain/venue';
import { useSavedPlan } from '@/hooks/useSavedPlans';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import { useToday } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { describeChoices, describeResult } from '../plan-parts/plan-text';
import { PriceList, SearchToggle } from '../plan-parts/PriceList';
import { PriceRow } from '../plan-parts/PriceRow';
import { UpliftCard } from '../plan-parts/UpliftCard';
import { usePriceFilter } from '../plan-parts/usePriceFilter';
import { ApplyPlanFooter } from './ApplyPlanFooter';
import { SavedPlanActions } from './SavedPlanActions';
import { SavedPlanNotices } from './SavedPlanNotices';

const TITLE = 'Saved plan';

function SavedPlanView({ plan, menu, venue }: { plan: SavedPlan; menu: Menu; venue: Venue }) {
  const navigation = useRootNavigation();
  const { currency } = venue;
  const isUsable = !isComparisonOnly(plan.scenario, venue.mode, useToday());
  const pricedMenu = useMemo(() => toPricedMenu(plan.lines), [plan.lines]);
  const hasPriceChanges = useMemo(
    () => plan.lines.some((line) => line.newPriceCents !== line.priceCents),
    [plan.lines],
  );
  const filter = usePriceFilter(pricedMenu, null);
  const result = describeResult(plan, plan.lineCount, currency);
  const openExport = () => navigation.navigate('Export', { menuId: menu.id, planId: plan.id });

  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={`${menu.name} · ${formatDate(plan.createdAt)}`}>
        <SearchToggle filter={filter} />
        {isUsable ? <IconButton icon="ios-share" label="Export" onPress={openExport} /> : null}
      </ScreenHeader>
      <PriceList
        filter={filter}
        renderRow={(row) => <PriceRow row={row} menu={pricedMenu} currency={currency} />}
      >
        <UpliftCard inputs={plan.inputs} currency={currency} />
        <SavedPlanNotices plan={plan} menu={menu} venue={venue} isUsable={isUsable} />
        <Card gap="$xxs">
          <Text variant="hint">{describeChoices(plan, currency)}</Text>
          <Text variant="statistic">{result.title}</Text>
          <Text variant="hint" color={result.hintColor}>
            {result.hint}
          </Text>
        </Card>
        <SavedPlanActions plan={plan} onExport={isUsable ? openExport : undefined} />
        <SectionHeader title="New prices" hint={`Prices ${describeTaxBasis(venue)}.`} />
      </PriceList>
      {plan.appliedAt || (isUsable && hasPriceChanges) ? <ApplyPlanFooter plan={plan} /> : null}
    </Screen>
  );
}

export function SavedPlanScreen({ route }: RouteProps<'SavedPlan'>) {
  const { menuId, planId } = route.params;
  const menuQuery = useMenuWithVenue(menuId);
  const planQuery = useSavedPlan(planId);
  return (
    <QueryScreen title={TITLE} query={menuQuery}>
      {(data) => (
        <QueryScreen title={TITLE} query={planQuery}>
          {(plan) => <SavedPlanView plan={plan} {...data} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
