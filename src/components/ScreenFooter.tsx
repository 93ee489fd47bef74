import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { maxTextScale, size, space, type ColorToken } from '@/theme/tokens';
import { Text } from './Text';

interface ScreenFooterProps {
  /** The live total that the action depends on. Without one, the buttons fill the width. */
  summary?: { title: string; hint?: string; titleColor?: ColorToken; hintColor?: ColorToken };
  children: ReactNode;
}

/** Pins the main action above the safe area and the keyboard. */
export function ScreenFooter({ summary, children }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <XStack
        backgroundColor="$surface"
        borderTopWidth={size.hairline}
        borderColor="$border"
        alignItems="center"
        gap="$md"
        paddingHorizontal="$lg"
        paddingTop="$md"
        paddingBottom={insets.bottom + space.md}
      >
        {summary ? (
          <YStack flex={1} aria-live="polite">
            <Text
              variant="label"
              color={summary.titleColor}
              maxFontSizeMultiplier={maxTextScale.bar}
            >
              {summary.title}
            </Text>
            {summary.hint ? (
              <Text
                variant="hint"
                color={summary.hintColor}
                maxFontSizeMultiplier={maxTextScale.bar}
              >
                {summary.hint}
              </Text>
            ) : null}
          </YStack>
        ) : null}
        <YStack gap="$sm" {...(summary ? { maxWidth: '55%' } : { flex: 1 })}>
          {children}
        </YStack>
      </XStack>
    </KeyboardStickyView>
  );
}
