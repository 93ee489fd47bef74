import { resolveCategory } from '@/domain/menu/category';
import type { MenuItemEdit } from '@/domain/menu/item-edit';
import type { Extra, MenuItem } from '@/domain/menu/menu';
import { parseWeeklyVolume, toVolumeText } from '@/domain/menu/weekly-volume';
import { formatDecimalAmount, parsePriceCents } from '@/domain/money';
import { parseValidated } from '../rules';
import type { MenuItemFormValues, OptionFormValues } from './menu-item.schema';

const BLANK_PRICE_FIELDS = { price: '', weeklyVolume: '', sku: '' };

export const BLANK_OPTION: OptionFormValues = { storedId: null, label: '', ...BLANK_PRICE_FIELDS };

export function createBlankItemValues(category: string): MenuItemFormValues {
  return { name: '', category, description: '', ...BLANK_PRICE_FIELDS, variants: [], extras: [] };
}

function toPriceFields(holder: { priceCents: number; weeklyVolume: number; sku?: string | null }) {
  return {
    price: formatDecimalAmount(holder.priceCents),
    weeklyVolume: toVolumeText(holder.weeklyVolume),
    sku: holder.sku ?? '',
  };
}

function toOptionValues(option: Extra): OptionFormValues {
  return { storedId: option.id, label: option.label, ...toPriceFields(option) };
}

export function toMenuItemFormValues(item: MenuItem): MenuItemFormValues {
  return {
    name: item.name,
    category: item.category,
    description: item.description ?? '',
    ...toPriceFields(item),
    variants: item.variants.map(toOptionValues),
    extras: item.extras.map(toOptionValues),
  };
}

function parsePriceFields(values: { price: string; weeklyVolume: string }) {
  return {
    priceCents: parseValidated(parsePriceCents, values.price),
    weeklyVolume: parseValidated(parseWeeklyVolume, values.weeklyVolume),
  };
}

function toOptionEdit(values: OptionFormValues) {
  return { id: values.storedId, label: values.label, ...parsePriceFields(values) };
}

/** An item with variants takes the first one's price as its own, and a volume of 0. */
export function toMenuItemEdit(
  values: MenuItemFormValues,
  categories: readonly string[],
): MenuItemEdit {
  const [firstVariant] = values.variants;
  return {
    name: values.name,
    category: resolveCategory(categories, values.category),
    description: values.description || null,
    sku: values.sku || null,
    ...parsePriceFields(firstVariant ? { price: firstVariant.price, weeklyVolume: '' } : values),
    variants: values.variants.map((variant) => ({
      ...toOptionEdit(variant),
      sku: variant.sku || null,
    })),
    extras: values.extras.map(toOptionEdit),
  };
}
