import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ScreenFooter } from '@/components/ScreenFooter';
import {
  applyPlan,
  MenuPricesChangedError,
  undoPlan,
} from '@/database/plan-application.repository';
import { formatCount } from '@/domain/count';
import { formatShortDate } from '@/domain/date';
import { formatLineName } from '@/domain/menu/price-line';
import type { SavedPlan } from '@/domain/pricing/saved-plan';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useToday } from '@/hooks/useServices';

function describeFailure(error: unknown): string {
  if (!(error instanceof MenuPricesChangedError)) {
    return 'Your menu could not be updated. Its prices are as they were.';
  }
  const [firstLine, ...otherLines] = error.conflictingLines;
  const others =
    otherLines.length > 0 ? ` and ${formatCount(otherLines.length, 'other price')}` : '';
  return `Nothing was copied: ${formatLineName(firstLine!)}${others} changed on your menu after this plan.`;
}

/** Copies a plan's prices to its menu, and back again. */
export function ApplyPlanFooter({ plan }: { plan: SavedPlan }) {
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const apply = useDatabaseWrite((transaction) => applyPlan(transaction, plan), {
    errorMessage: describeFailure,
  });
  const undo = useDatabaseWrite((transaction) => undoPlan(transaction, plan), {
    errorMessage: describeFailure,
  });

  if (plan.appliedAt) {
    const title = `Repriced on ${formatShortDate(plan.appliedAt, today)}`;
    return (
      <ScreenFooter summary={{ title, titleColor: '$success', hint: 'Copied to your menu' }}>
        <Button
          label="Undo"
          icon="undo"
          variant="tonal"
          isBusy={undo.isRunning}
          onPress={undo.run}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label="I’ve changed my prices"
        isBusy={apply.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Copy these prices to your menu?"
          message="Do this once your till has them. Tillmark then treats them as your current prices. You can undo it."
          confirmLabel="Update my menu"
          onConfirm={() => {
            setIsConfirming(false);
            void apply.run();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </ScreenFooter>
  );
}
