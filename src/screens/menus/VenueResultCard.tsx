import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { ResultCard } from '@/components/ResultCard';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/count';
import { formatShortDate, type IsoDate } from '@/domain/date';
import type { MenuSummary } from '@/domain/menu/menu';
import { formatWholeMoney } from '@/domain/money';
import type { PaymentMix } from '@/domain/payment-mix';
import { formatPercent, formatSignedPercent } from '@/domain/percent';
import { calculateBaseUplift, calculateMonthlyLossCents } from '@/domain/pricing/uplift';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';

interface VenueResultCardProps {
  venue: Venue;
  mix: PaymentMix;
  /** The menus that have items. */
  menus: readonly MenuSummary[];
  onPlan?(): void;
}

function describeResult({ venue, mix, menus }: VenueResultCardProps, today: IsoDate) {
  const repricedTimes = menus.flatMap((menu) => menu.repricedAt ?? []).sort();
  const lastRepricedAt = repricedTimes.at(-1);
  if (lastRepricedAt) {
    const remainingCount = menus.length - repricedTimes.length;
    return {
      label: 'Card costs are in your prices',
      figure: `Repriced on ${formatShortDate(lastRepricedAt, today)}`,
      sentence:
        remainingCount > 0
          ? `You have ${formatCount(remainingCount, 'menu')} left to reprice.`
          : 'There is no need to raise them again for card costs.',
    };
  }

  const { blendedCostPct, upliftPct } = calculateBaseUplift(mix);
  if (upliftPct <= 0) {
    return {
      label: 'Cards cost you',
      figure: formatPercent(blendedCostPct),
      unit: 'of all sales',
      sentence: 'You have no surcharge to replace, so no price rise is needed.',
    };
  }

  const sentence = `A ${formatPercent(upliftPct)} price rise keeps you where you were.`;
  const lossCents = calculateMonthlyLossCents(venue.monthlyCardTurnoverCents, mix);
  if (lossCents === null) {
    return { label: 'Price rise needed', figure: formatSignedPercent(upliftPct), sentence };
  }
  return {
    label: `Without surcharges, you ${venue.mode === 'AU2026' ? 'are' : 'would be'} down`,
    figure: formatWholeMoney(lossCents, venue.currency),
    unit: 'a month',
    sentence,
  };
}

export function VenueResultCard(props: VenueResultCardProps) {
  const { sentence, ...result } = describeResult(props, useToday());
  return (
    <ResultCard {...result}>
      <Text color="$onResult">{sentence}</Text>
      {props.onPlan ? (
        <View paddingTop="$xs">
          <Button label="Plan new prices" variant="onResult" size="medium" onPress={props.onPlan} />
        </View>
      ) : null}
    </ResultCard>
  );
}
