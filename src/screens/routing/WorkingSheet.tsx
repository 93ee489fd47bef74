import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Block, DividedList } from '@/components/Card';
import { FigureRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { RAIL_LABELS } from '@/domain/payment-mix';
import { formatDecimalRate } from '@/domain/percent';
import type { Savings } from '@/domain/routing/savings';

function describeProduct(salesCents: number, fromPct: number, toPct: number, currency: string) {
  const difference = `${formatDecimalRate(fromPct)}% − ${formatDecimalRate(toPct)}%`;
  return `${formatWholeMoney(salesCents, currency)} × (${difference})`;
}

function WorkingSection(props: { title: string; hint: string; children: ReactNode }) {
  return (
    <YStack gap="$sm">
      <YStack gap="$xxs">
        <Text role="heading" variant="label">
          {props.title}
        </Text>
        <Text variant="hint">{props.hint}</Text>
      </YStack>
      <Block paddingVertical="$xs">
        <DividedList>{props.children}</DividedList>
      </Block>
    </YStack>
  );
}

interface WorkingSheetProps {
  savings: Savings;
  currency: string;
  onClose(): void;
}

export function WorkingSheet({ savings, currency, onClose }: WorkingSheetProps) {
  const { caps, routing, rails, totalYearlyCents } = savings;
  return (
    <Sheet title="How the saving adds up" onClose={onClose}>
      {caps.reason === null ? (
        <WorkingSection
          title="Interchange caps"
          hint="A year’s sales on each card type, times the drop in its rate."
        >
          {rails
            .filter((rail) => rail.yearlyCapSavingCents > 0)
            .map((rail) => (
              <FigureRow
                key={rail.kind}
                label={RAIL_LABELS[rail.kind]}
                hint={describeProduct(
                  rail.yearlySalesCents,
                  rail.ratePct,
                  rail.modelledRatePct,
                  currency,
                )}
                value={formatMoney(rail.yearlyCapSavingCents, currency)}
              />
            ))}
        </WorkingSection>
      ) : null}
      {routing.reason === null ? (
        <WorkingSection
          title="Least-cost routing"
          hint="A year’s dual-network sales, times the gap in cost. Costs include any fee per sale and come after any cap, so no dollar is counted twice."
        >
          <FigureRow
            label={`${RAIL_LABELS[routing.fromRail.kind]} to ${RAIL_LABELS[routing.toRail.kind]}`}
            hint={describeProduct(
              routing.yearlyMovedSalesCents,
              routing.fromRail.modelledAllInRatePct,
              routing.toRail.modelledAllInRatePct,
              currency,
            )}
            value={formatMoney(routing.yearlyCents, currency)}
          />
        </WorkingSection>
      ) : null}
      <YStack paddingHorizontal="$lg">
        <FigureRow
          label="Total a year"
          value={formatMoney(totalYearlyCents ?? 0, currency)}
          isTotal
        />
      </YStack>
    </Sheet>
  );
}
