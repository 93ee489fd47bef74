import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { CARD_RAIL_KINDS } from '@/domain/payment-mix';
import type { Venue } from '@/domain/venue';
import { mergeStoredChanges, toPaymentMixFormValues } from './payment-mix.mapping';
import { paymentMixSchema, type PaymentMixFormValues } from './payment-mix.schema';

export type PaymentMixFormApi = UseFormReturn<PaymentMixFormValues>;

/** The fields whose rules also read other fields. */
const DEPENDENT_FIELD_NAMES = CARD_RAIL_KINDS.flatMap(
  (_, index) => [`cardRails.${index}.rate`, `cardRails.${index}.fixedFee`] as const,
);

/** Clears a field's error when an edit to another field resolves it. */
function useDependentRevalidation({ subscribe, getFieldState, trigger }: PaymentMixFormApi) {
  useEffect(() => {
    function revalidateFields() {
      const invalidNames = DEPENDENT_FIELD_NAMES.filter((name) => getFieldState(name).invalid);
      if (invalidNames.length > 0) void trigger(invalidNames);
    }
    return subscribe({ formState: { values: true }, callback: revalidateFields });
  }, [subscribe, getFieldState, trigger]);
}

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
  useDependentRevalidation(form);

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
