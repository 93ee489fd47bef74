import { XStack, YStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ROW_STYLE } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { rateConfidence, type ReviewRow } from '@/domain/capture/price-review';
import { formatMoney } from '@/domain/money';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/tokens';

export function getRowName(row: ReviewRow): string {
  return row.name.trim() || 'Unnamed item';
}

function describeConfidence({ priceCents, confidence, status }: ReviewRow): {
  label: string;
  tone: Tone;
} {
  if (priceCents === null) return { label: 'No price found', tone: 'danger' };
  if (confidence === null) return { label: 'Typed by you', tone: 'textMuted' };
  const { confidencePct, isReliable } = rateConfidence(confidence);
  const label = `${confidencePct}% sure`;
  if (isReliable) return { label, tone: 'success' };
  return { label: status === 'CONFIRMED' ? label : `${label} · check this one`, tone: 'warning' };
}

interface ReviewListRowProps {
  row: ReviewRow;
  currency: string;
  onToggle(): void;
  onEdit(): void;
  onDelete(): void;
}

export function ReviewListRow({ row, currency, onToggle, onEdit, onDelete }: ReviewListRowProps) {
  const name = getRowName(row);
  const isConfirmed = row.status === 'CONFIRMED';
  const confidence = describeConfidence(row);
  const price = row.priceCents === null ? null : formatMoney(row.priceCents, currency);
  return (
    <XStack alignItems="center" marginHorizontal={-space.sm}>
      <Touchable
        role="checkbox"
        aria-label={`Confirm ${name}`}
        aria-checked={isConfirmed}
        onPress={() => onToggle()}
        style={{
          width: '$touch',
          alignSelf: 'stretch',
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Icon
          name={isConfirmed ? 'check-circle' : 'radio-button-unchecked'}
          color={isConfirmed ? '$accent' : '$inputBorder'}
        />
      </Touchable>
      <Touchable
        aria-label={`Edit ${name}, ${price ?? 'add price'}, ${confidence.label}`}
        onPress={() => onEdit()}
        style={{ ...ROW_STYLE, flex: 1, gap: '$sm', paddingLeft: '$xs' }}
      >
        <YStack flex={1} gap="$xxs">
          <Text variant="label">{name}</Text>
          <XStack>
            <Tag {...confidence} />
          </XStack>
        </YStack>
        {price ? (
          <Text variant="header">{price}</Text>
        ) : (
          <Text variant="label" color="$accent">
            Add price
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={`Delete ${name}`}
        variant="plain"
        onPress={onDelete}
      />
    </XStack>
  );
}
