import { XStack, YStack } from 'tamagui';

import { DividedList } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import {
  PRICING_PLAN_LABELS,
  PRICING_PLANS,
  type PaymentMix,
  type PricingPlan,
} from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { compareCapCut } from '@/domain/pricing/scenario-comparison';
import { selectCapsInEffect, type CapRate } from '@/domain/routing/cap';
import { areCapsCounted } from '@/domain/routing/savings';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { FigureTable } from './FigureTable';
import { formatUplift } from './format-uplift';

const CAP_CUT_EFFECTS: Record<PricingPlan, string> = {
  BLENDED: 'Your rates stay as they are, and your provider keeps the cut unless you ask for it.',
  IC_PLUS: 'You pay interchange at cost, so the cut should reach you by itself.',
  FLAT: 'Your one rate stays as it is until your provider lowers it. It is worth asking.',
};

interface PricingPlanSheetProps {
  venue: Venue;
  mix: PaymentMix;
  capRates: readonly CapRate[];

  onOpenRouting(): void;
  onClose(): void;
}

function CapCutEstimate(props: PricingPlanSheetProps) {
  const { venue, mix, capRates, onOpenRouting } = props;
  const today = useToday();
  if (!areCapsCounted(venue)) {
    return (
      <Notice action={{ label: 'Routing and caps', onPress: onOpenRouting }}>
        The caps in Tillmark are Australian, so they aren’t counted for this venue.
      </Notice>
    );
  }
  if (venue.acquirerMarginPct === null) {
    return (
      <Notice action={{ label: 'Add the margin', onPress: onOpenRouting }}>
        To see what the cut is worth to you, add your provider’s margin.
      </Notice>
    );
  }
  const caps = selectCapsInEffect(capRates, today);
  const { entered, capped, hasSaving } = compareCapCut(mix, caps, venue.acquirerMarginPct);
  if (!hasSaving) {
    return <Notice>None of your rates is above a cap plus your provider’s margin.</Notice>;
  }
  return (
    <YStack>
      <Text role="heading" variant="header">
        If the whole cut reached you
      </Text>
      <FigureTable
        rowHeading="Estimate"
        columns={[{ label: 'Your rates' }, { label: 'With the cut' }]}
        rows={[
          {
            label: 'Card cost',
            hint: 'Of all sales',
            values: [formatPercent(entered.costPct), formatPercent(capped.costPct)],
          },
          {
            label: 'Price rise',
            hint: 'No surcharge',
            values: [formatUplift(entered.upliftPct), formatUplift(capped.upliftPct)],
          },
        ]}
      />
    </YStack>
  );
}

export function PricingPlanSheet(props: PricingPlanSheetProps) {
  return (
    <Sheet
      title="Pricing plan"
      subtitle="Caps cut interchange, the card issuer’s fee. Your plan decides who gains."
      onClose={props.onClose}
    >
      <DividedList>
        {PRICING_PLANS.map((plan) => (
          <YStack key={plan} accessible gap="$xxs" paddingVertical="$md">
            <XStack alignItems="center" gap="$sm">
              <Text variant="label">{PRICING_PLAN_LABELS[plan]}</Text>
              {plan === props.mix.pricingPlan ? <Tag label="Your plan" /> : null}
            </XStack>
            <Text variant="hint">{CAP_CUT_EFFECTS[plan]}</Text>
          </YStack>
        ))}
      </DividedList>
      <CapCutEstimate {...props} />
    </Sheet>
  );
}
