// The lines of one item are closer to each other than to the items around them.
import type { BoxIndex } from './box-index';
import { hasPrice, type Segment } from './segment';

/** Two pitches that differ by less than this factor are taken to be equal. */
const MIN_PITCH_RATIO = 1.25;

/** Pixels from one line's centre to the next, starting at any price printed between the two. */
export function getPitch(upper: Segment | undefined, lower: Segment | undefined): number {
  if (!upper || !lower) return Infinity;
  const cellsBetween = upper.cells.filter((cell) => cell.centerY < lower.centerY);
  return lower.centerY - Math.max(upper.centerY, ...cellsBetween.map((cell) => cell.centerY));
}

export function isWiderPitch(pitch: number, otherPitch: number): boolean {
  return pitch > otherPitch * MIN_PITCH_RATIO;
}

/** Whether the block of `lines` has clearly more space above and below than after its first line. */
export function isSetApart(lines: readonly Segment[], labels: BoxIndex<Segment>): boolean {
  const firstLine = lines[0]!;
  const lastLine = lines[lines.length - 1]!;
  const outerPitch = Math.min(
    getPitch(labels.findAbove(firstLine), firstLine),
    getPitch(lastLine, labels.findBelow(lastLine)),
  );
  return outerPitch < Infinity && isWiderPitch(outerPitch, getPitch(firstLine, lines[1]));
}

/** Whether the unpriced `upper` belongs with the line above it rather than with `lower`. */
export function belongsToLineAbove(upper: Segment, lower: Segment, labels: BoxIndex<Segment>) {
  const above = labels.findAbove(upper);
  const pitchAbove = getPitch(above, upper);
  const pitchBelow = getPitch(upper, lower);
  // With equal spacing, the line after a price is that item's description.
  return above && hasPrice(above)
    ? !isWiderPitch(pitchAbove, pitchBelow)
    : isWiderPitch(pitchBelow, pitchAbove);
}
