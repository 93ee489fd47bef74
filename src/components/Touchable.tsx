import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useStyle, type ViewStyle as TamaguiViewStyle } from 'tamagui';

import { motion } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Tamagui style props, with tokens. */
  style?: TamaguiViewStyle;
  children: ReactNode;
}

/** The base of every control: a `Pressable` that shrinks and fades slightly while pressed. */
export function Touchable({ style = {}, role = 'button', ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const resolvedStyle = useStyle(style, { resolveValues: 'value' }) as ViewStyle;
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        resolvedStyle,
        {
          opacity: isPressed ? motion.pressedOpacity : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: motion.pressMs,
        },
      ]}
      {...props}
    />
  );
}
