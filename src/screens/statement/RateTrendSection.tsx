import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { View, XStack, YStack } from 'tamagui';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatPercent } from '@/domain/percent';
import { formatPeriod, formatPeriodEnd } from '@/domain/statement/period';
import { calculateRateTrend, type RateTrend } from '@/domain/statement/rate-charts';
import type { Statement } from '@/domain/statement/statement';
import { classifyGap, formatSignedPoints } from '@/domain/statement/statement-summary';
import { useColorResolver } from '@/theme/colors';
import { size, space } from '@/theme/tokens';

/** How many labels fit side by side on a 360-point screen at the default text size. */
const MAX_POINT_COUNT = 6;
const MIN_POINT_COUNT = 2;

const PLOT_HEIGHT = 112;
const PLOT_PADDING = space.md;
const POINT_RADIUS = size.dot / 2;
const BENCHMARK_DASHES = [space.xs, space.xs];

function toPlotY(heightFraction: number): number {
  return PLOT_PADDING + (1 - heightFraction) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

function breakBeforeYear(dateLabel: string): string {
  return dateLabel.replace(/ (\d{4})$/, '\n$1');
}

function BenchmarkLine({ y }: { y: number }) {
  const resolveColor = useColorResolver();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={resolveColor('$textMuted')}
      strokeWidth={size.hairline}
      strokeDasharray={BENCHMARK_DASHES}
    />
  );
}

function TrendPlot({ trend, selectedId }: { trend: RateTrend; selectedId: string }) {
  const resolveColor = useColorResolver();
  const stroke = { stroke: resolveColor('$accent'), strokeWidth: size.outline };
  const points = trend.points.map(({ statement, heightFraction }, index) => ({
    id: statement.id,
    x: `${(100 * (index + 0.5)) / trend.points.length}%`,
    y: toPlotY(heightFraction),
  }));
  return (
    <View aria-hidden>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {trend.benchmarkFraction === null ? null : (
          <BenchmarkLine y={toPlotY(trend.benchmarkFraction)} />
        )}
        {points.slice(1).map(({ id, x, y }, index) => (
          <Line key={id} x1={points[index]!.x} y1={points[index]!.y} x2={x} y2={y} {...stroke} />
        ))}
        {points.map(({ id, x, y }) => (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={POINT_RADIUS}
            fill={resolveColor(id === selectedId ? '$accent' : '$surface')}
            {...stroke}
          />
        ))}
      </Svg>
    </View>
  );
}

function TrendLabels({ trend, selectedId }: { trend: RateTrend; selectedId: string }) {
  return (
    <XStack>
      {trend.points.map(({ statement, ratePct }) => (
        <YStack
          key={statement.id}
          accessible
          flex={1}
          alignItems="center"
          paddingVertical="$xs"
          borderRadius="$field"
          backgroundColor={statement.id === selectedId ? '$background' : '$transparent'}
        >
          <Text variant="hint" weight="bold" color="$text">
            {formatPercent(ratePct)}
          </Text>
          <Text variant="tag" weight="regular" color="$textMuted" textAlign="center">
            {breakBeforeYear(formatPeriodEnd(statement))}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

function describeChange({ points, changePoints }: RateTrend): string {
  const isUnchanged = classifyGap(changePoints) === 'AT';
  const change = isUnchanged ? 'No change' : formatSignedPoints(changePoints);
  return `${change} from ${formatPeriod(points[0]!.statement)} to ${formatPeriod(points.at(-1)!.statement)}`;
}

interface RateTrendSectionProps {
  /** Latest first. */
  statements: readonly Statement[];
  selectedStatement: Statement;
}

export function RateTrendSection({ statements, selectedStatement }: RateTrendSectionProps) {
  const { fontScale } = useWindowDimensions();
  const maxPointCount = Math.max(MIN_POINT_COUNT, Math.round(MAX_POINT_COUNT / fontScale));
  const trend = calculateRateTrend(statements, selectedStatement, maxPointCount);
  const { id: selectedId, benchmark } = selectedStatement;
  return (
    <>
      <SectionHeader title="Your rate over time" hint={describeChange(trend)} />
      <Card gap="$xs">
        <TrendPlot trend={trend} selectedId={selectedId} />
        <TrendLabels trend={trend} selectedId={selectedId} />
        {benchmark ? (
          <XStack alignItems="center" justifyContent="center" gap="$sm" paddingTop="$sm">
            <View aria-hidden>
              <Svg width={space.inset} height={size.outline}>
                <BenchmarkLine y={size.hairline} />
              </Svg>
            </View>
            <Text variant="hint">{formatPercent(benchmark.ratePct)} benchmark</Text>
          </XStack>
        ) : null}
      </Card>
    </>
  );
}
