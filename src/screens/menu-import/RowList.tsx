import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { CardSegment } from '@/components/Card';
import { ScreenList } from '@/components/ScreenBody';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ParsedRow } from '@/domain/import/parse-rows';
import { formatMoney, formatSignedMoney } from '@/domain/money';

/** Returns the row's text, and the price that stands beside it when it has just one. */
function describeRow(row: ParsedRow, currency: string) {
  const { name, category, variantLabel, extraLabel, prices, extraPriceCents } = row;
  const extraPrice = extraPriceCents === null ? '' : formatSignedMoney(extraPriceCents, currency);
  if (prices.length === 0 && extraLabel !== '') {
    return { title: extraLabel, detail: name ? `Extra for ${name}` : 'Extra', price: extraPrice };
  }
  const onlyPrice = prices.length === 1 ? prices[0] : undefined;
  const sizeTexts = onlyPrice
    ? [onlyPrice.label]
    : prices.map(({ label, priceCents }) => `${label} ${formatMoney(priceCents, currency)}`);
  const details = name
    ? [...sizeTexts, `${extraLabel} ${extraPrice}`, category]
    : ['Size of the item above', ...(onlyPrice ? [] : sizeTexts)];
  return {
    title: name || variantLabel || 'Unnamed item',
    detail: details
      .map((text) => text.trim())
      .filter(Boolean)
      .join(' · '),
    price: onlyPrice ? formatMoney(onlyPrice.priceCents, currency) : '',
  };
}

function RowEntry({ row, currency }: { row: ParsedRow; currency: string }) {
  const { title, detail, price } = describeRow(row, currency);
  const isSkipped = row.skipReason !== null;
  return (
    <XStack accessible alignItems="center" gap="$md" minHeight="$row" paddingVertical="$md">
      <View minWidth="$icon">
        <Text
          aria-label={`Row ${row.rowNumber}`}
          variant="hint"
          color={isSkipped ? '$danger' : undefined}
        >
          {row.rowNumber}
        </Text>
      </View>
      <YStack flex={1} gap="$xxs">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {isSkipped || detail !== '' ? (
          <Text variant="hint" color={isSkipped ? '$danger' : undefined}>
            {row.skipReason ?? detail}
          </Text>
        ) : null}
      </YStack>
      <XStack>
        {isSkipped ? <Tag label="Skipped" tone="danger" /> : <Text variant="label">{price}</Text>}
      </XStack>
    </XStack>
  );
}

interface RowListProps {
  rows: readonly ParsedRow[];
  currency: string;
  /** Scrolls above the rows, spaced as cards. */
  children: ReactNode;
}

/** Lists rows of the file by number, with each one's price or the reason why it is skipped. */
export function RowList({ rows, currency, children }: RowListProps) {
  return (
    <ScreenList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      ListHeaderComponent={
        <YStack gap="$md" paddingBottom="$md">
          {children}
        </YStack>
      }
      renderItem={({ item: row, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <RowEntry row={row} currency={currency} />
        </CardSegment>
      )}
    />
  );
}
