import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { SelectField } from '@/components/SelectField';
import { CARD_RAIL_KINDS, RAIL_LABELS, type CardRailKind } from '@/domain/payment-mix';
import { FormDateField } from '../date-field';
import { FormPercentField, FormTextField } from '../fields';
import { createOptions } from '../options';
import type { CapFormValues } from './cap.schema';

const RAIL_OPTIONS = createOptions(CARD_RAIL_KINDS, RAIL_LABELS);

export function CapForm({ form }: { form: UseFormReturn<CapFormValues> }) {
  const { control, getFieldState, setValue, trigger } = form;
  const rail = useWatch({ control, name: 'rail' });

  // The date's error can be a clash with another cap of the previous rail.
  function handleRailChange(selectedRail: CardRailKind) {
    setValue('rail', selectedRail, { shouldDirty: true });
    if (getFieldState('effectiveFrom').invalid) void trigger('effectiveFrom');
  }

  return (
    <>
      <SelectField
        label="Card type"
        options={RAIL_OPTIONS}
        value={rail}
        onChange={handleRailChange}
      />
      <XStack gap="$md">
        <View flex={1}>
          <FormPercentField control={control} name="percent" label="Cap, of each sale" />
        </View>
        <View flex={1}>
          <FormTextField
            control={control}
            name="fixedCents"
            label="Or cents (optional)"
            inputMode="numeric"
            unit="c"
          />
        </View>
      </XStack>
      <FormDateField control={control} name="effectiveFrom" label="Starts on" />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </>
  );
}
