import { useEffect } from 'react';
import {
  FormProvider,
  useFormState,
  useWatch,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { CARD_RAIL_KINDS, RAIL_LABELS } from '@/domain/payment-mix';
import { getPreviousMonthPeriod } from '@/domain/statement/period';
import { getTaxName, type VenueDetails } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { FormDateField } from '../date-field';
import { formatDateInput } from '../date-rule';
import { FieldRow } from '../field-row';
import { FormMoneyField, FormSwitchRow, FormTextField } from '../fields';
import { BenchmarkFields } from './benchmark.form';
import type { StatementFormValues } from './statement.schema';

type StatementFormApi = UseFormReturn<StatementFormValues>;

const RAIL_FIELD_LABELS = { ...RAIL_LABELS, OTHER: 'Other card' };

/** Many rules compare two fields, and React Hook Form revalidates only the one that changed. */
function useFullRevalidation({ control, subscribe, trigger }: StatementFormApi) {
  const { isSubmitted } = useFormState({ control });
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
}

function PeriodFields({ form: { control, setValue } }: { form: StatementFormApi }) {
  const today = useToday();

  function handleLastMonth() {
    const period = getPreviousMonthPeriod(today);
    setValue('periodStart', formatDateInput(period.periodStart), { shouldDirty: true });
    setValue('periodEnd', formatDateInput(period.periodEnd), { shouldDirty: true });
  }

  return (
    <>
      <SectionHeader
        title="Period"
        hint="At the top of your statement’s first page."
        accessory={
          <Button label="Last month" variant="tonal" size="small" onPress={handleLastMonth} />
        }
      />
      <Card>
        <FieldRow>
          <FormDateField
            control={control}
            name="periodStart"
            label="First day"
            hint="Such as 1/11/2026"
          />
          <FormDateField
            control={control}
            name="periodEnd"
            label="Last day"
            hint="Such as 30/11/2026"
          />
        </FieldRow>
      </Card>
    </>
  );
}

function RailFields(props: { control: Control<StatementFormValues>; currency: string }) {
  const hasRails = useWatch({ control: props.control, name: 'hasRails' });
  return (
    <Card paddingTop="$xs" paddingBottom={hasRails ? '$lg' : '$xs'}>
      <FormSwitchRow
        control={props.control}
        name="hasRails"
        label="Split by card type"
        hint="Optional. From the table of card types. Leave blank what it doesn’t show."
      />
      {hasRails
        ? CARD_RAIL_KINDS.map((kind, index) => (
            <FieldRow key={kind}>
              {(['sales', 'fees'] as const).map((column) => (
                <FormMoneyField
                  key={column}
                  {...props}
                  name={`rails.${index}.${column}`}
                  label={`${RAIL_FIELD_LABELS[kind]} ${column}`}
                />
              ))}
            </FieldRow>
          ))
        : null}
    </Card>
  );
}

export function StatementForm({ form, venue }: { form: StatementFormApi; venue: VenueDetails }) {
  const { control } = form;
  const { currency } = venue;
  useFullRevalidation(form);
  return (
    <>
      <PeriodFields form={form} />
      <SectionHeader title="Totals" />
      <Card gap="$lg">
        <FormMoneyField
          control={control}
          name="turnover"
          label="Card turnover"
          hint="In the summary, as total sales or net card sales."
          currency={currency}
        />
        <FormMoneyField
          control={control}
          name="totalFees"
          label="Total fees"
          hint={`At the end of the fee summary. Include ${getTaxName(venue.mode)} and terminal rental.`}
          currency={currency}
        />
        <FormTextField
          control={control}
          name="transactionCount"
          label="Number of sales"
          hint="Beside total sales, often called transactions."
          inputMode="numeric"
        />
      </Card>
      <RailFields control={control} currency={currency} />
      <SectionHeader title="Benchmark" hint="Optional. A rate to compare yours with." />
      <Card gap="$lg">
        <FormProvider {...form}>
          <BenchmarkFields />
        </FormProvider>
      </Card>
    </>
  );
}
