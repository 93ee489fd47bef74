import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Card } from '@/components/Card';
import { SelectField } from '@/components/SelectField';
import { getTaxName, VENUE_MODE_LABELS, VENUE_MODES, type VenueMode } from '@/domain/venue';
import { FormMoneyField, FormSwitchRow, FormTextField } from '../fields';
import { createOptions } from '../options';
import { AUSTRALIAN_CURRENCY } from './venue.mapping';
import type { VenueFormValues } from './venue.schema';

const MODE_HINTS: Record<VenueMode, string> = {
  AU2026: 'Card surcharges ended in Australia on 1 October 2026.',
  GENERAL: 'For venues outside Australia, with or without a surcharge.',
};

export function VenueForm({ form }: { form: UseFormReturn<VenueFormValues> }) {
  const { control, setValue } = form;
  const [mode, currency] = useWatch({ control, name: ['mode', 'currency'] });

  function handleModeChange(selectedMode: VenueMode) {
    setValue('mode', selectedMode, { shouldDirty: true });
    if (selectedMode === 'AU2026') {
      setValue('currency', AUSTRALIAN_CURRENCY, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Card gap="$lg">
        <FormTextField control={control} name="name" label="Venue name" autoCapitalize="words" />
        <FormMoneyField
          control={control}
          name="monthlyCardTurnover"
          label="Monthly card turnover"
          hint="Card sales in a typical month, without cash. A rough figure is fine."
          currency={currency.toUpperCase()}
        />
      </Card>
      <Card gap="$lg" paddingBottom="$xs">
        <SelectField
          label="Region"
          hint={MODE_HINTS[mode]}
          options={createOptions(VENUE_MODES, VENUE_MODE_LABELS)}
          value={mode}
          onChange={handleModeChange}
        />
        <FormTextField
          control={control}
          name="currency"
          label="Currency"
          hint="A three-letter code, such as AUD, NZD or EUR."
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
        />
        <FormSwitchRow
          control={control}
          name="gstInclusive"
          label={`Menu prices include ${getTaxName(mode)}`}
          hint="Only changes the wording. The rise is the same."
        />
      </Card>
    </>
  );
}
