import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { YStack } from 'tamagui';

import { DividedList } from '@/components/Card';
import { RadioRow } from '@/components/RadioRow';
import { ResultCard, ResultLink } from '@/components/ResultCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/date';
import type { SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { describeChoices, formatRaisedShare } from '../plan-parts/plan-text';

function formatSavedTime({ createdAt }: SavedPlanSummary): string {
  return `${formatDate(createdAt)}, ${format(parseISO(createdAt), 'h:mm aaa')}`;
}

function describeRises({ raisedCount, lineCount }: SavedPlanSummary): string {
  return `${formatRaisedShare(raisedCount, lineCount)} raised`;
}

interface PlanCardProps {
  plan: SavedPlanSummary;
  /** The plans that may be exported, `plan` included. */
  plans: readonly SavedPlanSummary[];
  currency: string;
  onSelect(planId: string): void;
}

export function PlanCard({ plan, plans, currency, onSelect }: PlanCardProps) {
  const [isChoosing, setIsChoosing] = useState(false);

  function handleSelect(planId: string) {
    setIsChoosing(false);
    onSelect(planId);
  }

  return (
    <>
      <ResultCard
        label={`Plan of ${formatSavedTime(plan)}`}
        figure={describeRises(plan)}
        labelAccessory={
          plans.length > 1 ? (
            <ResultLink
              label="Change"
              accessibilityLabel="Change plan"
              icon="expand-more"
              onPress={() => setIsChoosing(true)}
            />
          ) : null
        }
      >
        <Text color="$onResult">{describeChoices(plan, currency)}</Text>
      </ResultCard>
      {isChoosing ? (
        <Sheet title="Which plan?" onClose={() => setIsChoosing(false)}>
          <YStack role="radiogroup" aria-label="Saved plans">
            <DividedList>
              {plans.map((option) => (
                <RadioRow
                  key={option.id}
                  label={formatSavedTime(option)}
                  hint={`${describeRises(option)}\n${describeChoices(option, currency)}`}
                  isSelected={option.id === plan.id}
                  onSelect={() => handleSelect(option.id)}
                />
              ))}
            </DividedList>
          </YStack>
        </Sheet>
      ) : null}
    </>
  );
}
