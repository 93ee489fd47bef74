import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { deletePlan } from '@/database/plan.repository';
import { formatDate } from '@/domain/date';
import type { SavedPlan } from '@/domain/pricing/saved-plan';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function SavedPlanActions({ plan, onExport }: { plan: SavedPlan; onExport?(): void }) {
  const navigation = useRootNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const confirmDeletion = useDatabaseWrite((transaction) => deletePlan(transaction, plan.id), {
    keepsMenus: true,
    errorMessage: 'The plan could not be deleted. Nothing was removed.',
    onSuccess: () => {
      setIsConfirmingDeletion(false);
      navigation.goBack();
    },
  });
  const menuEffect = plan.appliedAt
    ? 'Your menu keeps the new prices, and you can no longer undo them from here.'
    : 'Your menu is not changed.';

  return (
    <>
      <ListCard>
        {onExport ? (
          <ListRow
            icon="point-of-sale"
            title="Send to your till or printer"
            subtitle="A till file or a PDF menu"
            onPress={onExport}
          />
        ) : null}
        <ListRow
          icon="content-copy"
          title="Start a new plan from this"
          onPress={() =>
            navigation.replace('RepricePlan', { menuId: plan.menuId, sourcePlanId: plan.id })
          }
        />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title="Delete plan"
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      {isConfirmingDeletion ? (
        <ConfirmDialog
          title="Delete this plan?"
          message={`Deletes the plan saved on ${formatDate(plan.createdAt)}. ${menuEffect}`}
          confirmLabel="Delete"
          isDestructive
          isBusy={confirmDeletion.isRunning}
          onConfirm={confirmDeletion.run}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      ) : null}
    </>
  );
}
