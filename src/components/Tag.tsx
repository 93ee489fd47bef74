import { XStack } from 'tamagui';

import type { Tone } from '@/theme/colors';
import { Text } from './Text';

/** Stretches in a column; wrap it in an `XStack` there. */
export function Tag({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  return (
    <XStack
      backgroundColor={`$${tone}Tint`}
      borderRadius="$field"
      paddingHorizontal="$sm"
      paddingVertical="$xs"
      flexShrink={1}
    >
      <Text variant="tag" color={`$${tone}`}>
        {label}
      </Text>
    </XStack>
  );
}
