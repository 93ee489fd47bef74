import { sumBy } from '../collection';
import type { Row } from './cell';
import { matchHeader, type ImportField } from './header-synonyms';
import { isPriceCell } from './price-cell';
import type { Spreadsheet } from './spreadsheet';

/** Where the menu is in a spreadsheet. */
export interface Layout {
  gridIndex: number;
  /** `NO_HEADER_ROW` when the first row is already an item. */
  headerRowNumber: number;
}

export const NO_HEADER_ROW = 0;

/** A name and a price outweigh any number of other known headers. */
const REQUIRED_FIELD_SCORE = 20;
const OPTIONAL_FIELD_SCORE = 2;

/** What a row scores for having several cells, which tells it from a title. */
const SEVERAL_CELLS_SCORE = 1;

function scoreHeaderRow({ cells }: Row): number {
  const filledCells = cells.filter((cell) => cell !== undefined);
  if (filledCells.length < 2) return 0;
  const fields = new Set<ImportField>();
  for (const cell of filledCells) {
    const field = matchHeader(String(cell))?.field;
    if (field) fields.add(field === 'sizePrices' ? 'price' : field);
  }
  // An item's row can hold a known word too, such as `Large` or `Drink`, but it also holds a price.
  const hasRequiredFields = fields.has('name') && fields.has('price');
  if (!hasRequiredFields && filledCells.some(isPriceCell)) return SEVERAL_CELLS_SCORE;
  return (
    SEVERAL_CELLS_SCORE +
    sumBy([...fields], (field) =>
      field === 'name' || field === 'price' ? REQUIRED_FIELD_SCORE : OPTIONAL_FIELD_SCORE,
    )
  );
}

/**
 * Picks the sheet or delimiter, and the header row, with the best score; of equal scores, the
 * earliest row. With `gridIndex`, picks only the header row. Returns null when every grid is empty.
 */
export function guessLayout({ grids }: Spreadsheet, gridIndex?: number): Layout | null {
  const candidates = grids
    .flatMap(({ leadingRows }, index) =>
      leadingRows.map((row, rowIndex) => {
        // A last row heads nothing, as on a template sheet that was never filled in.
        const maxScore = rowIndex === leadingRows.length - 1 ? SEVERAL_CELLS_SCORE : Infinity;
        return { index, row, score: Math.min(scoreHeaderRow(row), maxScore) };
      }),
    )
    .filter(({ index }) => index === (gridIndex ?? index));
  const [best] = candidates.sort(
    (left, right) => right.score - left.score || left.row.rowNumber - right.row.rowNumber,
  );
  if (!best) return null;
  const isItemRow = best.score === SEVERAL_CELLS_SCORE && best.row.cells.some(isPriceCell);
  return { gridIndex: best.index, headerRowNumber: isItemRow ? NO_HEADER_ROW : best.row.rowNumber };
}
