import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { space } from '@/theme/tokens';
import { EnterTransition } from './EnterTransition';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  placement: 'flex-end' | 'center';
  onClose(): void;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs, shown for as long as it is mounted. iOS presents one modal from
 * each parent, so an overlay that opens above another must be rendered inside it.
 */
export function Overlay({ label, placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <EnterTransition style={StyleSheet.absoluteFill}>
        <View aria-hidden flex={1} backgroundColor="$scrim" onPress={() => onClose()} />
      </EnterTransition>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent: placement, marginTop: insets.top + space.xl }]}
      >
        <EnterTransition offsetY={space.xxl} style={styles.content}>
          {children}
        </EnterTransition>
      </KeyboardAvoidingView>
      <ToastHost edge="top" />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  content: { flexShrink: 1 },
});
