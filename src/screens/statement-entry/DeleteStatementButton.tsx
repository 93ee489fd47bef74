import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { deleteStatement } from '@/database/statement.repository';
import { formatPeriod } from '@/domain/statement/period';
import type { Statement } from '@/domain/statement/statement';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

interface DeleteStatementButtonProps {
  statement: Statement;
  onDeleted(): void;
}

export function DeleteStatementButton({ statement, onDeleted }: DeleteStatementButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDatabaseWrite((transaction) => deleteStatement(transaction, statement.id), {
    errorMessage: 'The statement could not be deleted. Nothing was removed.',
    onSuccess: () => {
      setIsConfirming(false);
      onDeleted();
    },
  });
  return (
    <>
      <Button
        label="Delete statement"
        icon="delete-outline"
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Delete this statement?"
          message={`Deletes your figures for ${formatPeriod(statement)}. Your payment mix and plans stay as they are.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isRunning}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
