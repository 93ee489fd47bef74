import { type Box, getWidth } from './box';
import { cleanLabel, correctMisreadings } from './clean-text';
import type { LevelLine } from './deskew';
import { findPriceTokens, type PriceToken } from './price-tokens';
import type { Cell, Segment } from './segment';
import { findTrailingSizes } from './size-words';
import { isAddOnText, isProse } from './wording';

const MAX_LINE_LENGTH = 300;
/** Print is about half as wide as it is tall, so a wider line spans blank space. */
const MIN_SPARSE_CHARACTER_WIDTH = 0.7;
const SENTENCE_CONTINUATION = /^ (?!each|per )\p{Ll}{4,}/u;
const DOT_LEADER_ENDING = /[._·-]{2,} ?$/;

const getCharacterWidth = (line: LevelLine) => getWidth(line) / line.text.length;

/** Estimates where a run of characters is, taking them all to be equally wide. */
function sliceBox(line: LevelLine, startIndex: number, endIndex: number): Box {
  const characterWidth = getCharacterWidth(line);
  return {
    left: line.left + startIndex * characterWidth,
    right: line.left + endIndex * characterWidth,
    centerY: line.centerY,
    height: line.height,
  };
}

function isSparse(line: LevelLine): boolean {
  return getCharacterWidth(line) >= MIN_SPARSE_CHARACTER_WIDTH * line.height;
}

/** Whether `text` holds words other than sizes. */
function hasLabel(text: string): boolean {
  return cleanLabel(text.slice(0, findTrailingSizes(text)[0]?.startIndex)) !== '';
}

/** Whether a number belongs to the words around it: "Big 4 Breakfast", "add egg for $3 more". */
function isPartOfLabel(line: LevelLine, token: PriceToken, nextToken: PriceToken | undefined) {
  const textBefore = line.text.slice(0, token.startIndex);
  const textAfter = line.text.slice(token.endIndex, nextToken?.startIndex);
  const isMidSentence = isProse(textBefore) || textBefore.endsWith(' for ');
  if (isMidSentence && !nextToken && SENTENCE_CONTINUATION.test(textAfter)) return true;
  if (!token.isBare || !hasLabel(textAfter)) return false;
  // `resolveLeadingNumbers` judges a number that opens the line.
  if (textBefore === '') return !/^ \p{Lu}/u.test(textAfter);
  const isSetApart =
    DOT_LEADER_ENDING.test(textBefore) ||
    textBefore.endsWith('+') ||
    /^ ?[|/•·]/.test(textAfter) ||
    isAddOnText(cleanLabel(textBefore)) ||
    (isSparse(line) && nextToken !== undefined && !textBefore.endsWith(', '));
  return !isSetApart;
}

/** Reads the text between two prices: a label, sizes, both, or nothing. */
function readWords(line: LevelLine, startIndex: number, endIndex: number, isHeader: boolean) {
  const text = line.text.slice(startIndex, endIndex);
  const trailingSizes = findTrailingSizes(text);
  // One size after a label stays in it ("Poke Bowl") until other sizes prove it to be one.
  const hasSizes = !hasLabel(text) || (isHeader && trailingSizes.length > 1);
  const sizes = hasSizes ? trailingSizes : [];
  return {
    label: cleanLabel(text.slice(0, sizes[0]?.startIndex)),
    sizeCells: sizes.map((size): Cell => {
      const sizeIndex = startIndex + size.startIndex;
      const box = sliceBox(line, sizeIndex, sizeIndex + size.text.length);
      return { ...box, kind: 'size', text: size.text };
    }),
  };
}

function splitLine(line: LevelLine, tokens: readonly PriceToken[]): Segment[] {
  const segments: Segment[] = [];
  const { confidence } = line;

  function addSegment({ left, right, centerY, height }: Box, label: string): Segment {
    const box = { left, right, centerY, height };
    const segment = {
      ...box,
      label,
      cells: [],
      confidence,
      characterWidth: getCharacterWidth(line),
    };
    segments.push(segment);
    return segment;
  }

  function addCell(cell: Cell) {
    const segment = segments[segments.length - 1] ?? addSegment(cell, '');
    segment.cells.push(cell);
    segment.right = cell.right;
  }

  function addWords(startIndex: number, endIndex: number) {
    const { label, sizeCells } = readWords(line, startIndex, endIndex, tokens.length === 0);
    const labelIndex = line.text[startIndex] === ' ' ? startIndex + 1 : startIndex;
    if (label) addSegment(sliceBox(line, labelIndex, endIndex), label);
    sizeCells.forEach(addCell);
  }

  let wordsIndex = 0;
  for (const { startIndex, endIndex, ...price } of tokens) {
    addWords(wordsIndex, startIndex);
    addCell({ ...sliceBox(line, startIndex, endIndex), ...price, kind: 'price', confidence });
    wordsIndex = endIndex;
  }
  addWords(wordsIndex, line.text.length);
  return segments;
}

/** Splits each line after its prices, so a line that runs across columns gives several segments. */
export function splitLines(rawLines: readonly LevelLine[]): Segment[] {
  const lines = rawLines
    .filter((line) => line.text.length <= MAX_LINE_LENGTH)
    .map((line) => ({ ...line, text: correctMisreadings(line.text) }));
  const tokensByLine = findPriceTokens(lines.map((line) => line.text));
  return lines.flatMap((line, lineIndex) => {
    const priceTokens = tokensByLine[lineIndex]!.filter(
      (token, index, tokens) => !isPartOfLabel(line, token, tokens[index + 1]),
    );
    return splitLine(line, priceTokens);
  });
}
