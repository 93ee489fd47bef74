import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ROW_STYLE } from '@/components/ListRow';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody, ScreenList } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { formatDate } from '@/domain/date';
import type { SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { isComparisonOnly } from '@/domain/pricing/scenario';
import type { Venue } from '@/domain/venue';
import { usePlanSummaries } from '@/hooks/useSavedPlans';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import { useToday } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import {
  COMPARISON_ONLY_TEXT,
  describeChoices,
  describeResult,
  formatUplift,
} from '../plan-parts/plan-text';

const TITLE = 'Saved plans';

function SavedPlanRow({ plan, venue }: { plan: SavedPlanSummary; venue: Venue }) {
  const navigation = useRootNavigation();
  const today = useToday();
  const result = describeResult(plan, plan.lineCount, venue.currency);
  return (
    <Touchable
      style={ROW_STYLE}
      onPress={() => navigation.navigate('SavedPlan', { menuId: plan.menuId, planId: plan.id })}
    >
      <YStack flex={1} gap="$xxs">
        <XStack alignItems="center" flexWrap="wrap" gap="$sm">
          <Text variant="header">{formatDate(plan.createdAt)}</Text>
          {plan.appliedAt ? <Tag tone="success" label="On your menu" /> : null}
          {isComparisonOnly(plan.scenario, venue.mode, today) ? (
            <Tag tone="warning" label={COMPARISON_ONLY_TEXT} />
          ) : null}
        </XStack>
        <Text variant="hint">{describeChoices(plan, venue.currency)}</Text>
        <Text variant="hint" weight="semibold" color="$text">
          {formatUplift(plan.upliftPct)} · {result.title}
        </Text>
      </YStack>
      <Icon name="chevron-right" color="$textMuted" />
    </Touchable>
  );
}

export function SavedPlansScreen({ navigation, route }: RouteProps<'SavedPlans'>) {
  const { menuId } = route.params;
  const plansQuery = usePlanSummaries(menuId);
  const openNewPlan = () =>
    navigation.navigate('RepricePlan', { menuId }, { pop: true, merge: true });

  return (
    <QueryScreen title={TITLE} query={useMenuWithVenue(menuId)}>
      {({ menu, venue }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={menu.name} />
          <QueryView query={plansQuery}>
            {(plans) =>
              plans.length === 0 ? (
                <ScreenBody>
                  <EmptyState
                    icon="sell"
                    title="No saved plans"
                    message="Save a plan to keep its prices and export them."
                  >
                    <Button label="Plan new prices" onPress={openNewPlan} />
                  </EmptyState>
                </ScreenBody>
              ) : (
                <>
                  <ScreenList
                    data={plans}
                    keyExtractor={(plan) => plan.id}
                    renderItem={({ item, index }) => (
                      <CardSegment isFirst={index === 0} isLast={index === plans.length - 1}>
                        <SavedPlanRow plan={item} venue={venue} />
                      </CardSegment>
                    )}
                    ListFooterComponent={
                      <YStack paddingTop="$md">
                        <Disclaimer />
                      </YStack>
                    }
                  />
                  <ScreenFooter>
                    <Button label="Plan new prices" onPress={openNewPlan} />
                  </ScreenFooter>
                </>
              )
            }
          </QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
}
