import { YStack } from 'tamagui';

import { Card, DividedList } from '@/components/Card';
import { FigureRow, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { formatMoney } from '@/domain/money';
import { formatPercent } from '@/domain/percent';
import {
  checkStatementAgainstMix,
  hasCardCosts,
  type MixCheck,
} from '@/domain/statement/mix-check';
import type { Statement } from '@/domain/statement/statement';
import { calculateEffectiveRatePct } from '@/domain/statement/statement-summary';
import type { Venue } from '@/domain/venue';

const VERDICTS = {
  ABOVE: {
    tone: 'warning',
    icon: 'info',
    title: 'You pay more than your rates say.',
    children: 'A price plan built on them will fall short.',
  },
  AT: {
    tone: 'success',
    icon: 'check-circle',
    title: 'Your rates match this statement.',
    children: 'Your price plans rest on what you really pay.',
  },
  BELOW: {
    tone: 'info',
    icon: 'info',
    title: 'You pay less than your rates say.',
    children: 'A price plan built on them may raise too much.',
  },
} as const;

interface CheckRowsProps {
  statement: Statement;
  check: MixCheck;
  currency: string;
}

function CheckRows({ statement, check, currency }: CheckRowsProps) {
  return (
    <DividedList>
      <FigureRow
        label="Fees on this statement"
        hint={`${formatPercent(calculateEffectiveRatePct(statement))} of card sales`}
        value={formatMoney(statement.totalFeesCents, currency)}
      />
      <FigureRow
        label="Your rates explain"
        hint={`${formatPercent(check.mixCardRatePct)} of card sales`}
        value={formatMoney(check.explainedFeesCents, currency)}
      />
      <FigureRow
        label="Left over"
        value={formatMoney(check.unexplainedFeesCents, currency)}
        isTotal
      />
    </DividedList>
  );
}

interface MixCheckSectionProps {
  venue: Venue;
  statement: Statement;
  onUseFigures(): void;
}

export function MixCheckSection({ venue, statement, onUseFigures }: MixCheckSectionProps) {
  const mix = venue.paymentMix;
  const check = mix && hasCardCosts(mix) ? checkStatementAgainstMix(statement, mix) : null;
  return (
    <>
      <SectionHeader title="Against your payment mix" />
      <Card paddingTop={check ? '$sm' : '$lg'} paddingBottom="$xs" gap="$xs">
        {check ? (
          <YStack gap="$xs">
            <CheckRows statement={statement} check={check} currency={venue.currency} />
            <Notice {...VERDICTS[check.comparison]} />
          </YStack>
        ) : (
          <Notice title="You have no card rates to check yet.">
            This statement can fill them in.
          </Notice>
        )}
        <ListRow
          icon="sync-alt"
          title="Use these figures"
          subtitle="Update turnover, average sale and rates"
          onPress={onUseFigures}
        />
      </Card>
    </>
  );
}
