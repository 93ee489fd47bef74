import type { Control } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { CARD_RAIL_KINDS, RAIL_LABELS } from '@/domain/payment-mix';
import { FormDateField } from '../date-field';
import { FormPercentField, FormSelectField, FormTextField } from '../fields';
import { createOptions } from '../options';
import type { CapFormValues } from './cap.schema';

const RAIL_OPTIONS = createOptions(CARD_RAIL_KINDS, RAIL_LABELS);

export function CapForm({ control }: { control: Control<CapFormValues> }) {
  return (
    <>
      <FormSelectField control={control} name="rail" label="Card type" options={RAIL_OPTIONS} />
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
