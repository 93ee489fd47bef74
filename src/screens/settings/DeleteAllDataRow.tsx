import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { countStoredRecords } from '@/database/storage.repository';
import { formatNonZeroCounts } from '@/domain/count';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { deleteAllData } from '@/services/delete-all-data';
import { showToast } from '@/stores/toast.store';

const ERROR_MESSAGE = 'Your data could not be deleted. Nothing was removed.';
const INCOMPLETE_MESSAGE = 'Your venues are deleted, but some files are left. Try again.';

function describeDeletion(countsByNoun: Record<string, number>): string {
  const contents = formatNonZeroCounts(countsByNoun);
  const effect = contents
    ? `Deletes ${contents}, and resets your settings and caps.`
    : 'You have no venues, so this resets your settings and caps.';
  return `${effect} This can’t be undone.`;
}

export function DeleteAllDataRow() {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const [dialogMessage, setDialogMessage] = useState<string | null>(null);

  const openDialog = useAction(() => services.database.runTransaction(countStoredRecords), {
    errorMessage: ERROR_MESSAGE,
    onSuccess: (counts) => setDialogMessage(describeDeletion(counts)),
  });

  const confirmDeletion = useAction(
    async () => {
      const result = await deleteAllData(services);
      await queryClient.invalidateQueries();
      return result;
    },
    {
      errorMessage: ERROR_MESSAGE,
      onSuccess: ({ isComplete }) => {
        setDialogMessage(null);
        if (!isComplete) return showToast({ message: INCOMPLETE_MESSAGE, isError: true });
        services.haptics.playConfirmation();
        navigation.navigate('Home', { screen: 'Venues' });
        showToast({ message: 'All data deleted' });
      },
    },
  );

  return (
    <>
      <ListRow
        icon="delete-outline"
        tone="danger"
        title="Delete all data"
        subtitle="Start again from a fresh install"
        trailing={null}
        onPress={openDialog.run}
      />
      {dialogMessage ? (
        <ConfirmDialog
          title="Delete all data?"
          message={dialogMessage}
          confirmLabel="Delete everything"
          isDestructive
          isBusy={confirmDeletion.isRunning}
          onConfirm={confirmDeletion.run}
          onCancel={() => setDialogMessage(null)}
        />
      ) : null}
    </>
  );
}
