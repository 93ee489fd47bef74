import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { restoreDefaultCapRates } from '@/database/cap.repository';
import { formatCount } from '@/domain/count';
import { DEFAULT_CAP_RATES } from '@/domain/routing/cap';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

export function RestoreCapsButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  const restoreCaps = useDatabaseWrite(restoreDefaultCapRates, {
    errorMessage: 'The caps could not be restored. Nothing was changed.',
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <Button
        label="Restore default caps"
        icon="restore"
        variant="tonal"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Restore the default caps?"
          message={`Deletes every cap you added or edited, and brings back the ${formatCount(DEFAULT_CAP_RATES.length, 'cap')} that came with Tillmark.`}
          confirmLabel="Restore"
          isDestructive
          isBusy={restoreCaps.isRunning}
          onConfirm={restoreCaps.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
