import { useWindowDimensions } from 'react-native';

import { maxTextScale } from '@/theme/tokens';

/** True at system text sizes for which side-by-side content should stack or give up width. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > maxTextScale.bar;
}
