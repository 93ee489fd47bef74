import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { size } from '@/theme/tokens';
import { FormMoneyField, FormTextField } from '../fields';
import { FormCategoryField } from '../category-field';
import { BLANK_OPTION } from './menu-item.mapping';
import type { MenuItemFormValues, OptionFormValues } from './menu-item.schema';
import { getNextKeyProps } from './next-key';
import { OptionList } from './OptionList';

interface MenuItemFormProps {
  form: UseFormReturn<MenuItemFormValues>;
  currency: string;
  categories: readonly string[];
  isNew: boolean;
}

export function MenuItemForm({ form, currency, categories, isNew }: MenuItemFormProps) {
  const { control, getValues, setValue } = form;
  const variants = useFieldArray({ control, name: 'variants' });
  const extras = useFieldArray({ control, name: 'extras' });
  const hasVariants = variants.fields.length > 0;

  function setOwnPriceFields(values: OptionFormValues) {
    for (const name of ['price', 'weeklyVolume', 'sku'] as const) {
      setValue(name, values[name], { shouldDirty: true });
    }
  }

  // The first size takes over the item's price, volume and SKU, and the last one hands them back.
  function handleAddVariant() {
    if (hasVariants) return variants.append(BLANK_OPTION);
    const { price, weeklyVolume, sku } = getValues();
    setOwnPriceFields(BLANK_OPTION);
    variants.append({ ...BLANK_OPTION, price, weeklyVolume, sku });
  }

  function handleRemoveVariant(index: number) {
    if (variants.fields.length === 1) setOwnPriceFields(getValues(`variants.${index}`));
    variants.remove(index);
  }

  return (
    <>
      <Card gap="$lg">
        <FormTextField
          control={control}
          name="name"
          label="Item name"
          autoFocus={isNew}
          {...(hasVariants ? {} : getNextKeyProps(form, 'price'))}
        />
        {hasVariants ? null : (
          <XStack gap="$sm">
            <View flex={1}>
              <FormMoneyField
                control={control}
                name="price"
                label="Price"
                currency={currency}
                {...getNextKeyProps(form, 'weeklyVolume')}
              />
            </View>
            <View flex={1}>
              <FormTextField
                control={control}
                name="weeklyVolume"
                label="Sold a week"
                placeholder="Optional"
                inputMode="numeric"
                {...getNextKeyProps(form, 'category')}
              />
            </View>
          </XStack>
        )}
        <FormCategoryField control={control} name="category" categories={categories} />
      </Card>
      <OptionList
        form={form}
        name="variants"
        fields={variants.fields}
        currency={currency}
        onAdd={handleAddVariant}
        onRemove={handleRemoveVariant}
      />
      <OptionList
        form={form}
        name="extras"
        fields={extras.fields}
        currency={currency}
        onAdd={() => extras.append(BLANK_OPTION)}
        onRemove={extras.remove}
      />
      <SectionHeader title="Details" />
      <Card gap="$lg">
        <FormTextField
          control={control}
          name="description"
          label="Description"
          hint="Printed under the name on a PDF menu."
          placeholder="Optional"
          multiline
          minHeight={size.discLarge}
        />
        {hasVariants ? null : (
          <FormTextField
            control={control}
            name="sku"
            label="SKU"
            hint="The item’s code in your till."
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Card>
    </>
  );
}
