import { type Box, getHorizontalGap, isSameRow } from './box';

/** In text heights. Positions within a line that runs across columns are only estimates. */
const MAX_COLUMN_OVERLAP = 2;

const compareLeft = (first: Box, second: Box) => first.left - second.left;
const compareCenterY = (first: Box, second: Box) => first.centerY - second.centerY;

/** Splits `boxes` into runs, starting a new run at each box that does not belong to the last. */
function splitIntoRuns<T>(boxes: readonly T[], belongsTo: (box: T, run: T[]) => boolean): T[][] {
  const runs: T[][] = [];
  for (const box of boxes) {
    const run = runs[runs.length - 1];
    if (run && belongsTo(box, run)) run.push(box);
    else runs.push([box]);
  }
  return runs;
}

/** Sorts `boxes` down each column, taking the columns from left to right. */
export function sortInReadingOrder<T extends Box>(boxes: readonly T[]): T[] {
  const columns = splitIntoRuns([...boxes].sort(compareLeft), (box, column) =>
    column.some((other) => getHorizontalGap(other, box) < -MAX_COLUMN_OVERLAP),
  );
  const rows = columns.flatMap((column) =>
    splitIntoRuns(column.sort(compareCenterY), (box, [first]) => isSameRow(box, first!)),
  );
  return rows.flatMap((row) => row.sort(compareLeft));
}
