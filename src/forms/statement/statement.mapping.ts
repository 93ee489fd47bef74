import { parseCount } from '@/domain/count';
import { formatDecimalAmount, parseAmountCents } from '@/domain/money';
import { parseDayFirstDate } from '@/domain/parse-date';
import { CARD_RAIL_KINDS } from '@/domain/payment-mix';
import { formatDecimalRate, parsePercent } from '@/domain/percent';
import type { Benchmark, StatementDraft, StatementRail } from '@/domain/statement/statement';
import { formatDateInput } from '../date-rule';
import { parseValidated } from '../rules';
import type { BenchmarkFormValues } from './benchmark.schema';
import type { StatementFormValues } from './statement.schema';

function formatOptionalAmount(amountCents: number | null = null): string {
  return amountCents === null ? '' : formatDecimalAmount(amountCents);
}

/** Leaves the field of each missing property blank. */
export function toStatementFormValues(statement: Partial<StatementDraft>): StatementFormValues {
  const { periodStart, periodEnd, transactionCount, rails = [], benchmark } = statement;
  return {
    periodStart: periodStart ? formatDateInput(periodStart) : '',
    periodEnd: periodEnd ? formatDateInput(periodEnd) : '',
    turnover: formatOptionalAmount(statement.turnoverCents),
    totalFees: formatOptionalAmount(statement.totalFeesCents),
    transactionCount: transactionCount?.toString() ?? '',
    hasRails: rails.length > 0,
    rails: CARD_RAIL_KINDS.map((kind) => {
      const rail = rails.find((candidate) => candidate.kind === kind);
      return {
        kind,
        fees: formatOptionalAmount(rail?.feesCents),
        sales: formatOptionalAmount(rail?.salesCents),
      };
    }),
    benchmarkRate: benchmark ? formatDecimalRate(benchmark.ratePct) : '',
    benchmarkSource: benchmark?.source ?? '',
  };
}

function toStatementRails(rails: StatementFormValues['rails']): StatementRail[] {
  return rails
    .map(({ kind, fees, sales }) => ({
      kind,
      feesCents: parseAmountCents(fees),
      salesCents: parseAmountCents(sales),
    }))
    .filter((rail) => rail.feesCents !== null || rail.salesCents !== null);
}

export function toBenchmark(values: BenchmarkFormValues): Benchmark | null {
  const ratePct = parsePercent(values.benchmarkRate);
  return ratePct === null ? null : { ratePct, source: values.benchmarkSource };
}

export function toStatementDraft(values: StatementFormValues): StatementDraft {
  return {
    periodStart: parseValidated(parseDayFirstDate, values.periodStart),
    periodEnd: parseValidated(parseDayFirstDate, values.periodEnd),
    turnoverCents: parseValidated(parseAmountCents, values.turnover),
    totalFeesCents: parseValidated(parseAmountCents, values.totalFees),
    transactionCount: parseValidated(parseCount, values.transactionCount),
    rails: values.hasRails ? toStatementRails(values.rails) : [],
    benchmark: toBenchmark(values),
  };
}
