import { array, object, string, type InferType } from 'yup';

import { formatNumber } from '@/domain/count';
import { MAX_WEEKLY_VOLUME, type MenuItem } from '@/domain/menu/menu';
import { parseWeeklyVolume } from '@/domain/menu/weekly-volume';
import { createParsedRule, createPriceRule, MAX_NAME_LENGTH } from '../rules';

const MAX_DESCRIPTION_LENGTH = 500;

const VOLUME_MESSAGE = `Enter a whole number up to ${formatNumber(MAX_WEEKLY_VOLUME)}.`;

interface SchemaContext {
  currency: string;
  categories: readonly string[];
  /** Null for a new item. */
  item: MenuItem | null;
}

function listStoredTexts({ categories, item }: SchemaContext): string[] {
  if (!item) return [...categories];
  return [
    ...categories,
    item.name,
    item.description,
    item.sku,
    ...item.variants.flatMap((variant) => [variant.label, variant.sku]),
    ...item.extras.map((extra) => extra.label),
  ].filter((text) => text !== null);
}

export function createMenuItemSchema(context: SchemaContext) {
  // Imported text can be of any length, and must not block the saving of other changes.
  const storedTexts = new Set(listStoredTexts(context).map((text) => text.trim()));
  const createTextRule = (maxLength = MAX_NAME_LENGTH) =>
    string()
      .trim()
      .defined()
      .test(
        'length',
        `Use ${maxLength} characters or fewer.`,
        (text) => text.length <= maxLength || storedTexts.has(text),
      );
  const priceRule = createPriceRule(context.currency).required('Enter a price.');
  const volumeRule = createParsedRule(parseWeeklyVolume, VOLUME_MESSAGE);
  const createOptionsRule = (labelMessage: string) =>
    array(
      object({
        storedId: string().nullable().defined(),
        label: createTextRule().required(labelMessage),
        price: priceRule,
        weeklyVolume: volumeRule,
        sku: createTextRule(),
      }),
    ).defined();
  // The item's own price and volume are hidden while it has variants.
  const createOwnFieldRule = (rule: typeof volumeRule) =>
    string()
      .defined()
      .when('variants', ([variants], anyText) => (variants.length > 0 ? anyText : rule));

  return object({
    name: createTextRule().required('Enter a name for this item.'),
    category: createTextRule(),
    price: createOwnFieldRule(priceRule),
    weeklyVolume: createOwnFieldRule(volumeRule),
    description: createTextRule(MAX_DESCRIPTION_LENGTH),
    sku: createTextRule(),
    variants: createOptionsRule('Name this size.'),
    extras: createOptionsRule('Name this extra.'),
  });
}

export type MenuItemFormValues = InferType<ReturnType<typeof createMenuItemSchema>>;

/** A variant or an extra. An extra's `sku` stays blank. */
export type OptionFormValues = MenuItemFormValues['variants'][number];
