import { YStack } from 'tamagui';

import type { ColorToken } from '@/theme/tokens';
import { Text } from './Text';

/** The longest value that fits half of a 360-point screen at the `statistic` text size. */
const MAX_LARGE_VALUE_LENGTH = 9;

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorToken;
}

export function Statistic({ label, value, color }: StatisticProps) {
  const variant = value.length <= MAX_LARGE_VALUE_LENGTH ? 'statistic' : 'header';
  return (
    <YStack accessible gap="$xxs">
      <Text variant="hint">{label}</Text>
      <Text variant={variant} weight="bold" color={color}>
        {value}
      </Text>
    </YStack>
  );
}
