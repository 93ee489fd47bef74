import { object, string, type InferType } from 'yup';

import { createNameRule, rateRule } from '../rules';

/** Accepts both fields filled in, or both blank. */
export const benchmarkSchema = object({
  benchmarkRate: rateRule.test(
    'has-rate',
    'Enter the rate, or clear its source.',
    (text, { parent }) => text !== '' || parent.benchmarkSource === '',
  ),
  benchmarkSource: string()
    .trim()
    .defined()
    .when('benchmarkRate', {
      is: Boolean,
      then: () => createNameRule('Say where this rate comes from.'),
    }),
});

export const requiredBenchmarkSchema = benchmarkSchema.shape({
  benchmarkRate: rateRule.required('Enter a rate to compare yours with.'),
});

export type BenchmarkFormValues = InferType<typeof benchmarkSchema>;
