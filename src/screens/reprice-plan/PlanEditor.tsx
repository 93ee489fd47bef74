import { useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { SectionHeader } from '@/components/SectionHeader';
import { insertPlan } from '@/database/plan.repository';
import { createPlanDraft } from '@/domain/pricing/plan-snapshot';
import { describeTaxBasis } from '@/domain/venue';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { showToast } from '@/stores/toast.store';
import { describeResult } from '../plan-parts/plan-text';
import type { PriceListRow } from '../plan-parts/price-list-rows';
import { PriceList, SearchToggle } from '../plan-parts/PriceList';
import { PriceRow } from '../plan-parts/PriceRow';
import { UpliftCard } from '../plan-parts/UpliftCard';
import { usePriceFilter } from '../plan-parts/usePriceFilter';
import { BulkHoldSheet, CategoryHoldButton } from './BulkHolds';
import { CostOptions } from './CostOptions';
import { ItemSheet, LineSheet } from './LineSheet';
import { PlanSettings } from './PlanSettings';
import { SuggestionNotice } from './SuggestionNotice';
import { usePlan, type PlanSources } from './usePlan';

export const PLAN_TITLE = 'Reprice plan';
const FIRST_RISE_TEXT = 'The plan expects prices from before any rise for card costs.';

interface PlanEditorProps {
  sources: PlanSources;
  savedPlanCount: number;
  isSecondRise: boolean;
}

export function PlanEditor({ sources, savedPlanCount, isSecondRise }: PlanEditorProps) {
  const navigation = useRootNavigation();
  const plan = usePlan(sources);
  const { menu, venue, lines, inputs, pricedMenu, outcome } = plan;
  const menuId = menu.id;
  const filter = usePriceFilter(pricedMenu, plan.suggestedIndexes);
  const [selectedRow, setSelectedRow] = useState<PriceListRow | null>(null);
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const { discardDialog, leaveWithoutAsking } = useUnsavedChangesGuard(plan.hasPriceEdits);

  const savePlan = useDatabaseWrite(
    (transaction) => insertPlan(transaction, createPlanDraft(menuId, inputs, pricedMenu, outcome)),
    {
      keepsMenus: true,
      errorMessage: 'The plan could not be saved. Your choices are still here.',
      onSuccess: (planId) => {
        showToast({ message: 'Plan saved' });
        leaveWithoutAsking(() => navigation.replace('SavedPlan', { menuId, planId }));
      },
    },
  );

  function renderAccessory({ type, lineIndex }: PriceListRow) {
    const line = lines[lineIndex]!;
    if (type === 'category') return <CategoryHoldButton plan={plan} category={line.category} />;
    if (!plan.suggestions[lineIndex] && !plan.acceptedIds.has(line.targetId)) return null;
    return <SuggestionNotice plan={plan} lineIndex={lineIndex} />;
  }

  const RowSheet = selectedRow?.type === 'item' ? ItemSheet : LineSheet;
  return (
    <Screen>
      <ScreenHeader title={PLAN_TITLE} subtitle={menu.name}>
        {savedPlanCount > 0 ? (
          <IconButton
            icon="history"
            label="Saved plans"
            onPress={() => navigation.navigate('SavedPlans', { menuId })}
          />
        ) : null}
        <SearchToggle filter={filter} />
      </ScreenHeader>
      <PriceList
        filter={filter}
        renderRow={(row) => (
          <PriceRow
            row={row}
            menu={pricedMenu}
            currency={venue.currency}
            onPress={() => setSelectedRow(row)}
          >
            {renderAccessory(row)}
          </PriceRow>
        )}
      >
        <UpliftCard inputs={inputs} currency={venue.currency} />
        <PlanSettings plan={plan} isSecondRise={isSecondRise} />
        <CostOptions plan={plan} />
        <SectionHeader
          title="New prices"
          hint={`Prices ${describeTaxBasis(venue)}. ${isSecondRise ? '' : `${FIRST_RISE_TEXT} `}Tap one to hold or change it.`}
          accessory={
            <Button
              label="Hold or reset"
              variant="surface"
              size="small"
              onPress={() => setIsBulkSheetOpen(true)}
            />
          }
        />
      </PriceList>
      <ScreenFooter summary={describeResult(outcome, lines.length, venue.currency)}>
        <Button label="Save plan" isBusy={savePlan.isRunning} onPress={savePlan.run} />
      </ScreenFooter>
      {selectedRow ? (
        <RowSheet
          plan={plan}
          lineIndex={selectedRow.lineIndex}
          onClose={() => setSelectedRow(null)}
        />
      ) : null}
      {isBulkSheetOpen ? (
        <BulkHoldSheet plan={plan} onClose={() => setIsBulkSheetOpen(false)} />
      ) : null}
      {discardDialog}
    </Screen>
  );
}
