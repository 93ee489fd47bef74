import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Text } from '@/components/Text';
import { formatPercent } from '@/domain/percent';
import { calculateRateScale } from '@/domain/statement/rate-charts';

/** Puts `children` at `fraction` of its width, without letting them cross either end. */
function PositionedRow({ fraction, children }: { fraction: number; children: ReactNode }) {
  return (
    <XStack>
      <View flexGrow={fraction} />
      {children}
      <View flexGrow={1 - fraction} />
    </XStack>
  );
}

interface BenchmarkScaleProps {
  ratePct: number;
  benchmarkRatePct: number;
}

export function BenchmarkScale({ ratePct, benchmarkRatePct }: BenchmarkScaleProps) {
  const scale = calculateRateScale(ratePct, benchmarkRatePct);
  const benchmarkLabel = `Benchmark ${formatPercent(benchmarkRatePct)}`;
  return (
    <YStack
      accessible
      role="img"
      aria-label={`Your rate ${formatPercent(ratePct)}. ${benchmarkLabel}.`}
      gap="$xxs"
    >
      <PositionedRow fraction={scale.benchmarkFraction}>
        <Text variant="tag" color="$onResult">
          {benchmarkLabel}
        </Text>
      </PositionedRow>
      <YStack justifyContent="center">
        <XStack
          position="absolute"
          width="100%"
          height="$bar"
          borderRadius="$pill"
          backgroundColor="$resultTrack"
        >
          <View
            width={`${100 * scale.rateFraction}%`}
            borderRadius="$pill"
            backgroundColor="$onResultAccent"
          />
        </XStack>
        <PositionedRow fraction={scale.benchmarkFraction}>
          <View paddingHorizontal="$xxs" backgroundColor="$result">
            <View
              width="$outline"
              height="$iconSmall"
              borderRadius="$pill"
              backgroundColor="$onResult"
            />
          </View>
        </PositionedRow>
      </YStack>
      <XStack justifyContent="space-between">
        {[0, scale.maxRatePct].map((limitPct) => (
          <Text key={limitPct} variant="tag" weight="regular" color="$onResultMuted">
            {limitPct}%
          </Text>
        ))}
      </XStack>
    </YStack>
  );
}
