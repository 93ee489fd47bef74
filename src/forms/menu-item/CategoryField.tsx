import { useWatch, type UseFormReturn } from 'react-hook-form';
import { YStack } from 'tamagui';

import { ChipGroup } from '@/components/ChipGroup';
import { resolveCategory, suggestCategories } from '@/domain/menu/category';
import { FormTextField } from '../fields';
import type { MenuItemFormValues } from './menu-item.schema';

interface CategoryFieldProps {
  form: UseFormReturn<MenuItemFormValues>;
  categories: readonly string[];
}

export function CategoryField({ form: { control, setValue }, categories }: CategoryFieldProps) {
  const text = useWatch({ control, name: 'category' });
  const suggestions = suggestCategories(categories, text);
  return (
    <YStack gap="$sm">
      <FormTextField
        control={control}
        name="category"
        label="Category"
        placeholder={suggestions.length > 0 ? 'Pick one or type your own' : 'Such as Coffee'}
      />
      {suggestions.length > 0 ? (
        <ChipGroup
          label="Existing categories"
          options={suggestions.map((category) => ({ value: category, label: category }))}
          value={resolveCategory(categories, text.trim())}
          onChange={(category) =>
            setValue('category', category, { shouldDirty: true, shouldValidate: true })
          }
          isOnSurface
        />
      ) : null}
    </YStack>
  );
}
