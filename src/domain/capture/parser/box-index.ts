import { type Box, getHorizontalGap, isSameRow, overlapsHorizontally } from './box';

/** In text heights. A box further away than this is no neighbour. */
const NEIGHBOR_DISTANCE = 6;

/** Finds the neighbours of a box without scanning the whole page. */
export class BoxIndex<T extends Box> {
  /** From top to bottom. */
  readonly boxes: readonly T[];

  constructor(boxes: readonly T[]) {
    this.boxes = [...boxes].sort((first, second) => first.centerY - second.centerY);
  }

  /** The other boxes within `distance` text heights above or below `box`, from top to bottom. */
  findNear(box: Box, distance = NEIGHBOR_DISTANCE): T[] {
    const startIndex = this.countAbove(box.centerY - distance * box.height);
    const endIndex = this.countAbove(box.centerY + distance * box.height);
    return this.boxes.slice(startIndex, endIndex).filter((other) => other !== box);
  }

  findAbove(box: Box): T | undefined {
    return this.findInColumn(box)
      .filter((other) => other.centerY < box.centerY)
      .pop();
  }

  findBelow(box: Box): T | undefined {
    return this.findInColumn(box).find((other) => other.centerY > box.centerY);
  }

  findLeft(box: Box): T | undefined {
    return this.findInRow(box)
      .filter((other) => other.left < box.left)
      .sort((first, second) => second.right - first.right)[0];
  }

  /** The next box on the row, unless it is more than `maxGap` text heights away. */
  findRight(box: Box, maxGap: number): T | undefined {
    return this.findInRow(box)
      .filter((other) => other.left > box.left && getHorizontalGap(box, other) <= maxGap)
      .sort((first, second) => first.left - second.left)[0];
  }

  private findInRow(box: Box): T[] {
    return this.findNear(box, 1).filter((other) => isSameRow(box, other));
  }

  private findInColumn(box: Box): T[] {
    return this.findNear(box).filter(
      (other) => overlapsHorizontally(box, other) && !isSameRow(box, other),
    );
  }

  private countAbove(y: number): number {
    let low = 0;
    let high = this.boxes.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.boxes[middle]!.centerY < y) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
