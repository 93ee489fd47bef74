import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import type { PaymentMix } from '@/domain/payment-mix';
import {
  REFERENCE_SALES_CENTS,
  type ScenarioComparison,
} from '@/domain/pricing/scenario-comparison';
import { calculateMonthlyLossCents } from '@/domain/pricing/uplift';
import type { Venue } from '@/domain/venue';

interface ChangeNothingCardProps {
  venue: Venue;
  mix: PaymentMix;
  comparison: ScenarioComparison;
}

function describeOutcome({ venue, mix, comparison }: ChangeNothingCardProps): string {
  const { currency } = venue;
  const { perReferenceSalesCents, perTransactionCents } = comparison.unchangedNetTake;
  const netTake =
    `You keep ${formatMoney(perReferenceSalesCents, currency)} ` +
    `per ${formatWholeMoney(REFERENCE_SALES_CENTS, currency)}, ` +
    `or ${formatMoney(perTransactionCents, currency)} a sale.`;
  if (!comparison.hasRecoveredCost) return `${netTake} That is the same as before.`;
  const lossCents = calculateMonthlyLossCents(venue.monthlyCardTurnoverCents, mix);
  if (lossCents === null) return netTake;
  return `${netTake} That is ${formatWholeMoney(lossCents, currency)} a month less than before.`;
}

export function ChangeNothingCard(props: ChangeNothingCardProps) {
  const { hasRecoveredCost } = props.comparison;
  // A General venue may still surcharge, so for it the loss follows from a choice.
  const isSurchargeOptional = props.venue.mode === 'GENERAL' && hasRecoveredCost;
  return (
    <ListCard>
      <ListRow
        icon={hasRecoveredCost ? 'trending-down' : 'trending-flat'}
        tone={hasRecoveredCost ? 'danger' : 'textMuted'}
        title={isSurchargeOptional ? 'If you only drop the surcharge' : 'If you change nothing'}
        subtitle={describeOutcome(props)}
      />
    </ListCard>
  );
}
