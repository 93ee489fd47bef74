import Svg, { Rect } from 'react-native-svg';
import { View, XStack, YStack } from 'tamagui';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useColorResolver } from '@/theme/colors';
import { size, type ColorToken } from '@/theme/tokens';
import { Text } from './Text';

export interface Bar {
  label: string;
  hint?: string;
  value: number;
  valueLabel: string;
  color: ColorToken;
}

/** Horizontal bars scaled to the largest. Each row states its label and value as text. */
export function BarChart({ bars }: { bars: readonly Bar[] }) {
  const resolveColor = useColorResolver();
  const isTextLarge = useIsTextLarge();
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const shape = { height: size.bar, rx: size.bar / 2 };
  return (
    <YStack gap="$md">
      {bars.map((bar) => (
        <XStack key={bar.label} accessible alignItems="center" gap="$sm">
          <YStack flex={4}>
            <Text variant="hint" weight="semibold" color="$text">
              {bar.label}
            </Text>
            {bar.hint ? (
              <Text variant="tag" weight="regular" color="$textMuted">
                {bar.hint}
              </Text>
            ) : null}
          </YStack>
          <View flex={isTextLarge ? 2 : 7} aria-hidden>
            <Svg width="100%" height={size.bar}>
              <Rect {...shape} width="100%" fill={resolveColor('$surfaceMuted')} />
              {bar.value > 0 ? (
                <Rect
                  {...shape}
                  width={`${(100 * bar.value) / maxValue}%`}
                  fill={resolveColor(bar.color)}
                />
              ) : null}
            </Svg>
          </View>
          <Text variant="hint" weight="medium" color="$text" textAlign="right" flex={4}>
            {bar.valueLabel}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
