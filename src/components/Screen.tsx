import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { maxTextScale, space } from '@/theme/tokens';
import { IconButton } from './Button';
import { Text } from './Text';

/** The root of a route: a header, then a `ScreenBody` or a list, then an optional `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack flex={1} backgroundColor="$background" paddingTop={Math.max(insets.top, space.sm)}>
      {children}
    </YStack>
  );
}

const HEADER_STYLE = {
  alignItems: 'center',
  gap: '$md',
  paddingHorizontal: '$lg',
  paddingTop: '$sm',
  paddingBottom: '$md',
} as const;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to leaving the route. */
  onBack?(): void;
  /** Up to two `IconButton`s. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <XStack {...HEADER_STYLE}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack ?? navigation.goBack} />
      <YStack flex={1}>
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          maxFontSizeMultiplier={maxTextScale.bar}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="hint" numberOfLines={2} maxFontSizeMultiplier={maxTextScale.bar}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {children ? <XStack gap="$sm">{children}</XStack> : null}
    </XStack>
  );
}

/** The header of a top-level tab. */
export function PageHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <XStack {...HEADER_STYLE} paddingTop="$lg" paddingBottom="$lg">
      <XStack flex={1} minHeight="$touch" alignItems="center">
        <Text role="heading" variant="title">
          {title}
        </Text>
      </XStack>
      {children}
    </XStack>
  );
}
