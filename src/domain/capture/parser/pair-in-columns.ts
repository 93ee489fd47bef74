import { getVerticalGap, isAligned } from './box';
import { BoxIndex } from './box-index';
import { getExtent, hasPrice, hasSize, moveCells, type Segment } from './segment';

/** In text heights. */
const MAX_GAP_ABOVE = 2.5;
const MAX_GAP_AFTER_LEADING_PRICE = 4;
const CERTAINTY = 0.8;

/** The segment that `source` is printed under. A size looks past the sizes stacked above it. */
export function findSegmentAbove(source: Segment, index: BoxIndex<Segment>): Segment | undefined {
  const above = index.findAbove(source);
  if (!above || getVerticalGap(above, source) > MAX_GAP_ABOVE) return undefined;
  if (!hasSize(source)) return isAligned(above, source) ? above : undefined;
  return above.label === '' && hasSize(above) ? findSegmentAbove(above, index) : above;
}

/**
 * Moves each price that has no label on its left to the label that follows it, or else to the one
 * above it. Returns the segments that have a label or are a header of sizes.
 */
export function pairInColumns(segments: readonly Segment[]): Segment[] {
  // The copies span their cells, and keep them while the cells of the originals move.
  const originals = new Map<Segment, Segment>(
    segments.map((segment) => [
      { ...segment, ...getExtent(segment), cells: [...segment.cells] },
      segment,
    ]),
  );
  const index = new BoxIndex([...originals.keys()]);

  for (const source of index.boxes) {
    if (source.label || !hasPrice(source)) continue;
    const next = index.findRight(source, MAX_GAP_AFTER_LEADING_PRICE);
    const above = findSegmentAbove(source, index);
    const target = [next, above]
      .map((neighbor) => neighbor && originals.get(neighbor))
      .find((neighbor) => neighbor?.label && (!hasPrice(neighbor) || hasSize(source)));
    if (target) moveCells(originals.get(source)!, target, CERTAINTY);
  }
  return segments.filter((segment) => segment.label !== '' || !hasPrice(segment));
}
