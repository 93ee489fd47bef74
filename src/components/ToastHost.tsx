import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { hideToast, registerToastHost, useToastStore, type Toast } from '@/stores/toast.store';
import { motion, size, space } from '@/theme/tokens';
import { EnterTransition } from './EnterTransition';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastCard({ toast }: { toast: Toast }) {
  const { message, isError, action } = toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, motion.toastMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <XStack
      role="status"
      backgroundColor="$toast"
      borderRadius="$block"
      alignItems="center"
      gap="$md"
      minHeight="$buttonLarge"
      paddingHorizontal="$lg"
      paddingVertical="$sm"
    >
      <Icon
        name={isError ? 'error' : 'check-circle'}
        color={isError ? '$onToastDanger' : '$onResultAccent'}
      />
      <Text color="$onResult" flex={1}>
        {message}
      </Text>
      {action ? (
        <Touchable
          hitSlop={space.md}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="$onResultAccent">
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </XStack>
  );
}

/**
 * A native modal covers everything beneath it, so the app and each overlay mount their own host,
 * and only the topmost shows the toast. In an overlay it goes at the top, clear of the keyboard.
 */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  useEffect(() => registerToastHost(hostId), [hostId]);
  if (!toast) return null;

  const position =
    edge === 'top'
      ? { top: insets.top + space.lg }
      : { bottom: insets.bottom + size.tabBar + space.xl };
  return (
    <View
      position="absolute"
      left="$lg"
      right="$lg"
      pointerEvents={toast.action ? 'auto' : 'none'}
      {...position}
    >
      <KeyboardStickyView enabled={edge === 'bottom'} offset={{ opened: insets.bottom }}>
        <EnterTransition>
          <ToastCard toast={toast} />
        </EnterTransition>
      </KeyboardStickyView>
    </View>
  );
}
