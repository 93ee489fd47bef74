import { ConfirmDialog } from '@/components/ConfirmDialog';
import { deleteMenuItem } from '@/database/menu-item.repository';
import { formatNonZeroCounts } from '@/domain/count';
import type { MenuItem } from '@/domain/menu/menu';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

interface DeleteItemDialogProps {
  menuId: string;
  item: MenuItem;
  onClose(): void;
}

export function DeleteItemDialog({ menuId, item, onClose }: DeleteItemDialogProps) {
  const confirmDeletion = useDatabaseWrite(
    (transaction) => deleteMenuItem(transaction, menuId, item.id),
    { errorMessage: 'The item could not be deleted. Nothing was removed.', onSuccess: onClose },
  );
  const options = formatNonZeroCounts({ size: item.variants.length, extra: item.extras.length });
  return (
    <ConfirmDialog
      title={`Delete ${item.name}?`}
      message={`Deletes the item${options ? ` with its ${options}` : ''}. This can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
      isBusy={confirmDeletion.isRunning}
      onConfirm={confirmDeletion.run}
      onCancel={onClose}
    />
  );
}
