import { sumBy } from '../../collection';
import { getCenterX, getRowOffset, overlapsHorizontally } from './box';
import { BoxIndex } from './box-index';
import { findSegmentAbove } from './pair-in-columns';
import { hasPrice, hasSize, moveCells, type Segment } from './segment';

/** In text heights. Allows for a curled page and for a price centred beside two lines. */
const MAX_ROW_OFFSET = 1;
/** The cost of passing over a segment that is exactly on the row. */
const OBSTRUCTION_COST = 2;
const COLUMN_SEARCH_DISTANCE = 4;
const MAX_CERTAINTY = 0.95;
const CERTAINTY_LOSS_PER_COST = 0.5;

interface Link {
  source: Segment;
  target: Segment;
  /** 0 for the nearest segment on exactly the same row. */
  cost: number;
}

/** Whether a nearby label starts between the two, which puts them in different columns. */
function crossesColumn(source: Segment, target: Segment, index: BoxIndex<Segment>): boolean {
  return index
    .findNear(source, COLUMN_SEARCH_DISTANCE)
    .some(({ label, left }) => label !== '' && left > target.right && left < getCenterX(source));
}

/** The unpriced label that `source` is under, unless `source` tops a column of prices. */
function findNameAbove(source: Segment, index: BoxIndex<Segment>): Segment | undefined {
  const above = findSegmentAbove(source, index);
  const topsPriceColumn = !hasSize(source) && index.findBelow(source)?.label === '';
  return above?.label && !hasPrice(above) && !topsPriceColumn ? above : undefined;
}

function findLinks(source: Segment, index: BoxIndex<Segment>): Link[] {
  const targets = index
    .findNear(source, 2 * MAX_ROW_OFFSET)
    .filter((other) => other.left < source.left && other.right < getCenterX(source))
    .filter((other) => getRowOffset(source, other) < MAX_ROW_OFFSET);
  const nameAbove = findNameAbove(source, index);

  const isInOtherColumn = (target: Segment) =>
    target.cells.length > 0
      ? crossesColumn(source, target, index)
      : nameAbove !== undefined && !overlapsHorizontally(nameAbove, target);

  const calculateCost = (target: Segment) =>
    getRowOffset(source, target) +
    sumBy(
      targets.filter((other) => other.left >= target.right),
      (other) => OBSTRUCTION_COST * (MAX_ROW_OFFSET - getRowOffset(source, other)),
    );

  return targets
    .map((target) => ({ source, target, cost: calculateCost(target) }))
    .filter(({ target, cost }) => cost < MAX_ROW_OFFSET && !isInOtherColumn(target));
}

/** Takes the cheapest links first, so that each segment has one neighbour on either side. */
function selectLinks(links: Link[]): Link[] {
  const sources = new Set<Segment>();
  const targets = new Set<Segment>();
  return links
    .sort((first, second) => first.cost - second.cost)
    .filter(({ source, target }) => {
      if (sources.has(source) || targets.has(target)) return false;
      sources.add(source);
      targets.add(target);
      return true;
    });
}

/** Moves each price or size without a label to the segment on its left, however far away. */
export function pairInRows(segments: readonly Segment[]): Segment[] {
  const index = new BoxIndex(segments);
  const links = segments.flatMap((segment) => (segment.label ? [] : findLinks(segment, index)));
  const linksFromRight = selectLinks(links).sort(
    (first, second) => second.source.left - first.source.left,
  );
  for (const { source, target, cost } of linksFromRight) {
    moveCells(source, target, MAX_CERTAINTY - CERTAINTY_LOSS_PER_COST * cost);
  }
  return segments.filter((segment) => segment.label !== '' || segment.cells.length > 0);
}
