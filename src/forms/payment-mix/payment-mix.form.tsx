import { useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import {
  CARD_RAIL_KINDS,
  PRICING_PLAN_LABELS,
  PRICING_PLANS,
  type PricingPlan,
} from '@/domain/payment-mix';
import { getTaxName, type Venue } from '@/domain/venue';
import { FormMoneyField, FormPercentField, FormSelectField } from '../fields';
import { createOptions } from '../options';
import { CardRailCard, CashRailCard } from './RailCards';
import type { PaymentMixFormApi } from './usePaymentMixForm';

const PRICING_PLAN_HINTS: Record<PricingPlan, string> = {
  BLENDED: 'A set rate for each card type.',
  IC_PLUS: 'The card issuer’s fee (interchange), plus your provider’s margin.',
  FLAT: 'The same rate on every card.',
};

export function PaymentMixForm({ form, venue }: { form: PaymentMixFormApi; venue: Venue }) {
  const { control } = form;
  const pricingPlan = useWatch({ control, name: 'pricingPlan' });
  return (
    <>
      {CARD_RAIL_KINDS.map((kind, index) => (
        <CardRailCard key={kind} form={form} venue={venue} kind={kind} index={index} />
      ))}
      <CashRailCard form={form} />
      <Card gap="$lg">
        <FormMoneyField
          control={control}
          name="averageTransaction"
          label="Average sale"
          hint="What one customer usually spends."
          currency={venue.currency}
        />
        <FormSelectField
          control={control}
          name="pricingPlan"
          label="Pricing plan"
          hint={PRICING_PLAN_HINTS[pricingPlan]}
          options={createOptions(PRICING_PLANS, PRICING_PLAN_LABELS)}
        />
        <FormPercentField
          control={control}
          name="acquirerMargin"
          label="Provider’s margin (optional)"
          hint={`All you pay on top of the card issuer’s fee, with scheme fees and ${getTaxName(venue.mode)}. Only needed to estimate fee caps.`}
        />
      </Card>
    </>
  );
}
