import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { View } from 'tamagui';

import { useTimedValue } from '@/hooks/useTimedValue';
import type { ColorToken } from '@/theme/tokens';

interface SlidingHighlightProps {
  index: number;
  segmentCount: number;
  color: ColorToken;
}

/** Fills its parent and highlights one of `segmentCount` equally wide segments. */
export function SlidingHighlight({ index, segmentCount, color }: SlidingHighlightProps) {
  const [segmentWidth, setSegmentWidth] = useState(0);
  const position = useTimedValue(index);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * segmentWidth }],
  }));
  return (
    <Animated.View
      onLayout={(event) => setSegmentWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, { width: `${100 / segmentCount}%` }, slideStyle]}
    >
      <View flex={1} borderRadius="$pill" backgroundColor={color} />
    </Animated.View>
  );
}
