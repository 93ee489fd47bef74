import type { WorkSheet } from 'xlsx';

import { createTextCell, type Cell, type Row } from './cell';

/** One way to see a file as rows: a sheet of a workbook, or a text file split at one delimiter. */
interface Grid {
  /** The sheet's or the delimiter's name. */
  name: string;
  /** Enough rows to find the header in. */
  leadingRows: Row[];
  readRows(): Row[];
}

export interface Spreadsheet {
  format: 'WORKBOOK' | 'TEXT';
  grids: Grid[];
}

const ERROR_CELL_TEXT = '#ERROR';

/** Repeats the value of cells that are merged downwards, such as a category, in each row. */
function fillMergedCells({ '!data': data = [], '!merges': merges = [] }: WorkSheet) {
  for (const { s: start, e: end } of merges) {
    const cell = data[start.r]?.[start.c];
    if (!cell) continue;
    data.slice(start.r + 1, end.r + 1).forEach((cells) => (cells[start.c] = cell));
  }
}

/** Lists the non-empty rows of a sheet that was read with `dense: true`. */
export function listSheetRows(sheet: WorkSheet): Row[] {
  fillMergedCells(sheet);
  const rows: Row[] = [];
  // `forEach` skips the holes that a dense sheet has for empty rows and cells.
  sheet['!data']?.forEach((sheetCells, rowIndex) => {
    const cells: Cell[] = [];
    sheetCells.forEach(({ t: type, v: value = '' }, columnIndex) => {
      const content = type === 'e' ? ERROR_CELL_TEXT : value;
      const cell = typeof content === 'number' ? content : createTextCell(String(content));
      if (cell !== undefined) cells[columnIndex] = cell;
    });
    if (cells.length > 0) rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return rows;
}
