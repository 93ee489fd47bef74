import { getHorizontalGap, isAligned } from './box';
import { BoxIndex } from './box-index';
import { hasPrice, hasSameStyle, type Segment } from './segment';
import { isHeadingText } from './wording';

/** In text heights. */
const MAX_GAP_TO_LABEL = 3;
const MAX_WORD_GAP = 0.9;
const MAX_LIST_STEP_DISTANCE = 8;

/** A bare number just before a label. */
interface LeadingNumber {
  value: number;
  next: Segment;
}

function readLeadingNumber(segment: Segment, index: BoxIndex<Segment>): LeadingNumber | undefined {
  const [cell, ...otherCells] = segment.cells;
  if (segment.label || otherCells.length > 0 || cell?.kind !== 'price' || !cell.isBare) return;
  const next = index.findRight(segment, MAX_GAP_TO_LABEL);
  return next?.label ? { value: Number(cell.text), next } : undefined;
}

/** Whether the numbers above and below all lead labels too, and one is next in sequence. */
function isInNumberedList(segment: Segment, value: number, index: BoxIndex<Segment>): boolean {
  const steps = index
    .findNear(segment, MAX_LIST_STEP_DISTANCE)
    .filter((other) => !other.label && hasPrice(other) && isAligned(segment, other))
    .map((other) => {
      const number = readLeadingNumber(other, index);
      return number && (number.value - value) * Math.sign(other.centerY - segment.centerY);
    });
  return steps.includes(1) && !steps.includes(undefined);
}

function followsUnpricedName(segment: Segment, next: Segment, index: BoxIndex<Segment>): boolean {
  const previous = index.findLeft(segment);
  return (
    previous !== undefined &&
    previous.label !== '' &&
    !hasPrice(previous) &&
    !isHeadingText(previous.label) &&
    hasSameStyle(previous, next)
  );
}

/**
 * Decides what each bare number before a label is: a price from the previous column, which stays;
 * a list number, which is dropped; or the start of the name, as in "3 Cheese Pizza".
 */
export function resolveLeadingNumbers(segments: readonly Segment[]): Segment[] {
  const index = new BoxIndex(segments);
  return segments.filter((segment) => {
    const number = readLeadingNumber(segment, index);
    if (!number || followsUnpricedName(segment, number.next, index)) return true;
    if (isInNumberedList(segment, number.value, index)) return false;
    if (getHorizontalGap(segment, number.next) <= MAX_WORD_GAP) {
      number.next.label = `${number.value} ${number.next.label}`;
      number.next.left = segment.left;
      return false;
    }
    return index.findNear(segment, 1).some((other) => other.left < segment.left);
  });
}
