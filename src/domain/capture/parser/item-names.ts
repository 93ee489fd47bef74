import { getHorizontalGap, getVerticalGap } from './box';
import type { BoxIndex } from './box-index';
import { hasPrice, hasSameStyle, isCloserInStyle, type Segment } from './segment';
import { belongsToLineAbove, isSetApart } from './spacing';
import {
  couldBeDescription,
  getLetterCase,
  isAddOnText,
  isHeadingText,
  isNoticeText,
  isProse,
} from './wording';
import { findWrappedLines } from './wrapped-labels';

/** In text heights. */
const MAX_GAP_UNDER_TITLE = 1.6;
const MAX_GAP_BESIDE_TITLE = 12;
/** The height of a title divided by that of its description. */
const MIN_TITLE_SCALE = 0.85;
const MAX_TITLE_SCALE = 2;
const MIN_SMALL_PRINT_SCALE = 1.4;
const MAX_LOOKAHEAD_LINE_COUNT = 6;
const TITLE_CERTAINTY = 0.85;
const DESCRIPTION_CERTAINTY = 0.5;

interface ItemName {
  text: string;
  /** The segments that the name was read from. */
  lines: Segment[];
  confidence: number;
  /** The text seems to describe the priced item above it, rather than to name another. */
  isDescription: boolean;
}

function couldBeTitle(title: Segment, description: Segment, descriptionText: string): boolean {
  const scale = title.height / description.height;

  return (
    !hasPrice(title) &&
    !isNoticeText(title.label) &&
    scale >= MIN_TITLE_SCALE &&
    scale <= MAX_TITLE_SCALE &&
    (!isProse(title.label) || getLetterCase(title.label) === 'upper') &&
    (getLetterCase(title.label) !== 'lower' || getLetterCase(description.label) === 'lower') &&
    (!isHeadingText(title.label) || isProse(descriptionText))
  );
}

/**
 * A heading and its first item look like a title and its description. They differ in what follows:
 * a title is followed by another title, and a heading by more priced lines like the first.
 */
function headsList(title: Segment, lines: readonly Segment[], labels: BoxIndex<Segment>): boolean {
  const firstLine = lines[0]!;

  let line = labels.findBelow(lines[lines.length - 1]!);
  for (let lineCount = 0; line && lineCount < MAX_LOOKAHEAD_LINE_COUNT; lineCount++) {
    if (isCloserInStyle(line, title, firstLine)) return false;
    if (hasPrice(line) && !isAddOnText(line.label)) return true;
    line = labels.findBelow(line);
  }
  return false;
}

function findTitleAbove(lines: readonly Segment[], labels: BoxIndex<Segment>): Segment | undefined {
  const firstLine = lines[0]!;
  const title = labels.findAbove(firstLine);
  if (!title || getVerticalGap(title, firstLine) > MAX_GAP_UNDER_TITLE) return undefined;
  const describesPreviousItem =
    couldBeDescription(title.label) &&
    hasSameStyle(title, firstLine) &&
    belongsToLineAbove(title, firstLine, labels);
  if (describesPreviousItem || !couldBeTitle(title, firstLine, joinLabels(lines))) return undefined;
  if (isSetApart([title, ...lines], labels)) return title;
  // A heading is never printed like its items, so a line in the same style is judged by its words.
  const isTitle = hasSameStyle(title, firstLine)
    ? isProse(joinLabels(lines))
    : !headsList(title, lines, labels);
  return isTitle ? title : undefined;
}

/** For a row that reads name, description, price. */
function findTitleBeside(lines: readonly Segment[], labels: BoxIndex<Segment>) {
  const firstLine = lines[0]!;
  const title = labels.findLeft(firstLine);
  if (!title || getHorizontalGap(title, firstLine) > MAX_GAP_BESIDE_TITLE) return undefined;
  const below = labels.findBelow(title);
  // A title with its own description underneath belongs to another column.
  const hasOwnDescription = below !== undefined && isCloserInStyle(below, firstLine, title);
  const isTitle =
    !hasOwnDescription &&
    !isHeadingText(title.label) &&
    !hasSameStyle(title, firstLine) &&
    couldBeTitle(title, firstLine, joinLabels(lines));
  return isTitle ? title : undefined;
}

function joinLabels(lines: readonly Segment[]): string {
  return lines.map((line) => line.label).join(' ');
}

function describesItemAbove(firstLine: Segment, labels: BoxIndex<Segment>): boolean {
  const above = labels.findAbove(firstLine);
  if (!above || !hasPrice(above) || getVerticalGap(above, firstLine) > MAX_GAP_UNDER_TITLE) {
    return false;
  }
  return (
    above.height / firstLine.height >= MIN_SMALL_PRINT_SCALE ||
    (getLetterCase(firstLine.label) === 'lower' && !couldBeDescription(above.label))
  );
}

function createName(lines: Segment[], certainty: number, isDescription = false): ItemName {
  return {
    text: joinLabels(lines).replace(/[ ,&]+$/, ''),
    lines,
    confidence: certainty * Math.min(...lines.map((line) => line.confidence)),
    isDescription,
  };
}

/** Names the item whose price is at `segment`: by its own label, or by the title that it describes. */
export function findItemName(segment: Segment, labels: BoxIndex<Segment>): ItemName {
  const lines = findWrappedLines(segment, labels);
  if (!couldBeDescription(joinLabels(lines))) return createName(lines, 1);

  const title = findTitleAbove(lines, labels) ?? findTitleBeside(lines, labels);
  if (title) {
    const titleLines = findWrappedLines(title, labels).filter((line) => !lines.includes(line));
    return createName(titleLines, TITLE_CERTAINTY);
  }
  const isDescription = describesItemAbove(lines[0]!, labels);
  return createName(lines, isDescription ? DESCRIPTION_CERTAINTY : 1, isDescription);
}
