import { parseCount } from '@/domain/count';
import type { IsoDate } from '@/domain/date';
import { parseDayFirstDate } from '@/domain/parse-date';
import { formatDecimalRate, parsePercent } from '@/domain/percent';
import type { CapRate } from '@/domain/routing/cap';
import type { CapRateDraft } from '@/domain/routing/cap-table';
import { formatDateInput } from '../date-rule';
import { parseValidated } from '../rules';
import type { CapFormValues } from './cap.schema';

export function toCapFormValues(cap: CapRate | null, today: IsoDate): CapFormValues {
  return {
    rail: cap?.rail ?? 'EFTPOS',
    percent: cap ? formatDecimalRate(cap.capPct) : '',
    fixedCents: String(cap?.capFixedCents ?? ''),
    effectiveFrom: formatDateInput(cap?.effectiveFrom ?? today),
    note: cap?.note ?? '',
  };
}

export function toCapRateDraft(values: CapFormValues): CapRateDraft {
  return {
    rail: values.rail,
    capPct: parseValidated(parsePercent, values.percent),
    capFixedCents: parseCount(values.fixedCents),
    effectiveFrom: parseValidated(parseDayFirstDate, values.effectiveFrom),
    note: values.note,
  };
}
