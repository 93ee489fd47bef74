import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { CardSegment } from '@/components/Card';
import { ScreenList } from '@/components/ScreenBody';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { ParsedRow } from '@/domain/import/parse-rows';
import { formatMoney, formatSignedMoney } from '@/domain/money';

/** Returns the row's text and the one price that stands beside it, if it has just one. */
function describeRow(row: ParsedRow, currency: string) {
  const { name, category, variantLabel, extraLabel, prices, extraPriceCents } = row;
  const extraPrice = extraPriceCents === null ? '' : formatSignedMoney(extraPriceCents, currency);
  if (prices.length === 0 && extraLabel !== '') {
    return {
      title: extraLabel,
      details: [name ? `Extra for ${name}` : 'Extra'],
      price: extraPrice,
    };
  }
  const hasOnePrice = prices.length === 1;
  const sizes = hasOnePrice
    ? [prices[0]!.label]
    : prices.map(({ label, priceCents }) => `${label} ${formatMoney(priceCents, currency)}`.trim());
  const [title = 'No name', ...details] = [
    name,
    ...(prices.length === 0 ? [variantLabel] : sizes),
    `${extraLabel} ${extraPrice}`.trim(),
  ].filter(Boolean);
  const isUnnamed = name === '' && variantLabel === '';
  return {
    title: isUnnamed ? 'No name' : title,
    details: [...details, category].filter(Boolean),
    price: hasOnePrice ? formatMoney(prices[0]!.priceCents, currency) : '',
  };
}

function RowEntry({ row, currency }: { row: ParsedRow; currency: string }) {
  const { title, details, price } = describeRow(row, currency);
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
        {isSkipped || details.length > 0 ? (
          <Text variant="hint" color={isSkipped ? '$danger' : undefined}>
            {row.skipReason ?? details.join(' · ')}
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
