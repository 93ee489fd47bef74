import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { formatSignedPercent } from '@/domain/percent';
import {
  isComparisonOnly,
  SCENARIO_LABELS,
  SCENARIOS,
  type Scenario,
} from '@/domain/pricing/scenario';
import {
  REFERENCE_SALES_CENTS,
  type ScenarioComparison,
} from '@/domain/pricing/scenario-comparison';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { size, space } from '@/theme/tokens';

/** Multiplied by the text scale, so that the cards stack before a figure breaks across lines. */
const MIN_CARD_WIDTH = size.columnWide + 2 * space.lg;

interface ScenarioCardsProps {
  venue: Venue;
  comparison: ScenarioComparison;
}

function ScenarioCard({
  venue,
  comparison,
  scenario,
}: ScenarioCardsProps & { scenario: Scenario }) {
  const { currency, mode } = venue;
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { upliftPct, netTake } = comparison.scenarios[scenario];
  const isForComparison = isComparisonOnly(scenario, mode, today);
  const isOnlyChoice = !isForComparison && isComparisonOnly('SURCHARGE', mode, today);
  return (
    <Card
      accessible
      role="group"
      testID={`scenario-${scenario}`}
      flexGrow={1}
      flexShrink={1}
      flexBasis={MIN_CARD_WIDTH * fontScale}
      padding={space.lg - size.outline}
      borderWidth={size.outline}
      borderColor={isOnlyChoice ? '$primary' : '$transparent'}
    >
      <YStack flexGrow={1} gap="$xs">
        <Text variant="header">{SCENARIO_LABELS[scenario]}</Text>
        <XStack flexWrap="wrap" gap="$xs">
          {upliftPct > 0 ? <Tag label={`Prices ${formatSignedPercent(upliftPct)}`} /> : null}
          {upliftPct === 0 && !isForComparison ? <Tag label="Same prices" /> : null}
          {isForComparison ? <Tag label="Comparison only" tone="warning" /> : null}
        </XStack>
      </YStack>
      <Statistic
        label={`You keep per ${formatWholeMoney(REFERENCE_SALES_CENTS, currency)}`}
        value={formatMoney(netTake.perReferenceSalesCents, currency)}
      />
      <Statistic
        label="Per average sale"
        value={formatMoney(netTake.perTransactionCents, currency)}
      />
    </Card>
  );
}

export function ScenarioCards(props: ScenarioCardsProps) {
  return (
    <XStack flexWrap="wrap" gap="$md">
      {SCENARIOS.map((scenario) => (
        <ScenarioCard key={scenario} scenario={scenario} {...props} />
      ))}
    </XStack>
  );
}
