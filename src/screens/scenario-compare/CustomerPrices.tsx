import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { formatMoney } from '@/domain/money';
import { RAIL_LABELS, type PaymentMix } from '@/domain/payment-mix';
import { isComparisonOnly, SCENARIO_LABELS, SCENARIOS } from '@/domain/pricing/scenario';
import type { ScenarioComparison } from '@/domain/pricing/scenario-comparison';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { FigureTable } from './FigureTable';

interface CustomerPricesProps {
  venue: Venue;
  mix: PaymentMix;
  comparison: ScenarioComparison;
}

export function CustomerPrices({ venue, mix, comparison }: CustomerPricesProps) {
  const { currency, mode } = venue;
  const today = useToday();
  return (
    <>
      <SectionHeader
        title="What customers pay"
        hint={`For your average sale of ${formatMoney(mix.averageTransactionCents, currency)}.`}
      />
      <Card paddingTop="$sm" paddingBottom="$xs">
        <FigureTable
          rowHeading="Paying by"
          columns={SCENARIOS.map((scenario) => ({
            label: SCENARIO_LABELS[scenario],
            hint: isComparisonOnly(scenario, mode, today) ? 'Comparison only' : undefined,
          }))}
          rows={comparison.customerPrices.map(({ kind, beforeCents, scenarioCents }) => ({
            label: RAIL_LABELS[kind],
            hint: `Was ${formatMoney(beforeCents, currency)}`,
            values: SCENARIOS.map((scenario) => formatMoney(scenarioCents[scenario], currency)),
          }))}
        />
      </Card>
    </>
  );
}
