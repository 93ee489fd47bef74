import { XStack } from 'tamagui';

import { Block } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatNumber } from '@/domain/count';
import { formatWeeklyVolume } from '@/domain/menu/item-summary';
import type { Extra, MenuItem, Variant } from '@/domain/menu/menu';
import { formatMoney } from '@/domain/money';

/** An item is one row of the list, so its options are not virtualised. */
const MAX_LISTED_OPTIONS = 12;
const MAX_DESCRIPTION_LINES = 4;

interface OptionBlockProps {
  title: string;
  options: readonly (Variant | Extra)[];
  currency: string;
}

function OptionBlock({ title, options, currency }: OptionBlockProps) {
  if (options.length === 0) return null;
  const unlistedOptions = options.slice(MAX_LISTED_OPTIONS);
  return (
    <Block>
      <Text variant="tag" color="$textMuted">
        {title}
      </Text>
      {options.slice(0, MAX_LISTED_OPTIONS).map((option) => (
        <XStack key={option.id} accessible alignItems="baseline" gap="$md">
          <XStack flex={1} alignItems="baseline" flexWrap="wrap" columnGap="$sm">
            <Text>{option.label}</Text>
            <Text variant="hint">{formatWeeklyVolume(option.weeklyVolume)}</Text>
          </XStack>
          <Text variant="label">{formatMoney(option.priceCents, currency)}</Text>
        </XStack>
      ))}
      {unlistedOptions.length > 0 ? (
        <Text variant="hint">{formatNumber(unlistedOptions.length)} more under Edit</Text>
      ) : null}
    </Block>
  );
}

export function ItemDetails({ item, currency }: { item: MenuItem; currency: string }) {
  const notes = [item.description, item.sku && `SKU ${item.sku}`].filter(Boolean).join(' · ');
  return (
    <>
      {notes ? (
        <Text variant="hint" numberOfLines={MAX_DESCRIPTION_LINES}>
          {notes}
        </Text>
      ) : null}
      <OptionBlock title="Sizes" options={item.variants} currency={currency} />
      <OptionBlock title="Extras" options={item.extras} currency={currency} />
    </>
  );
}
