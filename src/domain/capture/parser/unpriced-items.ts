import { isAligned } from './box';
import type { BoxIndex } from './box-index';
import { hasPrice, hasSameStyle, type Segment } from './segment';
import { getPitch, isWiderPitch } from './spacing';
import { couldBeDescription, isHeadingText, isNoticeText } from './wording';

/** Whether the two lines above are priced items in the same style and spacing. */
function continuesList(segment: Segment, labels: BoxIndex<Segment>): boolean {
  const first = labels.findAbove(segment);
  const second = first && labels.findAbove(first);
  const isSibling = (other: Segment | undefined) =>
    other !== undefined &&
    hasPrice(other) &&
    hasSameStyle(segment, other) &&
    isAligned(segment, other);
  return (
    isSibling(first) &&
    isSibling(second) &&
    !isWiderPitch(getPitch(first, segment), getPitch(second, first))
  );
}

/**
 * Whether `segment` is clearly an item whose price was not recognised. A heading can sit as close
 * to the list below it as an item does, so only the list above counts as evidence.
 */
export function isUnpricedItem(segment: Segment, labels: BoxIndex<Segment>): boolean {
  const { label, cells } = segment;
  return (
    cells.length === 0 &&
    !couldBeDescription(label) &&
    !isHeadingText(label) &&
    !isNoticeText(label) &&
    continuesList(segment, labels)
  );
}
