import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { formatMoney } from '@/domain/money';
import { hasFixedFee, type PaymentMix } from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { calculateTransactionSensitivity } from '@/domain/pricing/scenario-comparison';
import { FigureTable } from './FigureTable';
import { formatUplift } from './format-uplift';

interface AverageSaleSheetProps {
  mix: PaymentMix;
  currency: string;
  onClose(): void;
}

export function AverageSaleSheet({ mix, currency, onClose }: AverageSaleSheetProps) {
  return (
    <Sheet
      title="Average sale"
      subtitle="Card cost of all sales, and the rise with no surcharge"
      onClose={onClose}
    >
      {hasFixedFee(mix.rails) ? (
        <Notice title="Small sales cost more.">
          Your fee per sale is a bigger part of a small sale than of a large one.
        </Notice>
      ) : (
        <Notice title="Sale size makes no difference.">
          You pay no fee per sale, so the cost and the rise stay the same.
        </Notice>
      )}
      <FigureTable
        rowHeading="Average sale"
        columns={[{ label: 'Card cost' }, { label: 'Price rise' }]}
        rows={calculateTransactionSensitivity(mix).map((point) => ({
          label: formatMoney(point.averageTransactionCents, currency),
          hint: point.isCurrent ? 'Yours' : undefined,
          isHighlighted: point.isCurrent,
          values: [
            formatPercent(point.blendedCostPct),
            point.upliftPct === null ? 'Can’t cover it' : formatUplift(point.upliftPct),
          ],
        }))}
      />
    </Sheet>
  );
}
