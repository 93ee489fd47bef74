import { XStack, YStack } from 'tamagui';

import { ResultCard } from '@/components/ResultCard';
import { Text } from '@/components/Text';
import { formatNumber } from '@/domain/count';
import type { ImportResult } from '@/domain/import/import-file';

/** The counts for the whole file. */
export function CountsCard({ label, result }: { label: string; result: ImportResult }) {
  const itemCount = result.items.length;
  const countsByLabel = {
    Sizes: result.variantCount,
    Extras: result.extraCount,
    'Rows skipped': result.skippedRows.length,
  };
  return (
    <ResultCard
      label={label}
      figure={formatNumber(itemCount)}
      unit={itemCount === 1 ? 'item' : 'items'}
    >
      <XStack flexWrap="wrap" columnGap="$xxl" rowGap="$sm">
        {Object.entries(countsByLabel).map(([countLabel, count]) => (
          <YStack key={countLabel} accessible>
            <Text variant="hint" color="$onResultMuted">
              {countLabel}
            </Text>
            <Text variant="statistic" color="$onResult">
              {formatNumber(count)}
            </Text>
          </YStack>
        ))}
      </XStack>
    </ResultCard>
  );
}
