import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  hint?: string;
  accessory?: ReactNode;
}

/** Its top padding widens the gap between cards to the gap between sections. */
export function SectionHeader({ title, hint, accessory }: SectionHeaderProps) {
  return (
    <YStack paddingTop="$md" gap="$xxs">
      <XStack alignItems="center" gap="$md">
        <Text role="heading" variant="section" flex={1}>
          {title}
        </Text>
        {accessory}
      </XStack>
      {hint ? <Text variant="hint">{hint}</Text> : null}
    </YStack>
  );
}
