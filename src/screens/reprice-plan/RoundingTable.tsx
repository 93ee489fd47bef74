import { useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatPercent } from '@/domain/percent';
import type { RuleOutcome } from '@/domain/pricing/plan';
import { getRoundingRuleLabel, ROUNDING_RULES } from '@/domain/pricing/rounding';
import { formatCoverage, getCoverageTone } from '../plan-parts/plan-text';
import type { Plan } from './usePlan';

const COLUMN_STYLE = {
  minWidth: '$column',
  justifyContent: 'flex-end',
  alignItems: 'center',
} as const;

function RuleFigures({ outcome }: { outcome: RuleOutcome }) {
  const { coveragePct, largestRisePct, averageRisePct } = outcome;
  return (
    <XStack gap="$sm">
      <XStack alignItems="center">
        <Text variant="hint">{formatPercent(largestRisePct, 1)}</Text>
      </XStack>
      <XStack {...COLUMN_STYLE}>
        {coveragePct === null ? (
          <Text variant="hint">{formatPercent(averageRisePct, 1)}</Text>
        ) : (
          <Tag label={formatCoverage(coveragePct)} tone={getCoverageTone(coveragePct)} />
        )}
      </XStack>
    </XStack>
  );
}

export function RoundingTable({ plan }: { plan: Plan }) {
  const { choices, updateChoices, outcomes, outcome, venue } = plan;
  const [isFolded, setIsFolded] = useState(false);
  const visibleRules = isFolded ? [choices.roundingRule] : ROUNDING_RULES;

  return (
    <YStack gap="$sm">
      <SectionHeader
        title="Rounding"
        accessory={
          <XStack gap="$sm" paddingRight="$lg" flexShrink={1}>
            <Text variant="hint">Largest rise</Text>
            <XStack {...COLUMN_STYLE}>
              <Text variant="hint">{outcome.coveragePct === null ? 'Average' : 'Covers'}</Text>
            </XStack>
          </XStack>
        }
      />
      <YStack role="radiogroup" aria-label="Rounding">
        <ListCard>
          {visibleRules.map((rule) => (
            <RadioRow
              key={rule}
              label={getRoundingRuleLabel(rule, venue.currency)}
              isSelected={rule === choices.roundingRule}
              onSelect={() =>
                isFolded ? setIsFolded(false) : updateChoices({ roundingRule: rule })
              }
              trailing={<RuleFigures outcome={outcomes[rule]} />}
            />
          ))}
          <YStack paddingTop="$xs">
            <Button
              label={isFolded ? 'Compare all six' : 'Hide the others'}
              icon={isFolded ? 'expand-more' : 'expand-less'}
              variant="plain"
              size="small"
              onPress={() => setIsFolded(!isFolded)}
            />
          </YStack>
        </ListCard>
      </YStack>
    </YStack>
  );
}
