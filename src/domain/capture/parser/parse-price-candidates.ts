import type { PriceCandidate } from '../price-candidate';
import { BoxIndex } from './box-index';
import { deskewLines } from './deskew';
import { findItemName } from './item-names';
import { resolveLeadingNumbers } from './leading-numbers';
import { pairInColumns } from './pair-in-columns';
import { pairInRows } from './pair-in-rows';
import { sortInReadingOrder } from './reading-order';
import { getExtent, getPrices, hasPrice, type Segment } from './segment';
import { isSizeHeader, namePrices } from './sized-prices';
import { splitLines } from './split-lines';
import type { TextLine } from './text-line';
import { isUnpricedItem } from './unpriced-items';
import { isNoticeText } from './wording';

const BARE_NUMBER_CERTAINTY = 0.95;
const MISSING_PRICE_CERTAINTY = 0.4;

function createCandidate(name: string, priceCents: number | null, confidence: number) {
  const certainty = priceCents === null ? MISSING_PRICE_CERTAINTY : 1;
  const boundedConfidence = Math.min(1, Math.max(0, confidence * certainty || 0));
  return { name, priceCents, confidence: Math.round(boundedConfidence * 100) / 100 };
}

function readPricedItem(segment: Segment, labels: BoxIndex<Segment>, headers: readonly Segment[]) {
  const itemName = findItemName(segment, labels);
  const isNumberInDescription =
    itemName.isDescription && getPrices(segment).every((price) => price.isBare);
  const candidates =
    isNoticeText(itemName.text) || isNumberInDescription
      ? []
      : namePrices(itemName.text, segment, headers).map(({ name, price, certainty }) => {
          const priceConfidence = price.confidence * (price.isBare ? BARE_NUMBER_CERTAINTY : 1);
          const confidence = Math.min(itemName.confidence, priceConfidence) * certainty;
          return createCandidate(name, price.priceCents, confidence);
        });
  return { ...getExtent(segment), nameLines: itemName.lines, candidates };
}

/**
 * Reads the items and prices of a menu from its recognised lines, which can be in any order.
 *
 * 1. Level the lines, then split them into segments: a label and the prices and sizes after it.
 * 2. Move each price without a label to a label on its row, or else to the label above it.
 * 3. Name each priced label: join a wrapped name, and replace a description with its title.
 * 4. Give one candidate for each price, named with its size when the item has several.
 *
 * A candidate's confidence is that of its text, multiplied by the certainty of each guess.
 */
export function parsePriceCandidates(lines: readonly TextLine[]): PriceCandidate[] {
  const lineSegments = resolveLeadingNumbers(splitLines(deskewLines(lines)));
  const segments = pairInColumns(pairInRows(lineSegments));
  const labels = new BoxIndex(segments.filter((segment) => segment.label !== ''));
  const headers = new BoxIndex(segments.filter(isSizeHeader)).boxes;

  const pricedItems = labels.boxes
    .filter(hasPrice)
    .map((segment) => readPricedItem(segment, labels, headers));
  const nameLines = new Set(pricedItems.flatMap((item) => item.nameLines));
  const unpricedItems = labels.boxes
    .filter((segment) => !nameLines.has(segment) && isUnpricedItem(segment, labels))
    .map((segment) => ({
      ...getExtent(segment),
      candidates: [createCandidate(segment.label, null, segment.confidence)],
    }));

  return sortInReadingOrder([...pricedItems, ...unpricedItems]).flatMap((item) => item.candidates);
}
