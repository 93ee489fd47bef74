import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, XStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/theme/tokens';
import { MenuPhoto } from '../photo-capture/MenuPhoto';
import { useZoom, type ZoomPosition } from './useZoom';

interface PhotoViewerProps {
  fileName: string;
  zoomPosition: ZoomPosition;
  onClose(): void;
}

export function PhotoViewer({ fileName, zoomPosition, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const { gesture, zoomStyle, zoomIn, zoomOut } = useZoom(zoomPosition);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Menu photo"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            flex={1}
            justifyContent="center"
            overflow="hidden"
            backgroundColor="$photoBackdrop"
          >
            {hasLoadFailed ? (
              <Text color="$onResult" textAlign="center">
                This photo could not be opened.
              </Text>
            ) : (
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                <MenuPhoto
                  fileName={fileName}
                  accessible
                  aria-label="Photo of your menu"
                  resizeMode="contain"
                  // Android otherwise samples the photo down to the view, which blurs a zoom.
                  resizeMethod="scale"
                  onError={() => setHasLoadFailed(true)}
                />
              </Animated.View>
            )}
          </View>
        </GestureDetector>
        <View position="absolute" left="$lg" top={insets.top + space.lg}>
          <IconButton icon="close" label="Close photo" onPress={onClose} />
        </View>
        <XStack position="absolute" right="$lg" bottom={insets.bottom + space.lg} gap="$sm">
          <IconButton icon="zoom-out" label="Zoom out" onPress={zoomOut} />
          <IconButton icon="zoom-in" label="Zoom in" onPress={zoomIn} />
        </XStack>
      </GestureHandlerRootView>
    </Modal>
  );
}
