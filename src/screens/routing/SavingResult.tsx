import { useState } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ResultCard, ResultLink } from '@/components/ResultCard';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import type { Savings } from '@/domain/routing/savings';
import { describeCapSaving, describeRoutingSaving, describeTotal } from './saving-messages';
import { WorkingSheet } from './WorkingSheet';

interface SavingRowProps {
  title: string;
  yearlyCents: number | null;
  currency: string;
  description: string;
}

function SavingRow({ title, yearlyCents, currency, description }: SavingRowProps) {
  return (
    <YStack accessible gap="$xxs" paddingVertical="$md">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Text variant="label">{title}</Text>
        {yearlyCents === null ? (
          <Text color="$textMuted">No estimate</Text>
        ) : (
          <Text variant="header">{formatMoney(yearlyCents, currency)}</Text>
        )}
      </XStack>
      <Text variant="hint">{description}</Text>
    </YStack>
  );
}

function describeFigure({ caps, routing, totalYearlyCents }: Savings, currency: string) {
  if (totalYearlyCents) {
    const figure = formatWholeMoney(totalYearlyCents, currency);
    return { label: 'You could save about', figure, unit: 'a year' };
  }
  const isComplete = caps.yearlyCents !== null && routing.yearlyCents !== null;
  return { label: 'Yearly saving', figure: isComplete ? 'No saving found' : 'No estimate yet' };
}

interface SavingResultProps {
  savings: Savings;
  currency: string;
  /** Leads to the input that the estimate lacks. */
  nextStep: { label: string; onPress(): void } | null;
}

/** The total, then its split into caps and routing. */
export function SavingResult({ savings, currency, nextStep }: SavingResultProps) {
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  return (
    <>
      <ResultCard
        {...describeFigure(savings, currency)}
        labelAccessory={
          savings.totalYearlyCents ? (
            <ResultLink label="Show working" onPress={() => setIsWorkingOpen(true)} />
          ) : null
        }
      >
        <Text color="$onResult">{describeTotal(savings)}</Text>
        {nextStep ? (
          <View paddingTop="$xs">
            <Button {...nextStep} variant="onResult" size="medium" />
          </View>
        ) : null}
      </ResultCard>
      <ListCard>
        <SavingRow
          title="Interchange caps"
          yearlyCents={savings.caps.yearlyCents}
          currency={currency}
          description={describeCapSaving(savings)}
        />
        <SavingRow
          title="Least-cost routing"
          yearlyCents={savings.routing.yearlyCents}
          currency={currency}
          description={describeRoutingSaving(savings)}
        />
      </ListCard>
      {isWorkingOpen ? (
        <WorkingSheet
          savings={savings}
          currency={currency}
          onClose={() => setIsWorkingOpen(false)}
        />
      ) : null}
    </>
  );
}
