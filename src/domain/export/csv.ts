import { utils, type CellObject, type WorkSheet } from 'xlsx';
import { escapeFormula } from './formula-escape';

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Setting the display text `w` spares xlsx a pass through its number formatter. */
function createTextCell(text: string): CellObject {
  const escapedText = escapeFormula(text);
  return { t: 's', v: escapedText, w: escapedText };
}

/** Writes `rows`, the first of which is the header, as comma-separated text in which no cell is a formula. */
export function writeCsv(rows: readonly (readonly string[])[]): string {
  const lastCell = { r: rows.length - 1, c: rows[0]!.length - 1 };
  const sheet: WorkSheet = {
    '!data': rows.map((row) => row.map(createTextCell)),
    '!ref': utils.encode_range({ r: 0, c: 0 }, lastCell),
  };
  // xlsx quotes a cell only for the first character of `RS`, so it would leave a line feed bare.
  const forceQuotes = rows.some((row) => row.some((cell) => cell.includes('\n')));
  return BYTE_ORDER_MARK + utils.sheet_to_csv(sheet, { RS: LINE_END, forceQuotes }) + LINE_END;
}
