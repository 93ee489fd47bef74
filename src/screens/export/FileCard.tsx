import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

interface FileCardProps {
  icon: IconName;
  title: string;
  purpose: string;
  children: ReactNode;
}

export function FileCard({ icon, title, purpose, children }: FileCardProps) {
  return (
    <Card>
      <XStack alignItems="center" gap="$md">
        <IconDisc name={icon} />
        <YStack flex={1} gap="$xxs">
          <Text role="heading" variant="header">
            {title}
          </Text>
          <Text variant="hint">{purpose}</Text>
        </YStack>
      </XStack>
      {children}
    </Card>
  );
}

interface ShareRowProps {
  /** Which prices the file holds. */
  contents: string;
  accessibilityLabel: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShareRow({ contents, isPrimary, ...buttonProps }: ShareRowProps) {
  return (
    <XStack alignItems="center" gap="$md">
      <Text variant="hint" weight="medium" color="$text" flex={1}>
        {contents}
      </Text>
      <Button
        label="Share"
        icon="ios-share"
        size="medium"
        variant={isPrimary ? 'solid' : 'tonal'}
        {...buttonProps}
      />
    </XStack>
  );
}
