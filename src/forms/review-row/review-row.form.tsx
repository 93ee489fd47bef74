import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { ReviewRow, ReviewRowValues } from '@/domain/capture/price-review';
import type { Action } from '@/hooks/useAction';
import { FormMoneyField, FormTextField } from '../fields';
import { toReviewRowFormValues, toReviewRowValues } from './review-row.mapping';
import { createReviewRowSchema } from './review-row.schema';

interface ReviewRowSheetProps {
  /** Null to add a row. */
  row: ReviewRow | null;
  currency: string;
  saveRow: Action<ReviewRowValues>;
  onClose(): void;
}

export function ReviewRowSheet({ row, currency, saveRow, onClose }: ReviewRowSheetProps) {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(createReviewRowSchema(currency)),
    defaultValues: toReviewRowFormValues(row),
  });
  const handleSave = handleSubmit((values) => saveRow.run(toReviewRowValues(values)));
  const hasName = Boolean(row?.name);
  return (
    <Sheet
      title={row ? 'Edit item' : 'Add a missed item'}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save item" isBusy={saveRow.isRunning} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Item name"
        autoFocus={!hasName}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <FormMoneyField
        control={control}
        name="price"
        label="Price"
        currency={currency}
        autoFocus={hasName}
        selectTextOnFocus
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
}
