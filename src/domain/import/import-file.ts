import { sumBy } from '../collection';
import type { MenuItemDraft } from '../menu/menu';
import { buildItems } from './build-items';
import { guessLayout, type Layout } from './layout';
import { guessMapping, type ColumnMapping } from './mapping';
import { parseRows, type ParsedRow } from './parse-rows';
import { readSpreadsheet } from './read-spreadsheet';
import { ImportRefusalError } from './refusal';
import type { Spreadsheet } from './spreadsheet';
import { selectTable, type Table } from './table';

/** A file with the choices, guessed or made by the user, that say how to read it. */
export interface ImportFile {
  spreadsheet: Spreadsheet;
  layout: Layout;
  table: Table;
  mapping: ColumnMapping;
}

export interface ImportResult {
  items: MenuItemDraft[];
  variantCount: number;
  extraCount: number;
  /** Every row that carries data, imported or not. */
  rows: ParsedRow[];
  skippedRows: ParsedRow[];
  hasVolumes: boolean;
}

/** Guesses the mapping for `layout`. Throws `ImportRefusalError` over the row limit. */
export function applyLayout(spreadsheet: Spreadsheet, layout: Layout): ImportFile {
  const table = selectTable(spreadsheet, layout);
  return { spreadsheet, layout, table, mapping: guessMapping(table.columns) };
}

/** Reads `bytes` and guesses every choice. Throws only `ImportRefusalError`. */
export function openImportFile(bytes: Uint8Array): ImportFile {
  const spreadsheet = readSpreadsheet(bytes);
  const layout = guessLayout(spreadsheet);
  const file = layout && applyLayout(spreadsheet, layout);
  if (!file || file.table.dataRows.length === 0) throw new ImportRefusalError('EMPTY');
  return file;
}

export function buildImportResult({ table, mapping }: ImportFile): ImportResult {
  const rows = parseRows(table, mapping);
  const items = buildItems(rows);
  return {
    items,
    variantCount: sumBy(items, (item) => item.variants.length),
    extraCount: sumBy(items, (item) => item.extras.length),
    rows,
    skippedRows: rows.filter((row) => row.skipReason !== null),
    hasVolumes: rows.some((row) => row.weeklyVolume > 0),
  };
}
