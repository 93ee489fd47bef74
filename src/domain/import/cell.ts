import { unescapeFormula } from '../export/formula-escape';

/** Trimmed text, a workbook's number, or undefined for a blank cell. */
export type Cell = string | number | undefined;

/** A row with at least one filled cell. Its last cell is filled. */
export interface Row {
  /** As a spreadsheet program shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: Cell[];
}

const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u200b\ufeff]/g;

/** `="00118"` is how some exports stop a spreadsheet program from dropping leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

export function createTextCell(text: string): Cell {
  return text.replace(INVISIBLE_CHARACTERS, '').trim() || undefined;
}

export function getCellText(cell: Cell): string {
  if (typeof cell !== 'string') return cell === undefined ? '' : String(cell);
  return cell.startsWith('=') ? cell.replace(TEXT_FORMULA, '$1') : unescapeFormula(cell);
}

/** Returns the form in which two names are compared: case and spacing do not count. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}
