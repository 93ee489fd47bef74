import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { updateStatement } from '@/database/statement.repository';
import type { Statement } from '@/domain/statement/statement';
import { BenchmarkFields } from '@/forms/statement/benchmark.form';
import {
  requiredBenchmarkSchema,
  type BenchmarkFormValues,
} from '@/forms/statement/benchmark.schema';
import { toBenchmark } from '@/forms/statement/statement.mapping';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

export function BenchmarkSheet({ statement, onClose }: { statement: Statement; onClose(): void }) {
  const form = useForm({
    resolver: yupResolver(requiredBenchmarkSchema),
    defaultValues: { benchmarkRate: '', benchmarkSource: '' },
  });
  const saveBenchmark = useDatabaseWrite(
    (transaction, values: BenchmarkFormValues) =>
      updateStatement(transaction, statement.id, { ...statement, benchmark: toBenchmark(values) }),
    {
      errorMessage: 'The benchmark could not be saved. What you typed is still here.',
      onSuccess: onClose,
    },
  );
  return (
    <Sheet
      title="Add a benchmark"
      subtitle="See what the gap is worth in a year."
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label="Save benchmark"
          isBusy={saveBenchmark.isRunning}
          onPress={form.handleSubmit(saveBenchmark.run)}
        />
      }
    >
      <FormProvider {...form}>
        <BenchmarkFields />
      </FormProvider>
    </Sheet>
  );
}
