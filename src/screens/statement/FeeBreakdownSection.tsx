import { BarChart, type Bar } from '@/components/BarChart';
import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { RAIL_LABELS } from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { calculateFeeBreakdown, type FeeBreakdown } from '@/domain/statement/fee-breakdown';
import type { Statement } from '@/domain/statement/statement';
import type { Venue } from '@/domain/venue';
import { RAIL_COLORS } from '@/theme/colors';

function createBars({ rails, otherFeesCents, isEstimate }: FeeBreakdown, currency: string): Bar[] {
  const formatFees = isEstimate ? formatWholeMoney : formatMoney;
  const bars = rails.map(({ kind, feesCents, ratePct }) => ({
    label: RAIL_LABELS[kind],
    hint: ratePct === null ? undefined : `at ${formatPercent(ratePct)}`,
    value: feesCents,
    color: RAIL_COLORS[kind],
  }));
  const otherBar = { label: 'Other fees', value: otherFeesCents, color: RAIL_COLORS.CASH };
  return (otherFeesCents > 0 ? [...bars, otherBar] : bars).map((bar) => ({
    ...bar,
    valueLabel: formatFees(bar.value, currency),
  }));
}

function describeBreakdown({ rails, otherFeesCents, isEstimate }: FeeBreakdown): string {
  if (isEstimate)
    return 'Based on your payment mix. Add the statement’s fees by card type for the real split.';
  const hasRates = rails.some((rail) => rail.ratePct !== null);
  return [
    hasRates ? 'Each rate is on that card type’s own sales.' : [],
    otherFeesCents > 0 ? 'Other fees are the rest, such as terminal rental.' : [],
  ]
    .flat()
    .join(' ');
}

function BreakdownCard({ breakdown, currency }: { breakdown: FeeBreakdown; currency: string }) {
  const description = describeBreakdown(breakdown);
  return (
    <Card>
      <BarChart bars={createBars(breakdown, currency)} />
      {description ? <Text variant="hint">{description}</Text> : null}
    </Card>
  );
}

interface FeeBreakdownSectionProps {
  venue: Venue;
  statement: Statement;
  onEdit(): void;
}

export function FeeBreakdownSection({ venue, statement, onEdit }: FeeBreakdownSectionProps) {
  if (statement.totalFeesCents === 0) return null;
  const breakdown = calculateFeeBreakdown(statement, venue.paymentMix);
  return (
    <>
      <SectionHeader
        title={`Where ${formatMoney(statement.totalFeesCents, venue.currency)} went`}
        accessory={breakdown?.isEstimate ? <Tag label="Estimate" tone="warning" /> : null}
      />
      {breakdown ? (
        <BreakdownCard breakdown={breakdown} currency={venue.currency} />
      ) : (
        <ListCard>
          <ListRow
            icon="bar-chart"
            title="Add fees by card type"
            subtitle="See which cards cost you most"
            onPress={onEdit}
          />
        </ListCard>
      )}
    </>
  );
}
