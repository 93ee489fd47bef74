import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { PaymentMix } from '@/domain/payment-mix';
import { FormMoneyField, FormPercentField, FormSwitchRow } from '../fields';
import { toOneRateFormValues, toOneRateMix } from './one-rate.mapping';
import { oneRateSchema } from './one-rate.schema';

interface OneRateSheetProps {
  currency: string;
  initialRatePct?: number;
  initialAverageTransactionCents?: number;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit(mix: PaymentMix): void;
  onClose(): void;
}

export function OneRateSheet(props: OneRateSheetProps) {
  const { currency, submitLabel, isBusy, onSubmit, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(oneRateSchema),
    defaultValues: toOneRateFormValues(props.initialRatePct, props.initialAverageTransactionCents),
  });
  const handleSave = handleSubmit((values) => onSubmit(toOneRateMix(values)));
  return (
    <Sheet
      title="One rate for all cards"
      subtitle="We’ll estimate the split between card types."
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={handleSave} />}
    >
      <FormPercentField
        control={control}
        name="rate"
        label="Card rate"
        hint="What your provider charges on each card sale."
        autoFocus={props.initialRatePct === undefined}
      />
      <FormPercentField
        control={control}
        name="cashShare"
        label="Cash share"
        hint="The part of your sales paid in cash. A rough figure is fine."
      />
      <FormMoneyField
        control={control}
        name="averageTransaction"
        label="Average sale"
        hint="What one customer usually spends."
        currency={currency}
      />
      <FormSwitchRow
        control={control}
        name="hasSurcharged"
        label="We surcharged cards"
        hint="Turn this off if you paid the card fees yourself."
      />
    </Sheet>
  );
}
