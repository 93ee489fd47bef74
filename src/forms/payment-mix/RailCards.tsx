import type { ReactNode } from 'react';

import { XStack } from 'tamagui';

import { Card } from '@/components/Card';
import { RailDot } from '@/components/RailDot';
import { Text } from '@/components/Text';
import { RAIL_LABELS, type CardRailKind, type RailKind } from '@/domain/payment-mix';
import type { Venue } from '@/domain/venue';

import { FieldRow } from '../field-row';
import { FormMoneyField, FormPercentField, FormSwitchRow } from '../fields';
import type { PaymentMixFormApi } from './usePaymentMixForm';

function RailCard(props: { kind: RailKind; accessory: ReactNode; children: ReactNode }) {
  const { kind, accessory, children } = props;

  return (
    <Card gap="$xs" paddingTop="$sm">
      <XStack alignItems="center" flexWrap="wrap" columnGap="$sm">
        <XStack flexGrow={1} alignItems="center" gap="$sm" minHeight="$touch">
          <RailDot kind={kind} />
          <Text role="heading" variant="header">
            {RAIL_LABELS[kind]}
          </Text>
        </XStack>
        {accessory}
      </XStack>
      <FieldRow isDense>{children}</FieldRow>
    </Card>
  );
}

interface ShareFieldProps {
  form: PaymentMixFormApi;
  name: 'cashShare' | `cardRails.${number}.share`;
  kind: RailKind;
}

function ShareField({ form, name, kind }: ShareFieldProps) {
  return (
    <FormPercentField
      control={form.control}
      name={name}
      label="Share of sales"
      aria-label={`${RAIL_LABELS[kind]} share of sales`}
      placeholder="0"
      selectTextOnFocus
      onChange={() => form.setValue('isEstimate', false, { shouldDirty: true })}
    />
  );
}

interface CardRailCardProps {
  form: PaymentMixFormApi;
  venue: Venue;
  kind: CardRailKind;
  index: number;
}

export function CardRailCard({ form, venue, kind, index }: CardRailCardProps) {
  const { control } = form;
  const railLabel = RAIL_LABELS[kind];
  const switchLabel = venue.mode === 'AU2026' ? 'Was surcharged' : 'Surcharged';
  return (
    <RailCard
      kind={kind}
      accessory={
        <FormSwitchRow
          control={control}
          name={`cardRails.${index}.surchargeable`}
          label={switchLabel}
          accessibilityLabel={`${railLabel}: ${switchLabel}`}
          isCompact
        />
      }
    >
      <ShareField form={form} name={`cardRails.${index}.share`} kind={kind} />
      <FormPercentField
        control={control}
        name={`cardRails.${index}.rate`}
        label="Rate"
        aria-label={`${railLabel} rate`}
        selectTextOnFocus
      />
      <FormMoneyField
        control={control}
        name={`cardRails.${index}.fixedFee`}
        label="Fee per sale"
        aria-label={`${railLabel} fee per sale`}
        placeholder="0.00"
        currency={venue.currency}
        selectTextOnFocus
      />
    </RailCard>
  );
}

export function CashRailCard({ form }: { form: PaymentMixFormApi }) {
  return (
    <RailCard kind="CASH" accessory={<Text variant="hint">No fees</Text>}>
      <ShareField form={form} name="cashShare" kind="CASH" />
    </RailCard>
  );
}
