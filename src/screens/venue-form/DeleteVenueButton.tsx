import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import {
  countVenueContents,
  deleteVenue,
  type VenueContentCounts,
} from '@/database/venue.repository';
import { formatNonZeroCounts } from '@/domain/count';
import type { Venue } from '@/domain/venue';
import { useAction } from '@/hooks/useAction';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useServices } from '@/hooks/useServices';

const ERROR_MESSAGE = 'The venue could not be deleted. Nothing was removed.';

function describeDeletion(counts: VenueContentCounts): string {
  const contents = formatNonZeroCounts({
    menu: counts.menuCount,
    plan: counts.planCount,
    photo: counts.photoCount,
    statement: counts.statementCount,
    brief: counts.briefCount,
  });
  return `Deletes ${contents || 'the venue and its payment mix'}. This can’t be undone.`;
}

export function DeleteVenueButton({ venue, onDeleted }: { venue: Venue; onDeleted(): void }) {
  const { database } = useServices();
  const [counts, setCounts] = useState<VenueContentCounts | null>(null);
  const openDialog = useAction(
    () => database.runTransaction((transaction) => countVenueContents(transaction, venue.id)),
    { errorMessage: ERROR_MESSAGE, onSuccess: (result) => setCounts(result) },
  );
  const confirmDeletion = useDatabaseWrite((transaction) => deleteVenue(transaction, venue.id), {
    deletesPhotos: true,
    errorMessage: ERROR_MESSAGE,
    onSuccess: () => {
      setCounts(null);
      onDeleted();
    },
  });

  return (
    <>
      <Button
        label="Delete venue"
        icon="delete-outline"
        variant="dangerTonal"
        onPress={openDialog.run}
      />
      {counts ? (
        <ConfirmDialog
          title={`Delete ${venue.name}?`}
          message={describeDeletion(counts)}
          confirmLabel="Delete"
          isDestructive
          isBusy={confirmDeletion.isRunning}
          onConfirm={confirmDeletion.run}
          onCancel={() => setCounts(null)}
        />
      ) : null}
    </>
  );
}
