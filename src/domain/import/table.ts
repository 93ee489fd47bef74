import { utils } from 'xlsx';

import { getCellText, type Row } from './cell';
import type { Layout } from './layout';
import { MAX_DATA_ROW_COUNT } from './limits';
import { ImportRefusalError } from './refusal';
import type { Spreadsheet } from './spreadsheet';

const SAMPLE_COUNT = 3;

export interface Column {
  index: number;
  /** Empty for a column without one. */
  header: string;
  /** The header, or else the column's letter. */
  label: string;
  /** The first few distinct values. */
  samples: string[];
}

export interface Table {
  /** Every column that has a header or a value. */
  columns: Column[];
  /** Null in a file without one. */
  headerRow: Row | null;
  /** The rows above the header. */
  titleRows: Row[];
  dataRows: Row[];
}

function listColumns(headerRow: Row | null, dataRows: readonly Row[]): Column[] {
  const columns: Column[] = [];
  const createColumn = (index: number): Column => {
    const header = getCellText(headerRow?.cells[index]).replace(/\s+/g, ' ');
    return { index, header, label: header || `Column ${utils.encode_col(index)}`, samples: [] };
  };
  headerRow?.cells.forEach((_, index) => (columns[index] = createColumn(index)));
  for (const { cells } of dataRows) {
    cells.forEach((cell, index) => {
      const { samples } = (columns[index] ??= createColumn(index));
      if (samples.length === SAMPLE_COUNT) return;
      const text = getCellText(cell);
      if (!samples.includes(text)) samples.push(text);
    });
  }
  return columns.filter(Boolean);
}

/** Throws `ImportRefusalError` when the table is over the row limit. */
export function selectTable({ grids }: Spreadsheet, { gridIndex, headerRowNumber }: Layout): Table {
  const rows = grids[gridIndex]!.readRows();
  const dataRows = rows.filter((row) => row.rowNumber > headerRowNumber);
  if (dataRows.length > MAX_DATA_ROW_COUNT) throw new ImportRefusalError('TOO_MANY_ROWS');
  const headerRow = rows.find((row) => row.rowNumber === headerRowNumber) ?? null;
  return {
    columns: listColumns(headerRow, dataRows),
    headerRow,
    titleRows: rows.filter((row) => row.rowNumber < headerRowNumber),
    dataRows,
  };
}
