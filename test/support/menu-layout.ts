import { parsePriceCandidates } from '@/domain/capture/parser/parse-price-candidates';
import type { Point, TextLine } from '@/domain/capture/parser/text-line';
import { formatDecimalAmount } from '@/domain/money';

const CHARACTER_WIDTH = 10;
const ROW_PITCH = 30;
const TEXT_HEIGHT = 20;
const HEIGHT_BY_MARKER = new Map([
  ['^', 28],
  ['~', 15],
]);

/**
 * Turns a menu drawn in text into recognised lines. Two or more spaces separate the lines of a row.
 * A leading `^` sets a line in large print and `~` in small print.
 */
export function layOutMenu(drawing: string): TextLine[] {
  return drawing.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: markedText, index: columnIndex }) => {
      const text = markedText.replace(/^[~^]/, '');
      const height = HEIGHT_BY_MARKER.get(markedText[0]!) ?? TEXT_HEIGHT;
      const left = columnIndex * CHARACTER_WIDTH;
      const right = left + text.length * CHARACTER_WIDTH;
      const top = rowIndex * ROW_PITCH - height / 2;
      const bottom = top + height;
      const corners = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ];
      return { text, confidence: 1, corners };
    }),
  );
}

export function moveCorners(
  lines: readonly TextLine[],
  move: (corner: Point) => Point,
): TextLine[] {
  return lines.map((line) => ({ ...line, corners: line.corners.map(move) }));
}

export function tiltLines(lines: readonly TextLine[], degrees: number): TextLine[] {
  const angle = (degrees * Math.PI) / 180;
  return moveCorners(lines, ({ x, y }) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  }));
}

/** As photographed from the left: the right edge of a 1,000-pixel page shrinks by `shrinkage`. */
export function addPerspective(lines: readonly TextLine[], shrinkage: number): TextLine[] {
  return moveCorners(lines, ({ x, y }) => {
    const depth = 1 + (shrinkage * x) / 1000;
    return { x: x / depth, y: y / depth };
  });
}

/** Parses `lines` and formats each candidate as `Latte = 4.50`, or `Latte = ?` without a price. */
export function readLines(lines: readonly TextLine[]): string[] {
  return parsePriceCandidates(lines).map(
    ({ name, priceCents }) =>
      `${name} = ${priceCents === null ? '?' : formatDecimalAmount(priceCents)}`,
  );
}

export function readMenu(drawing: string): string[] {
  return readLines(layOutMenu(drawing));
}
