import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { space } from '@/theme/tokens';
import { IconButton } from './Button';
import { DiscardDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** When true, closing the sheet asks first. */
  hasUnsavedChanges?: boolean;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const handleClose = () => (hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose());
  return (
    <Overlay label={title} placement="flex-end" onClose={handleClose}>
      <YStack
        flexShrink={1}
        backgroundColor="$surface"
        borderTopLeftRadius="$card"
        borderTopRightRadius="$card"
        paddingBottom={insets.bottom + space.lg}
      >
        <XStack alignItems="center" gap="$sm" padding="$lg" paddingRight="$sm" paddingBottom="$sm">
          <YStack flex={1}>
            <Text role="heading" variant="section" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? <Text variant="hint">{subtitle}</Text> : null}
          </YStack>
          <IconButton icon="close" label="Close" variant="plain" onPress={handleClose} />
        </XStack>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: space.lg,
            paddingTop: space.xs,
            gap: space.lg,
          }}
        >
          {children}
        </ScrollView>
        {footer ? (
          <YStack paddingHorizontal="$lg" paddingTop="$lg" gap="$sm">
            {footer}
          </YStack>
        ) : null}
      </YStack>
      {isConfirmingDiscard ? (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      ) : null}
    </Overlay>
  );
}
