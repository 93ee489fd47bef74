import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '@/components/SelectField';
import { SwitchRow, type SwitchRowProps } from '@/components/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { getCurrencySymbol } from '@/domain/money';

export interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type FormTextFieldProps<Values extends FieldValues> = Binding<Values> & Omit<TextFieldProps, 'ref'>;

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { control, name, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}

export function FormMoneyField<Values extends FieldValues>(
  props: FormTextFieldProps<Values> & { currency: string },
) {
  const { currency, ...fieldProps } = props;
  return <FormTextField inputMode="decimal" unit={getCurrencySymbol(currency)} {...fieldProps} />;
}

export function FormPercentField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  return <FormTextField inputMode="decimal" unit="%" {...props} />;
}

export function FormSelectField<Values extends FieldValues>(
  props: Binding<Values> & Omit<SelectFieldProps<string>, 'value' | 'onChange'>,
) {
  const { control, name, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues>(
  props: Binding<Values> & Omit<SwitchRowProps, 'isOn' | 'onChange'>,
) {
  const { control, name, ...rowProps } = props;
  const { field } = useController({ control, name });
  return <SwitchRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
