import { XStack, YStack } from 'tamagui';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RailDot } from '@/components/RailDot';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { RAIL_LABELS, type PaymentMix } from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { areCapsCounted, type RailSaving } from '@/domain/routing/savings';
import type { Venue } from '@/domain/venue';

function describeCap({ capRatePct }: RailSaving, { acquirerMarginPct }: Venue): string {
  if (capRatePct === null) return 'No cap';
  const margin = acquirerMarginPct === null ? 'your' : formatPercent(acquirerMarginPct);
  return `${formatPercent(capRatePct)} cap + ${margin} margin`;
}

function RateRow({ rail, venue }: { rail: RailSaving; venue: Venue }) {
  const isLowered = rail.yearlyCapSavingCents > 0;
  const isWithinCap = !isLowered && rail.capRatePct !== null && venue.acquirerMarginPct !== null;
  const [rateText, modelledRateText] = [rail.ratePct, rail.modelledRatePct].map((ratePct) =>
    formatPercent(ratePct),
  );
  return (
    <YStack accessible gap="$xxs" paddingVertical="$md">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <XStack alignItems="center" gap="$sm">
          <RailDot kind={rail.kind} />
          <Text variant="label">{RAIL_LABELS[rail.kind]}</Text>
        </XStack>
        <XStack alignItems="center" gap="$xs">
          {isLowered ? (
            <>
              <Text variant="hint" aria-label={`${rateText} now, down to`}>
                {rateText}
              </Text>
              <Icon name="arrow-forward" size="iconSmall" color="$textMuted" />
            </>
          ) : null}
          <Text variant="header">{modelledRateText}</Text>
        </XStack>
      </XStack>
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        {areCapsCounted(venue) ? <Text variant="hint">{describeCap(rail, venue)}</Text> : null}
        {isLowered ? (
          <Tag
            tone="success"
            label={`${formatWholeMoney(rail.yearlyCapSavingCents, venue.currency)} a year`}
          />
        ) : null}
        {isWithinCap ? <Tag tone="textMuted" label="Already within" /> : null}
      </XStack>
      {rail.fixedFeeCents > 0 ? (
        <Text variant="hint">Plus {formatMoney(rail.fixedFeeCents, venue.currency)} a sale</Text>
      ) : null}
    </YStack>
  );
}

interface RateTableProps {
  rails: readonly RailSaving[];
  venue: Venue;
  mix: PaymentMix;
}

/** Lists each rail that has sales, with its rate now and modelled. */
export function RateTable({ rails, venue, mix }: RateTableProps) {
  const isModelled = rails.some((rail) => rail.yearlyCapSavingCents > 0);
  const averageSale = formatMoney(mix.averageTransactionCents, venue.currency);
  const capHint = rails.some((rail) => rail.capRatePct !== null)
    ? ` A cap in cents is worked out on your ${averageSale} average sale.`
    : '';
  return (
    <>
      <SectionHeader
        title={isModelled ? 'Your rates, now and with the caps' : 'Your rates'}
        hint={`Of each card type’s sales.${capHint}`}
      />
      <ListCard>
        {rails
          .filter((rail) => rail.sharePct > 0)
          .map((rail) => (
            <RateRow key={rail.kind} rail={rail} venue={venue} />
          ))}
      </ListCard>
    </>
  );
}
