import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Venue } from '@/domain/venue';
import { mergeStoredChanges, toPaymentMixFormValues } from './payment-mix.mapping';
import { paymentMixSchema, type PaymentMixFormValues } from './payment-mix.schema';

export type PaymentMixFormApi = UseFormReturn<PaymentMixFormValues>;

/** Creates the form and keeps it in sync with `venue`, which other screens also write to. */
export function usePaymentMixForm({ paymentMix, acquirerMarginPct }: Venue): PaymentMixFormApi {
  const storedValues = useMemo(
    () => toPaymentMixFormValues({ paymentMix, acquirerMarginPct }),
    [paymentMix, acquirerMarginPct],
  );
  const form = useForm({
    resolver: yupResolver(paymentMixSchema),
    defaultValues: storedValues,
    mode: 'onTouched',
  });
  const { getValues, reset } = form;
  const syncedValuesRef = useRef(storedValues);

  useEffect(() => {
    if (syncedValuesRef.current === storedValues) return;
    const mergedValues = mergeStoredChanges(getValues(), syncedValuesRef.current, storedValues);
    syncedValuesRef.current = storedValues;
    // The first reset replaces the defaults that `isDirty` compares against.
    reset(storedValues);
    reset(mergedValues, { keepDefaultValues: true });
  }, [storedValues, getValues, reset]);

  return form;
}
