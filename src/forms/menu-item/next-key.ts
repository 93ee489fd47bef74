import type { FieldPath, UseFormReturn } from 'react-hook-form';

import type { MenuItemFormValues } from './menu-item.schema';

/** Returns the input props that make the keyboard's next key focus the field `nextName`. */
export function getNextKeyProps(
  form: UseFormReturn<MenuItemFormValues>,
  nextName: FieldPath<MenuItemFormValues>,
) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  } as const;
}
