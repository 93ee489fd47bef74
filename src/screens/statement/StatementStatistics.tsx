import { XStack } from 'tamagui';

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
      <Card gap="$xxs">
        <Statistic
          label="Fees in a year at this rate"
          value={formatWholeMoney(summary.yearlyFeesCents, currency)}
        />
        <Text variant="hint">
          On {formatWholeMoney(summary.yearlyTurnoverCents, currency)} of card sales
        </Text>
      </Card>
    </>
  );
}
