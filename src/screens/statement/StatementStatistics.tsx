import { XStack, YStack } from 'tamagui';

import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import type { StatementSummary } from '@/domain/statement/statement-summary';

export function StatementStatistics(props: { summary: StatementSummary; currency: string }) {
  const { summary, currency } = props;
  return (
    <>
      <XStack gap="$md">
        <Card flex={1}>
          <Statistic
            label="Cost per sale"
            value={formatMoney(summary.costPerTransactionCents, currency)}
          />
        </Card>
        <Card flex={1}>
          <Statistic
            label="Average sale"
            value={formatMoney(summary.averageTransactionCents, currency)}
          />
        </Card>
      </XStack>
      <Card>
        <XStack accessible alignItems="center" flexWrap="wrap" columnGap="$md">
          <YStack flexGrow={1} flexShrink={1} gap="$xxs">
            <Text variant="label">Fees in a year at this rate</Text>
            <Text variant="hint">
              On {formatWholeMoney(summary.yearlyTurnoverCents, currency)} of card sales
            </Text>
          </YStack>
          <Text variant="statistic">{formatWholeMoney(summary.yearlyFeesCents, currency)}</Text>
        </XStack>
      </Card>
    </>
  );
}
