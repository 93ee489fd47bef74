/**
 * A level rectangle around some text, in pixels. The functions below measure in text heights, so
 * that no threshold depends on the photo's resolution.
 */
export interface Box {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

const getMeanHeight = (first: Box, second: Box) => (first.height + second.height) / 2;

export const getWidth = (box: Box) => box.right - box.left;
export const getCenterX = (box: Box) => (box.left + box.right) / 2;

export function overlapsHorizontally(first: Box, second: Box): boolean {
  return first.left < second.right && second.left < first.right;
}

/** The vertical distance between the centres: 0 for boxes on exactly the same row. */
export function getRowOffset(first: Box, second: Box): number {
  return Math.abs(first.centerY - second.centerY) / getMeanHeight(first, second);
}

export function isSameRow(first: Box, second: Box): boolean {
  return getRowOffset(first, second) <= 0.5;
}

/** The blank space between two stacked boxes; infinite when either is missing. */
export function getVerticalGap(upper: Box | undefined, lower: Box | undefined): number {
  return upper && lower ? getRowOffset(upper, lower) - 1 : Infinity;
}

export function getHorizontalGap(leftBox: Box, rightBox: Box): number {
  return (rightBox.left - leftBox.right) / getMeanHeight(leftBox, rightBox);
}

/** The taller height divided by the shorter. */
export function getHeightRatio(first: Box, second: Box): number {
  return Math.max(first.height / second.height, second.height / first.height);
}

/** Whether the left edges, the centres or the right edges are within one text height. */
export function isAligned(first: Box, second: Box): boolean {
  const distance = Math.min(
    Math.abs(first.left - second.left),
    Math.abs(getCenterX(first) - getCenterX(second)),
    Math.abs(first.right - second.right),
  );
  return distance <= getMeanHeight(first, second);
}
