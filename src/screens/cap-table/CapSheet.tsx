import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { deleteCapRate, insertCapRate, updateCapRate } from '@/database/cap.repository';
import { formatDate } from '@/domain/date';
import { RAIL_LABELS } from '@/domain/payment-mix';
import type { CapRate } from '@/domain/routing/cap';
import { formatCap, type CapRateDraft } from '@/domain/routing/cap-table';
import { CapForm } from '@/forms/cap/cap.form';
import { toCapFormValues, toCapRateDraft } from '@/forms/cap/cap.mapping';
import { createCapSchema } from '@/forms/cap/cap.schema';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useToday } from '@/hooks/useServices';

function DeleteCapButton({ cap, onDeleted }: { cap: CapRate; onDeleted(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteCap = useDatabaseWrite((transaction) => deleteCapRate(transaction, cap.id), {
    errorMessage: 'The cap could not be deleted. Nothing was removed.',
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button
        label="Delete cap"
        icon="delete-outline"
        variant="dangerTonal"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Delete this cap?"
          message={`Deletes the ${RAIL_LABELS[cap.rail]} cap of ${formatCap(cap)} from ${formatDate(cap.effectiveFrom)}, for all your venues.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deleteCap.isRunning}
          onConfirm={deleteCap.run}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

interface CapSheetProps {
  /** Null adds a cap. */
  cap: CapRate | null;
  capRates: readonly CapRate[];
  onClose(): void;
}

export function CapSheet({ cap, capRates, onClose }: CapSheetProps) {
  const form = useForm({
    resolver: yupResolver(createCapSchema(capRates.filter(({ id }) => id !== cap?.id))),
    defaultValues: toCapFormValues(cap, useToday()),
  });
  const saveCap = useDatabaseWrite(
    (transaction, draft: CapRateDraft) =>
      cap ? updateCapRate(transaction, cap.id, draft) : insertCapRate(transaction, draft),
    {
      errorMessage: 'The cap could not be saved. What you typed is still here.',
      onSuccess: onClose,
    },
  );
  const handleSave = form.handleSubmit((values) => saveCap.run(toCapRateDraft(values)));

  return (
    <Sheet
      title={cap ? 'Edit cap' : 'New cap'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label="Save cap" isBusy={saveCap.isRunning} onPress={handleSave} />}
    >
      <CapForm form={form} />
      {cap ? <DeleteCapButton cap={cap} onDeleted={onClose} /> : null}
    </Sheet>
  );
}
