// Usage: npm run -s inspect:import -- FILE
// Prints what the app imports from FILE with its guessed mapping.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildImportResult, openImportFile } from '@/domain/import/import-file';
import { findMissingField } from '@/domain/import/mapping';
import { ImportRefusalError, REFUSALS } from '@/domain/import/refusal';

function inspectFile(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run -s inspect:import -- FILE');
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const bytes = new Uint8Array(readFileSync(resolve(process.env.INIT_CWD ?? '', filePath)));
  const file = openImportFile(bytes);
  const missingField = findMissingField(file.mapping);
  if (missingField) {
    const labels = file.table.columns.map((column) => column.label);
    throw new Error(`No ${missingField} column was recognised among: ${labels.join(', ')}`);
  }
  const { items, skippedRows } = buildImportResult(file);
  return {
    items: items.map(({ name, category, priceCents, sku, variants, extras }) => ({
      name,
      category,
      priceCents,
      sku,
      variants: variants.map(({ label, priceCents, sku }) => ({ label, priceCents, sku })),
      extras: extras.map(({ label, priceCents }) => ({ label, priceCents })),
    })),
    skippedRows: skippedRows.map(({ rowNumber, skipReason }) => ({
      rowNumber,
      reason: skipReason,
    })),
  };
}

function describeError(error: unknown): string {
  if (!(error instanceof ImportRefusalError)) return (error as Error).message;
  const { title, advice } = REFUSALS[error.code];
  return `${title}. ${advice}`;
}

try {
  console.log(JSON.stringify(inspectFile(process.argv[2]), null, 2));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
