import { formatDecimalAmount } from '../money';
import type { PlanLine } from '../pricing/saved-plan';
import { writeCsv } from './csv';

const COLUMN_HEADERS = ['SKU', 'name', 'variant', 'old price', 'new price'];

/** Writes one row for each line, held ones included. An extra's label goes in `variant`. */
export function writeTillCsv(lines: readonly PlanLine[]): string {
  const rows = lines.map((line) => [
    line.sku ?? '',
    line.itemName,
    line.label ?? '',
    formatDecimalAmount(line.priceCents),
    formatDecimalAmount(line.newPriceCents),
  ]);
  return writeCsv([COLUMN_HEADERS, ...rows]);
}
