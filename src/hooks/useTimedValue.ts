import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

/** Animates towards `target`. Reanimated jumps straight to it under reduced motion. */
export function useTimedValue(target: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, { duration: motion.transitionMs }), [target]);
}
