import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Tone } from '@/theme/colors';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Strong, Text } from './Text';

/** A longer action label goes under the text, where it leaves the text its full width. */
const MAX_INLINE_ACTION_LENGTH = 7;

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  /** A short sentence, shown in bold before `children`. */
  title?: string;
  children: ReactNode;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
}

export function Notice({ tone = 'accent', icon = 'info', title, children, action }: NoticeProps) {
  const isTextLarge = useIsTextLarge();
  const isActionInline = !isTextLarge && (action?.label.length ?? 0) <= MAX_INLINE_ACTION_LENGTH;
  const button = action ? <Button {...action} variant="surface" size="small" /> : null;
  return (
    <YStack backgroundColor="$surface" borderRadius="$block">
      <XStack
        backgroundColor={`$${tone}Tint`}
        borderRadius="$block"
        padding="$md"
        gap="$md"
        alignItems={action && isActionInline ? 'center' : 'flex-start'}
      >
        <Icon name={icon} color={`$${tone}`} />
        <YStack flex={1} gap="$sm" alignItems="flex-start" alignSelf="center">
          <Text variant="hint" color="$text">
            {title ? <Strong>{title} </Strong> : null}
            {children}
          </Text>
          {isActionInline ? null : button}
        </YStack>
        {isActionInline ? button : null}
      </XStack>
    </YStack>
  );
}
