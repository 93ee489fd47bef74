import { utils, write } from 'xlsx';

import { buildImportResult, openImportFile } from '../import-file';

export const encodeLines = (...lines) => new TextEncoder().encode(lines.join('\n'));

export const importBytes = (bytes) => buildImportResult(openImportFile(new Uint8Array(bytes)));

export const importLines = (...lines) => importBytes(encodeLines(...lines));

/** `sheetsByName` holds each sheet as an array of rows, or as a worksheet. */
export function writeWorkbook(sheetsByName, bookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheetsByName)) {
    const worksheet = Array.isArray(sheet) ? utils.aoa_to_sheet(sheet, { dense: true }) : sheet;
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

/** Lists each price as `Latte 450`, `Latte, Large 550` or `Latte + Oat milk 80`. */
export function listPrices({ items }) {
  return items.flatMap(({ name, priceCents, variants, extras }) => [
    ...(variants.length === 0 ? [`${name} ${priceCents}`] : []),
    ...variants.map((variant) => `${name}, ${variant.label} ${variant.priceCents}`),
    ...extras.map((extra) => `${name} + ${extra.label} ${extra.priceCents}`),
  ]);
}

export function getReasonsByRowNumber({ skippedRows }) {
  return Object.fromEntries(skippedRows.map((row) => [row.rowNumber, row.skipReason]));
}
