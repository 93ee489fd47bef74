import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { parseDayFirstDate } from '@/domain/parse-date';
import { FormTextField } from './fields';

/**
 * A date typed as text and checked by `dateRule`. Once the text parses, the date in words replaces
 * `hint`, which shows whether the day and month were read in the intended order.
 */
export function FormDateField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values>>,
) {
  const { hint = 'Day first, such as 1/11/2026.', ...fieldProps } = props;
  const text: string = useWatch({ control: props.control, name: props.name });
  const date = parseDayFirstDate(text);
  return (
    <FormTextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={date ? format(parseISO(date), 'EEE d MMMM yyyy') : hint}
      {...fieldProps}
    />
  );
}
