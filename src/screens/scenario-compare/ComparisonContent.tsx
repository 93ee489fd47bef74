import { BarChart } from '@/components/BarChart';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { RAIL_LABELS, type PaymentMix } from '@/domain/payment-mix';
import { compareScenarios, REFERENCE_SALES_CENTS } from '@/domain/pricing/scenario-comparison';
import type { CapRate } from '@/domain/routing/cap';
import type { Venue } from '@/domain/venue';
import { RAIL_COLORS } from '@/theme/colors';
import { ChangeNothingCard } from './ChangeNothingCard';
import { CustomerPrices } from './CustomerPrices';
import { DifferenceNotice } from './DifferenceNotice';
import { ResultFactors } from './ResultFactors';
import { ScenarioCards } from './ScenarioCards';

interface ComparisonContentProps {
  venue: Venue;
  mix: PaymentMix;
  capRates: readonly CapRate[];
  /** True when a plan's prices have been copied to one of the venue's menus. */
  isRepriced: boolean;
  onOpenPayments(): void;
}

export function ComparisonContent(props: ComparisonContentProps) {
  const { venue, mix, capRates, isRepriced, onOpenPayments } = props;
  const { currency } = venue;
  const comparison = compareScenarios(mix);

  if (comparison.railCosts.length === 0) {
    return (
      <EmptyState
        icon="money-off"
        title="Cards cost you nothing"
        message="Your payment mix has no card fees, so you keep the same either way."
      >
        <Button label="Check your payment mix" variant="tonal" onPress={onOpenPayments} />
      </EmptyState>
    );
  }

  return (
    <>
      {isRepriced ? (
        <Notice icon="check-circle" title="You have already repriced.">
          These figures start from your prices before that rise.
        </Notice>
      ) : null}
      <ScenarioCards venue={venue} comparison={comparison} />
      {isRepriced ? null : <ChangeNothingCard venue={venue} mix={mix} comparison={comparison} />}
      <DifferenceNotice comparison={comparison} currency={currency} />
      <SectionHeader
        title={`Card cost per ${formatWholeMoney(REFERENCE_SALES_CENTS, currency)} of sales`}
        hint={mix.isEstimate ? 'The split between card types is an estimate.' : undefined}
      />
      <Card>
        <BarChart
          bars={comparison.railCosts.map(({ kind, costCents }) => ({
            label: RAIL_LABELS[kind],
            value: costCents,
            valueLabel: formatMoney(costCents, currency),
            color: RAIL_COLORS[kind],
          }))}
        />
      </Card>
      <CustomerPrices venue={venue} mix={mix} comparison={comparison} />
      <ResultFactors venue={venue} mix={mix} capRates={capRates} />
      <Disclaimer />
    </>
  );
}
