import { Fragment } from 'react';
import { XStack, YStack } from 'tamagui';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ROW_STYLE } from '@/components/ListRow';
import { RailDot } from '@/components/RailDot';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/domain/date';
import { RAIL_LABELS } from '@/domain/payment-mix';
import type { CapRate } from '@/domain/routing/cap';
import {
  CAP_STATUSES,
  formatCap,
  groupCapsByStatus,
  type CapStatus,
} from '@/domain/routing/cap-table';
import { useToday } from '@/hooks/useServices';

const SECTION_HEADERS: Record<CapStatus, { title: string; hint: string }> = {
  IN_EFFECT: {
    title: 'In effect',
    hint: 'Of cents and percent, the higher counts.',
  },
  FUTURE: { title: 'Starting later', hint: 'Not counted until the start date.' },
  SUPERSEDED: { title: 'Replaced', hint: 'A newer cap counts instead.' },
};

function CapRow({ cap, onPress }: { cap: CapRate; onPress(): void }) {
  return (
    <Touchable accessibilityHint="Edits this cap" onPress={() => onPress()} style={ROW_STYLE}>
      <YStack flex={1} gap="$xxs">
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$md">
          <XStack alignItems="center" gap="$sm">
            <RailDot kind={cap.rail} />
            <Text variant="label">{RAIL_LABELS[cap.rail]}</Text>
          </XStack>
          <Text variant="header">{formatCap(cap)}</Text>
        </XStack>
        <Text variant="hint">From {formatDate(cap.effectiveFrom)}</Text>
        {cap.note ? <Text variant="hint">{cap.note}</Text> : null}
      </YStack>
      <Icon name="chevron-right" color="$textMuted" />
    </Touchable>
  );
}

interface CapListProps {
  capRates: readonly CapRate[];
  onEdit(cap: CapRate): void;
}

export function CapList({ capRates, onEdit }: CapListProps) {
  const capsByStatus = groupCapsByStatus(capRates, useToday());
  return CAP_STATUSES.filter((status) => capsByStatus[status].length > 0).map((status) => (
    <Fragment key={status}>
      <SectionHeader {...SECTION_HEADERS[status]} />
      <ListCard>
        {capsByStatus[status].map((cap) => (
          <CapRow key={cap.id} cap={cap} onPress={() => onEdit(cap)} />
        ))}
      </ListCard>
    </Fragment>
  ));
}
