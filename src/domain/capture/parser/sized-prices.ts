import { formatLineName } from '../../menu/price-line';
import { getCenterX, overlapsHorizontally } from './box';
import { cleanLabel } from './clean-text';
import { getExtent, getPrices, hasPrice, type PriceCell, type Segment } from './segment';
import { findTrailingSizes } from './size-words';

const HEADER_CERTAINTY = 0.95;
const ASSUMED_SIZE_CERTAINTY = 0.65;
const ASSUMED_SIZES = [
  ['Small', 'Large'],
  ['Small', 'Medium', 'Large'],
];
/** A bare number this many times below the next price is no size's price. */
const MAX_STEP_TO_FORMATTED_PRICE = 1.6;
const MAX_STEP_TO_BARE_PRICE = 6;

interface SizedPrice {
  /** The item's name, followed by the size when it has one. */
  name: string;
  price: PriceCell;
  certainty: number;
}

/** A row of sizes without prices, such as "S M L". */
export function isSizeHeader(segment: Segment): boolean {
  return segment.cells.length > 1 && !hasPrice(segment);
}

/** Whether the first price is really the end of the name: "Chicken 65 14.50", "Combo 1 12". */
function endsName([first, second]: Segment['cells']): boolean {
  if (first?.kind !== 'price' || second?.kind !== 'price' || !first.isBare) return false;
  const step = (second.priceCents ?? 0) / first.priceCents!;
  const isFormatted = /[^\d.,]|[.,]\d\d$/.test(second.text);
  return step < 1 || step > (isFormatted ? MAX_STEP_TO_FORMATTED_PRICE : MAX_STEP_TO_BARE_PRICE);
}

/** Sizes printed beside the prices, before them ("S 4.5 L 5.5") or after ("9 glass 38 bottle"). */
function readInlineSizes({ cells }: Segment): (string | undefined)[] {
  const step = cells[0]!.kind === 'price' && cells[cells.length - 1]!.kind === 'size' ? 1 : -1;
  return cells.flatMap((cell, index) => {
    const neighbor = cells[index + step];
    return cell.kind === 'price' ? [neighbor?.kind === 'size' ? neighbor.text : undefined] : [];
  });
}

/** Sizes from the nearest of `headers` above: in order when the counts agree, else by position. */
function readHeaderSizes(segment: Segment, headers: readonly Segment[]): string[] | undefined {
  const extent = getExtent(segment);
  const header = headers
    .filter((other) => other.centerY < segment.centerY)
    .filter((other) => overlapsHorizontally(getExtent(other), extent))
    .pop();
  if (!header) return undefined;
  const prices = getPrices(segment);
  if (header.cells.length === prices.length) return header.cells.map((cell) => cell.text);
  const sizes = prices.map((price) => {
    const getDistance = (cell: Segment['cells'][number]) =>
      Math.abs(getCenterX(cell) - getCenterX(price));
    return [...header.cells].sort((first, second) => getDistance(first) - getDistance(second))[0]!
      .text;
  });
  return new Set(sizes).size === sizes.length ? sizes : undefined;
}

function assumeSizes(priceCount: number): string[] {
  return (
    ASSUMED_SIZES.find((sizes) => sizes.length === priceCount) ??
    Array.from({ length: priceCount }, (_, index) => `Size ${index + 1}`)
  );
}

function nameEach(name: string, segment: Segment, sizes: (string | undefined)[], certainty = 1) {
  return getPrices(segment).map((price, index) => ({
    name: formatLineName({ itemName: name, label: sizes[index] ?? null }),
    price,
    certainty,
  }));
}

/** Names each price of `segment`. `headers` run from top to bottom. */
export function namePrices(
  name: string,
  segment: Segment,
  headers: readonly Segment[],
): SizedPrice[] {
  const [firstCell, ...otherCells] = segment.cells;
  if (endsName(segment.cells)) {
    return namePrices(`${name} ${firstCell!.text}`, { ...segment, cells: otherCells }, headers);
  }

  const [firstSize, ...otherSizes] = readInlineSizes(segment);
  if (firstSize || otherSizes.length === 0) {
    return nameEach(name, segment, [firstSize, ...otherSizes]);
  }
  // The name ends with the first size in "Latte S 4 L 5", and with all of them in "Latte S/L 4/5".
  const knownSizes = otherSizes.some(Boolean) ? otherSizes : [];
  const missingSizeCount = otherSizes.length + 1 - knownSizes.length;
  const nameSizes = findTrailingSizes(name).slice(-missingSizeCount);
  const baseName = cleanLabel(name.slice(0, nameSizes[0]?.startIndex));
  if (nameSizes.length === missingSizeCount && baseName) {
    return nameEach(baseName, segment, [...nameSizes.map((size) => size.text), ...knownSizes]);
  }
  if (knownSizes.length > 0) return nameEach(name, segment, [undefined, ...knownSizes]);

  const headerSizes = readHeaderSizes(segment, headers);
  return headerSizes
    ? nameEach(name, segment, headerSizes, HEADER_CERTAINTY)
    : nameEach(name, segment, assumeSizes(otherSizes.length + 1), ASSUMED_SIZE_CERTAINTY);
}
