import { type Box, getHeightRatio } from './box';
import { getLetterCase } from './wording';

/** Boxes around text of one font size differ by this much, with and without descenders. */
const MAX_SAME_FONT_HEIGHT_RATIO = 1.2;

export interface PriceCell extends Box {
  kind: 'price';
  text: string;
  priceCents: number | null;
  isBare: boolean;
  confidence: number;
}

interface SizeCell extends Box {
  kind: 'size';
  text: string;
}

export type Cell = PriceCell | SizeCell;

/**
 * A label and the prices and sizes that follow it. Either part can be missing. Pairing moves the
 * cells of a segment without a label to the segment that names them.
 */
export interface Segment extends Box {
  /** A name, a description or a heading; empty when there is none. */
  label: string;
  cells: Cell[];
  confidence: number;
  /** In pixels. Unlike the height, it does not depend on whether the text has descenders. */
  characterWidth: number;
}

export function getPrices(segment: Segment): PriceCell[] {
  return segment.cells.filter((cell) => cell.kind === 'price');
}

export function hasPrice(segment: Segment): boolean {
  return segment.cells.some((cell) => cell.kind === 'price');
}

export function hasSize(segment: Segment): boolean {
  return segment.cells.some((cell) => cell.kind === 'size');
}

/** Moves the cells of `source` to `target`. `certainty`, from 0 to 1, scales their confidence. */
export function moveCells(source: Segment, target: Segment, certainty: number) {
  for (const price of getPrices(source)) price.confidence *= certainty;
  target.cells.push(...source.cells);
  source.cells = [];
}

/** The box around the label and all of its cells. */
export function getExtent(segment: Segment): Box {
  const right = Math.max(segment.right, ...segment.cells.map((cell) => cell.right));
  return { left: segment.left, right, centerY: segment.centerY, height: segment.height };
}

/** The wider print's character width divided by the narrower's. */
export function getCharacterWidthRatio(first: Segment, second: Segment): number {
  const ratio = first.characterWidth / second.characterWidth;
  return Math.max(ratio, 1 / ratio);
}

export function hasSameStyle(first: Segment, second: Segment): boolean {
  return (
    getHeightRatio(first, second) <= MAX_SAME_FONT_HEIGHT_RATIO &&
    getLetterCase(first.label) === getLetterCase(second.label)
  );
}

/** Whether `segment` is printed more like `likelier` than like `other`, in case and then size. */
export function isCloserInStyle(segment: Segment, likelier: Segment, other: Segment): boolean {
  const getDistance = (model: Segment) =>
    Math.log(getHeightRatio(segment, model) * getCharacterWidthRatio(segment, model)) +
    (getLetterCase(segment.label) === getLetterCase(model.label) ? 0 : 1);
  return getDistance(likelier) < getDistance(other);
}
