import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { ScreenFooter } from '@/components/ScreenFooter';
import { parseCount } from '@/domain/count';
import { formatMoney, parseAmountCents } from '@/domain/money';
import { formatPercent, parsePercent } from '@/domain/percent';
import {
  formatSignedPoints,
  summarizePartialStatement,
  type PartialSummary,
} from '@/domain/statement/statement-summary';
import type { StatementFormValues } from '@/forms/statement/statement.schema';

function describeSummary(summary: PartialSummary | null, currency: string) {
  if (!summary) return { title: 'Effective rate', hint: 'Your fees divided by your turnover' };
  const { effectiveRatePct, costPerTransactionCents: costCents, gapPoints } = summary;
  const details = [
    costCents === null ? [] : `${formatMoney(costCents, currency)} a sale`,
    gapPoints === null ? [] : `Gap ${formatSignedPoints(gapPoints)}`,
  ].flat();
  return {
    title: `${formatPercent(effectiveRatePct)} of card sales`,
    hint: details.join(' · ') || 'Your effective rate',
  };
}

interface LiveRateFooterProps {
  control: Control<StatementFormValues>;
  currency: string;
  children: ReactNode;
}

export function LiveRateFooter({ control, currency, children }: LiveRateFooterProps) {
  const [turnover, totalFees, transactionCount, benchmarkRate] = useWatch({
    control,
    name: ['turnover', 'totalFees', 'transactionCount', 'benchmarkRate'],
  });
  const summary = summarizePartialStatement({
    turnoverCents: parseAmountCents(turnover),
    totalFeesCents: parseAmountCents(totalFees),
    transactionCount: parseCount(transactionCount),
    benchmarkRatePct: parsePercent(benchmarkRate),
  });
  return <ScreenFooter summary={describeSummary(summary, currency)}>{children}</ScreenFooter>;
}
