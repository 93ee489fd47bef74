import { useFormContext } from 'react-hook-form';

import { FormPercentField, FormTextField } from '../fields';
import type { BenchmarkFormValues } from './benchmark.schema';

/** Binds to the nearest `FormProvider`, whose values must include `BenchmarkFormValues`. */
export function BenchmarkFields() {
  const { control } = useFormContext<BenchmarkFormValues>();
  return (
    <>
      <FormPercentField
        control={control}
        name="benchmarkRate"
        label="Benchmark rate"
        hint="From a provider’s pricing page or a quote."
      />
      <FormTextField
        control={control}
        name="benchmarkSource"
        label="Benchmark source"
        hint="Who offers that rate, and where you saw it."
      />
    </>
  );
}
