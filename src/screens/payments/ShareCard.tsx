import { View, XStack } from 'tamagui';

import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { calculateUnassignedSharePct, formatDecimalShare } from '@/domain/payment-mix';
import { getTaxName, type Venue } from '@/domain/venue';
import type { PaymentMixFormApi } from '@/forms/payment-mix/usePaymentMixForm';
import { RAIL_COLORS } from '@/theme/colors';
import { space, type ColorToken } from '@/theme/tokens';
import { usePaymentMixDraft, type PaymentMixDraft } from './usePaymentMixDraft';

function Segment({ sharePct, color }: { sharePct: number; color: ColorToken }) {
  if (sharePct <= 0) return null;
  return <View flexGrow={sharePct} borderRadius="$mark" backgroundColor={color} />;
}

/** Decorative: the fields below state each share. */
function ShareBar({ draft }: { draft: PaymentMixDraft }) {
  const unassignedSharePct = calculateUnassignedSharePct(draft.totalSharePct);
  return (
    <XStack aria-hidden height={space.md} gap="$xxs" borderRadius="$pill" overflow="hidden">
      {draft.rails.map((rail) => (
        <Segment key={rail.kind} sharePct={rail.sharePct} color={RAIL_COLORS[rail.kind]} />
      ))}
      {draft.isTotalValid ? null : <Segment sharePct={unassignedSharePct} color="$surfaceMuted" />}
    </XStack>
  );
}

export function ShareCard({ form, venue }: { form: PaymentMixFormApi; venue: Venue }) {
  const draft = usePaymentMixDraft(form, venue);
  const total = `${formatDecimalShare(draft.totalSharePct)}%`;
  return (
    <Card>
      <XStack alignItems="center" justifyContent="space-between" gap="$sm">
        <Text role="heading" variant="label">
          How customers pay
        </Text>
        <Text variant="label" color={draft.isTotalValid ? '$success' : '$danger'} textAlign="right">
          {draft.isTotalValid ? total : `${total} of 100%`}
        </Text>
      </XStack>
      <ShareBar draft={draft} />
      {draft.isEstimate ? (
        <XStack alignItems="center" gap="$md">
          <Tag label="Estimate" tone="warning" />
          <Text variant="hint" flex={1}>
            A typical split between card types. Change the shares if you know yours.
          </Text>
        </XStack>
      ) : (
        <Text variant="hint">
          Shares are of all sales, cash included. Enter rates as your statement shows them, with{' '}
          {getTaxName(venue.mode)}.
        </Text>
      )}
    </Card>
  );
}
