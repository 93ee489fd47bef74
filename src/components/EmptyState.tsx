import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { Tone } from '@/theme/colors';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Centres itself in the space that its parent has left. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$lg" padding="$xl">
      <IconDisc name={icon} tone={tone} isLarge />
      <YStack gap="$xs">
        <Text role="heading" variant="section" textAlign="center">
          {title}
        </Text>
        <Text color="$textMuted" textAlign="center">
          {message}
        </Text>
      </YStack>
      {children}
    </YStack>
  );
}
