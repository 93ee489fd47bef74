import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { PaymentMix } from '@/domain/payment-mix';
import { FormMoneyField, FormPercentField, FormSwitchRow } from '../fields';
import { toOneRateFormValues, toOneRateMix, type KnownFigures } from './one-rate.mapping';
import { oneRateSchema } from './one-rate.schema';

interface OneRateSheetProps {
  currency: string;
  initialAverageTransactionCents?: number;
  /** Figures taken from a statement, which the sheet then does not ask for. */
  knownFigures?: KnownFigures;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit(mix: PaymentMix): void;
  onClose(): void;
}

export function OneRateSheet(props: OneRateSheetProps) {
  const { currency, knownFigures, submitLabel, isBusy, onSubmit, onClose } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(oneRateSchema),
    defaultValues: toOneRateFormValues(
      knownFigures ?? { averageTransactionCents: props.initialAverageTransactionCents },
    ),
  });
  const handleSave = handleSubmit((values) => onSubmit(toOneRateMix(values)));
  return (
    <Sheet
      title="One rate for all cards"
      subtitle={`We’ll ${knownFigures ? 'use your statement’s rate and ' : ''}estimate the split between card types.`}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={handleSave} />}
    >
      {knownFigures ? null : (
        <FormPercentField
          control={control}
          name="rate"
          label="Card rate"
          hint="What your provider charges on each card sale."
          autoFocus
        />
      )}
      <FormPercentField
        control={control}
        name="cashShare"
        label="Cash share"
        hint="The part of your sales paid in cash. A rough figure is fine."
      />
      {knownFigures ? null : (
        <FormMoneyField
          control={control}
          name="averageTransaction"
          label="Average sale"
          hint="What one customer usually spends."
          currency={currency}
        />
      )}
      <FormSwitchRow
        control={control}
        name="hasSurcharged"
        label="We surcharged cards"
        hint="Turn this off if you paid the card fees yourself."
      />
    </Sheet>
  );
}
