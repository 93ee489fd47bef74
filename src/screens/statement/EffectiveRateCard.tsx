import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { ResultCard, ResultLink } from '@/components/ResultCard';
import { Strong, Text } from '@/components/Text';
import { formatWholeMoney } from '@/domain/money';
import { formatPercent } from '@/domain/percent';
import { formatPeriod, type Period } from '@/domain/statement/period';
import {
  formatSignedPoints,
  type BenchmarkGap,
  type StatementSummary,
} from '@/domain/statement/statement-summary';
import { BenchmarkScale } from './BenchmarkScale';

/** A period that spans two years needs two lines; this keeps each date on one of them. */
function breakAfterStartYear(periodLabel: string): string {
  return periodLabel.replace(/(\d{4} –) /, '$1\n');
}

function GapSentence({ gap, currency }: { gap: BenchmarkGap; currency: string }) {
  if (gap.comparison === 'AT') {
    return (
      <Text color="$onResult">
        You are <Strong>level with the benchmark</Strong>.
      </Text>
    );
  }
  const yearlyValue = formatWholeMoney(Math.abs(gap.yearlyValueCents), currency);
  return (
    <Text color="$onResult">
      You pay about{' '}
      <Strong>
        {yearlyValue} a year {gap.comparison === 'ABOVE' ? 'more' : 'less'}
      </Strong>{' '}
      than you would at the benchmark.
    </Text>
  );
}

interface EffectiveRateCardProps {
  period: Period;
  summary: StatementSummary;
  currency: string;
  onChooseStatement(): void;
  onAddBenchmark(): void;
}

export function EffectiveRateCard(props: EffectiveRateCardProps) {
  const { period, summary, currency, onChooseStatement, onAddBenchmark } = props;
  const { effectiveRatePct, gap } = summary;
  const periodLabel = formatPeriod(period);
  return (
    <ResultCard
      label="Effective rate on card sales"
      figure={formatPercent(effectiveRatePct)}
      labelAccessory={
        <View maxWidth="50%">
          <ResultLink
            label={breakAfterStartYear(periodLabel)}
            accessibilityLabel={`${periodLabel}, choose statement`}
            icon="expand-more"
            onPress={onChooseStatement}
          />
        </View>
      }
      figureAccessory={
        gap ? (
          <Text variant="header" color="$onResultAccent">
            {formatSignedPoints(gap.gapPoints)}
          </Text>
        ) : null
      }
    >
      {gap ? (
        <>
          <BenchmarkScale ratePct={effectiveRatePct} benchmarkRatePct={gap.benchmark.ratePct} />
          <GapSentence gap={gap} currency={currency} />
          <Text variant="hint" color="$onResultMuted">
            Source: {gap.benchmark.source}
          </Text>
        </>
      ) : (
        <>
          <Text color="$onResult">
            Is that a good rate? Compare it with one that a provider advertises.
          </Text>
          <View paddingTop="$xs">
            <Button
              label="Add a benchmark"
              variant="onResult"
              size="medium"
              onPress={onAddBenchmark}
            />
          </View>
        </>
      )}
    </ResultCard>
  );
}
