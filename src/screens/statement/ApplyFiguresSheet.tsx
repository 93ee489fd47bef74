import { useState } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { savePaymentMix } from '@/database/payment-mix.repository';
import { updateVenue } from '@/database/venue.repository';
import { formatMoney, MAX_PRICE_CENTS } from '@/domain/money';
import { MAX_RATE_PCT, RAIL_LABELS, type PaymentMix } from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { listFigureChanges } from '@/domain/statement/figure-changes';
import { hasCardCosts } from '@/domain/statement/mix-check';
import { formatPeriod } from '@/domain/statement/period';
import type { Statement } from '@/domain/statement/statement';
import { summarizeStatement } from '@/domain/statement/statement-summary';
import {
  deriveVenueFigures,
  findRefusal,
  type Refusal,
  type VenueFigures,
} from '@/domain/statement/venue-figures';
import type { Venue } from '@/domain/venue';
import { OneRateSheet } from '@/forms/one-rate/one-rate.form';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { showToast } from '@/stores/toast.store';
import { ChangeTable } from './ChangeTable';

interface ApplyFiguresSheetProps {
  venue: Venue;
  statement: Statement;
  onEdit(): void;
  onClose(): void;
}

function describeRefusal(refusal: Refusal, currency: string): string {
  const rateLimit = `Rates must be from 0 to ${MAX_RATE_PCT}%.`;
  switch (refusal.reason) {
    case 'EFFECTIVE_RATE':
      return `Your fees come to ${formatPercent(refusal.ratePct)} of card sales. ${rateLimit} Check the turnover and total fees.`;
    case 'RAIL_RATE':
      return `${RAIL_LABELS[refusal.kind]} would cost ${formatPercent(refusal.ratePct)}. ${rateLimit} Check this statement and your payment mix.`;
    case 'AVERAGE_TRANSACTION':
      return `Your average sale would be ${formatMoney(refusal.averageTransactionCents, currency)}. It must be from ${formatMoney(1, currency)} to ${formatMoney(MAX_PRICE_CENTS, currency)}. Check the turnover and number of sales.`;
  }
}

function createSheetHeading(statement: Statement) {
  return { title: 'Use these figures', subtitle: `From your ${formatPeriod(statement)} statement` };
}

function PreviewSheet(props: ApplyFiguresSheetProps & { figures: VenueFigures }) {
  const { venue, statement, figures, onClose } = props;
  const { monthlyCardTurnoverCents, paymentMix } = figures;
  const changes = listFigureChanges(venue, figures);
  const saveFigures = useDatabaseWrite(
    async (transaction) => {
      await updateVenue(transaction, venue.id, { ...venue, monthlyCardTurnoverCents });
      await savePaymentMix(transaction, venue.id, paymentMix);
    },
    {
      errorMessage: 'Your figures could not be updated. Nothing was changed.',
      onSuccess: () => {
        onClose();
        showToast({ message: 'Your turnover and rates are updated.' });
      },
    },
  );
  return (
    <Sheet
      {...createSheetHeading(statement)}
      onClose={onClose}
      footer={
        <Button
          label="Update my figures"
          isBusy={saveFigures.isRunning}
          onPress={saveFigures.run}
        />
      }
    >
      <YStack gap="$sm">
        <ChangeTable title="Your venue" changes={changes.totals} />
        <ChangeTable title="Card rates" changes={changes.rates} />
        {changes.shares.length > 0 ? (
          <ChangeTable
            title={paymentMix.isEstimate ? 'Likely share of all sales' : 'Share of all sales'}
            changes={changes.shares}
          />
        ) : null}
      </YStack>
      <Text variant="hint">
        The new rates include every fee on the statement, so there is no separate fee per sale.
        Saved plans don’t change.
      </Text>
    </Sheet>
  );
}

/** Shows a refusal, or the one-rate questions if there are no card costs yet, then a preview. */
export function ApplyFiguresSheet(props: ApplyFiguresSheetProps) {
  const { venue, statement, onEdit, onClose } = props;
  const [baseMix, setBaseMix] = useState<PaymentMix | null>(
    venue.paymentMix && hasCardCosts(venue.paymentMix) ? venue.paymentMix : null,
  );
  const figures = baseMix && deriveVenueFigures(statement, baseMix);
  const refusal = findRefusal(statement, figures);

  if (refusal) {
    return (
      <Sheet
        {...createSheetHeading(statement)}
        onClose={onClose}
        footer={<Button label="Edit statement" onPress={onEdit} />}
      >
        <Notice tone="danger" icon="error" title="These figures can’t be used.">
          {describeRefusal(refusal, venue.currency)}
        </Notice>
      </Sheet>
    );
  }
  if (figures) return <PreviewSheet {...props} figures={figures} />;

  return (
    <OneRateSheet
      currency={venue.currency}
      knownFigures={summarizeStatement(statement)}
      submitLabel="Preview changes"
      onSubmit={setBaseMix}
      onClose={onClose}
    />
  );
}
