import { getHeightRatio, getVerticalGap, getWidth, overlapsHorizontally } from './box';
import type { BoxIndex } from './box-index';
import { getCharacterWidthRatio, hasPrice, type Segment } from './segment';
import { belongsToLineAbove, getPitch, isSetApart, isWiderPitch } from './spacing';
import {
  breaksAtConnector,
  couldBeDescription,
  getLetterCase,
  isHeadingText,
  isProse,
  isSentence,
} from './wording';

/** In text heights. */
const MAX_LINE_GAP = 1.3;
/** Between the lines of one label. The weaker the other evidence, the closer they must be. */
const MAX_HEIGHT_RATIO = { prose: 1.45, name: 1.3, sentence: 1.15 };
const MAX_CHARACTER_WIDTH_RATIO = 1.15;
/** A line wraps only when it takes up this share of its column. */
const MIN_WRAPPED_WIDTH_SHARE = 0.6;
const MAX_LINE_COUNT = 6;

function fillsColumn(line: Segment, labels: BoxIndex<Segment>): boolean {
  return labels
    .findNear(line)
    .filter((other) => overlapsHorizontally(line, other))
    .every((other) => getWidth(line) >= MIN_WRAPPED_WIDTH_SHARE * getWidth(other));
}

function continuesSentence(upper: Segment, lower: Segment, labels: BoxIndex<Segment>): boolean {
  const maxHeightRatio = MAX_HEIGHT_RATIO[isProse(upper.label) ? 'prose' : 'sentence'];
  const opensSentence =
    getLetterCase(upper.label) === 'capitalized' && getLetterCase(lower.label) === 'lower';
  return (
    isSentence(upper.label) &&
    couldBeDescription(lower.label) &&
    getHeightRatio(upper, lower) <= maxHeightRatio &&
    (opensSentence || !belongsToLineAbove(upper, lower, labels))
  );
}

/** Whether the two lines have space above them and a description directly below. */
function isTitleBlock(upper: Segment, lower: Segment, labels: BoxIndex<Segment>): boolean {
  const below = labels.findBelow(lower);
  return (
    below !== undefined &&
    below.height < upper.height &&
    couldBeDescription(below.label) &&
    isWiderPitch(getPitch(labels.findAbove(upper), upper), getPitch(upper, lower)) &&
    fillsColumn(upper, labels)
  );
}

function continuesName(upper: Segment, lower: Segment, labels: BoxIndex<Segment>): boolean {
  if (breaksAtConnector(upper.label, lower.label)) {
    return getHeightRatio(upper, lower) <= MAX_HEIGHT_RATIO.prose;
  }
  return (
    getHeightRatio(upper, lower) <= MAX_HEIGHT_RATIO.name &&
    getCharacterWidthRatio(upper, lower) <= MAX_CHARACTER_WIDTH_RATIO &&
    getLetterCase(upper.label) === getLetterCase(lower.label) &&
    upper.label.includes(' ') &&
    !isHeadingText(upper.label) &&
    !couldBeDescription(lower.label) &&
    (isSetApart([upper, lower], labels) || isTitleBlock(upper, lower, labels))
  );
}

function isAdjacentAndUnpriced(neighbor: Segment | undefined, line: Segment): neighbor is Segment {
  return (
    neighbor !== undefined && !hasPrice(neighbor) && getVerticalGap(neighbor, line) <= MAX_LINE_GAP
  );
}

/** Returns the lines of the name or description that `line` is part of, from top to bottom. */
export function findWrappedLines(line: Segment, labels: BoxIndex<Segment>): Segment[] {
  const lines = [line];
  while (lines.length < MAX_LINE_COUNT) {
    const lower = lines[0]!;
    const upper = labels.findAbove(lower);
    if (!isAdjacentAndUnpriced(upper, lower)) break;
    if (!continuesName(upper, lower, labels) && !continuesSentence(upper, lower, labels)) break;
    lines.unshift(upper);
  }
  const below = labels.findBelow(line);
  if (isAdjacentAndUnpriced(below, line) && continuesName(line, below, labels)) lines.push(below);
  return lines;
}
