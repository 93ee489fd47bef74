import type { ReactNode } from 'react';
import { Image, StyleSheet, type ImageProps } from 'react-native';
import { View } from 'tamagui';

import { useServices } from '@/hooks/useServices';

type MenuPhotoProps = { fileName: string } & Omit<ImageProps, 'source' | 'style'>;

/** A stored photo that fills its parent. */
export function MenuPhoto({ fileName, ...imageProps }: MenuPhotoProps) {
  const { photos } = useServices();
  return (
    <Image
      source={{ uri: photos.getPhotoUri(fileName) }}
      style={StyleSheet.absoluteFill}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}

interface PhotoThumbnailProps {
  fileName: string;
  size: '$disc' | '$thumbnail';
  /** Centred over the photo. */
  children?: ReactNode;
}

/** Decorative: the control that holds it carries the label. */
export function PhotoThumbnail({ fileName, size, children }: PhotoThumbnailProps) {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      borderRadius="$field"
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      backgroundColor="$photoBackdrop"
    >
      <MenuPhoto fileName={fileName} resizeMode="cover" resizeMethod="resize" />
      {children}
    </View>
  );
}
