import { View } from 'tamagui';

import type { RailKind } from '@/domain/payment-mix';
import { RAIL_COLORS } from '@/theme/colors';

/** Decorative: the rail's name goes beside it. */
export function RailDot({ kind }: { kind: RailKind }) {
  return (
    <View width="$dot" height="$dot" borderRadius="$pill" backgroundColor={RAIL_COLORS[kind]} />
  );
}
