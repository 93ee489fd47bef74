import type { UseFormReturn } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { space, typeScale } from '@/theme/tokens';
import { FormMoneyField, FormTextField } from '../fields';
import type { MenuItemFormValues } from './menu-item.schema';
import { getNextKeyProps } from './next-key';

/** Lowers the remove button past the field's label, to the middle of its box. */
const REMOVE_BUTTON_OFFSET = typeScale.hint.lineHeight + space.xs + space.xxs;

interface OptionCardProps {
  form: UseFormReturn<MenuItemFormValues>;
  name: 'variants' | 'extras';
  index: number;
  currency: string;
  onRemove(): void;
}

export function OptionCard({ form, name, index, currency, onRemove }: OptionCardProps) {
  const { control } = form;
  const isVariant = name === 'variants';
  const path = `${name}.${index}` as const;
  const title = `${isVariant ? 'Size' : 'Extra'} ${index + 1}`;
  return (
    <Card>
      <XStack gap="$sm">
        <View flex={1}>
          <FormTextField
            control={control}
            name={`${path}.label`}
            label={title}
            aria-label={`${title} name`}
            {...getNextKeyProps(form, `${path}.price`)}
          />
        </View>
        <View flex={1}>
          <FormMoneyField
            control={control}
            name={`${path}.price`}
            label="Price"
            aria-label={`${title} price`}
            currency={currency}
            {...getNextKeyProps(form, `${path}.weeklyVolume`)}
          />
        </View>
      </XStack>
      <XStack gap="$sm">
        <View flex={1}>
          <FormTextField
            control={control}
            name={`${path}.weeklyVolume`}
            label="Sold a week"
            aria-label={`${title} sold a week`}
            placeholder="Optional"
            inputMode="numeric"
            enterKeyHint="done"
          />
        </View>
        <XStack flex={1} justifyContent="flex-end">
          {isVariant ? (
            <View flex={1}>
              <FormTextField
                control={control}
                name={`${path}.sku`}
                label="SKU"
                aria-label={`${title} SKU`}
                placeholder="Optional"
                autoCapitalize="none"
                autoCorrect={false}
              />
            </View>
          ) : null}
          <View marginTop={REMOVE_BUTTON_OFFSET} marginRight={-space.md}>
            <IconButton
              icon="delete-outline"
              label={`Remove ${title.toLowerCase()}`}
              variant="plain"
              onPress={onRemove}
            />
          </View>
        </XStack>
      </XStack>
    </Card>
  );
}
