import { useController, type FieldValues } from 'react-hook-form';
import { YStack } from 'tamagui';

import { ChipGroup } from '@/components/ChipGroup';
import { resolveCategory, suggestCategories } from '@/domain/menu/category';
import { FormTextField, type Binding } from './fields';

export function FormCategoryField<Values extends FieldValues>(
  props: Binding<Values> & { categories: readonly string[] },
) {
  const { control, name, categories } = props;
  const { field } = useController({ control, name });
  const text: string = field.value;
  const suggestions = suggestCategories(categories, text);
  return (
    <YStack gap="$sm">
      <FormTextField
        control={control}
        name={name}
        label="Category"
        placeholder={suggestions.length > 0 ? 'Pick one or type your own' : 'Such as Coffee'}
      />
      {suggestions.length > 0 ? (
        <ChipGroup
          label="Existing categories"
          options={suggestions.map((category) => ({ value: category, label: category }))}
          value={resolveCategory(categories, text.trim())}
          onChange={field.onChange}
          isOnSurface
        />
      ) : null}
    </YStack>
  );
}
