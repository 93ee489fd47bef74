import { sumBy } from '../collection';
import { parseCount } from '../count';
import { MAX_WEEKLY_VOLUME } from '../menu/menu';
import { MAX_PRICE_CENTS, parseAmountCents } from '../money';
import { getCellText, normalizeName, type Cell, type Row } from './cell';
import { stripHtml } from './description';
import { getSizeLabel } from './header-synonyms';
import { isExtraFlag, type ColumnMapping } from './mapping';
import { hasAmbiguousComma, hasDecimalPoint, parseAmountCell } from './price-cell';
import {
  describeAmbiguousPrice,
  describeExcessivePrice,
  describeInvalidPrice,
  describeInvalidVolume,
  SKIP_REASONS,
} from './skip-reason';
import type { Table } from './table';

interface LabelledPrice {
  /** Empty for a price that is not a variant's. */
  label: string;
  priceCents: number;
}

/** What one row says, before rows are grouped into items. Text that it lacks is empty. */
export interface ParsedRow {
  rowNumber: number;
  /** The item's name. Empty on a row that belongs to the item above. */
  name: string;
  category: string;
  description: string;
  variantLabel: string;
  extraLabel: string;
  sku: string;
  weeklyVolume: number;
  /** One for the price column and for each size column that is filled. */
  prices: LabelledPrice[];
  extraPriceCents: number | null;
  skipReason: string | null;
}

interface RowContext {
  mapping: ColumnMapping;
  sizeColumns: { index: number; label: string }[];
  /** A cell at this index or beyond has no column. */
  columnCount: number;
  usesDecimalPoint: boolean;
}

const LABEL_SEPARATOR = ' / ';

/** What people type in a cell that does not apply. */
const PLACEHOLDER = /^(?:[-–—]+|n\/?a)$/i;

const TOTAL_LABEL = /^(?:grand )?totals?:?$/i;

/** An unclosed quote stays in its cell, which then runs over the line ends to the end of the file. */
const UNCLOSED_QUOTE = /^"[^\n]*\n/;

function getFieldText(cells: readonly Cell[], columnIndexes: readonly number[]): string {
  if (columnIndexes.length === 0) return '';
  if (columnIndexes.length === 1) return getCellText(cells[columnIndexes[0]!]);
  return joinLabels(columnIndexes.map((index) => getCellText(cells[index])));
}

function getAmountCell(cells: readonly Cell[], columnIndex: number | undefined): Cell {
  const cell = columnIndex === undefined ? undefined : cells[columnIndex];
  return typeof cell === 'string' && PLACEHOLDER.test(cell) ? undefined : cell;
}

function joinLabels(labels: readonly string[]): string {
  return labels.filter(Boolean).join(LABEL_SEPARATOR);
}

/** Accepts a fraction, as an average over several weeks is. */
function parseVolumeCell(cell: Cell): number | null {
  if (cell === undefined) return 0;
  const volume =
    typeof cell === 'number' ? cell : (parseCount(cell) ?? (parseAmountCents(cell) ?? NaN) / 100);
  return volume >= 0 && volume <= MAX_WEEKLY_VOLUME ? Math.round(volume) : null;
}

/** Returns the price in `cell`, or null after setting `row.skipReason`. */
function parsePriceCell(cell: Cell, row: ParsedRow, context: RowContext): number | null {
  const amountCents = parseAmountCell(cell);
  const isAmbiguous = !context.usesDecimalPoint && hasAmbiguousComma(cell);
  if (amountCents !== null && amountCents <= MAX_PRICE_CENTS && !isAmbiguous) return amountCents;

  const text = getCellText(cell);
  if (amountCents === null) row.skipReason ??= describeInvalidPrice(text);
  else if (isAmbiguous) row.skipReason ??= describeAmbiguousPrice(text);
  else row.skipReason ??= describeExcessivePrice(text);
  return null;
}

function addPrice(row: ParsedRow, label: string, cell: Cell, context: RowContext) {
  const priceCents = cell === undefined ? null : parsePriceCell(cell, row, context);
  if (priceCents !== null) row.prices.push({ label, priceCents });
}

function addExtraPrice(row: ParsedRow, cell: Cell, context: RowContext) {
  const priceCents = cell === undefined ? null : parsePriceCell(cell, row, context);
  if (row.extraLabel !== '') {
    row.extraPriceCents = priceCents;
    if (cell === undefined) row.skipReason ??= SKIP_REASONS.extraWithoutPrice;
  } else if (priceCents !== null && priceCents > 0) {
    row.skipReason ??= SKIP_REASONS.extraWithoutName;
  }
}

function addVolume(row: ParsedRow, cell: Cell) {
  const weeklyVolume = parseVolumeCell(cell);
  if (weeklyVolume === null) row.skipReason ??= describeInvalidVolume(getCellText(cell));
  else row.weeklyVolume = weeklyVolume;
}

function parseRow({ rowNumber, cells }: Row, previousName: string, context: RowContext): ParsedRow {
  const { mapping } = context;
  const row: ParsedRow = {
    rowNumber,
    name: getFieldText(cells, mapping.name),
    category: getFieldText(cells, mapping.category),
    description: stripHtml(getFieldText(cells, mapping.description)),
    variantLabel: getFieldText(cells, mapping.variant),
    extraLabel: getFieldText(cells, mapping.extra),
    sku: getFieldText(cells, mapping.sku),
    weeklyVolume: 0,
    prices: [],
    extraPriceCents: null,
    skipReason: cells.length > context.columnCount ? SKIP_REASONS.tooManyCells : null,
  };
  let priceCell = getAmountCell(cells, mapping.price[0]);
  let extraPriceCell = getAmountCell(cells, mapping.extraPrice[0]);
  const isFlagged = mapping.isExtra.length > 0 && isExtraFlag(getFieldText(cells, mapping.isExtra));

  // A flagged row without an extra's label has it in the name, or in the variant below its item.
  if (isFlagged && row.extraLabel === '') {
    const namesItem = row.variantLabel !== '' && isSameName(row.name, previousName);
    row.extraLabel = namesItem ? row.variantLabel : joinLabels([row.name, row.variantLabel]);
    row.name = row.variantLabel = '';
  }

  // The price column holds the extra's price when the row has no item of its own to price.
  if (row.extraLabel !== '' && extraPriceCell === undefined) {
    const continuesItem = row.name === '' || isSameName(row.name, previousName);
    if (isFlagged || (continuesItem && row.variantLabel === '')) {
      [extraPriceCell, priceCell] = [priceCell, undefined];
    }
  }

  addPrice(row, row.variantLabel, priceCell, context);
  for (const { index, label } of context.sizeColumns) {
    addPrice(row, joinLabels([row.variantLabel, label]), getAmountCell(cells, index), context);
  }
  addExtraPrice(row, extraPriceCell, context);
  addVolume(row, getAmountCell(cells, mapping.weeklyVolume[0]));
  return row;
}

function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

function createContext(
  { columns, headerRow, dataRows }: Table,
  mapping: ColumnMapping,
): RowContext {
  const mappedIndexes = Object.values(mapping).flat();
  const priceIndexes = [...mapping.price, ...mapping.sizePrices];
  return {
    mapping,
    sizeColumns: columns
      .filter(({ index }) => mapping.sizePrices.includes(index))
      .map(({ index, label }) => ({ index, label: getSizeLabel(label) })),
    columnCount: headerRow
      ? Math.max(headerRow.cells.length, Math.max(...mappedIndexes) + 1)
      : Infinity,
    usesDecimalPoint: dataRows.some(({ cells }) =>
      priceIndexes.some((index) => hasDecimalPoint(cells[index])),
    ),
  };
}

function hasData(row: ParsedRow): boolean {
  const hasText = row.name !== '' || row.variantLabel !== '' || row.extraLabel !== '';
  return hasText || row.prices.length > 0 || row.skipReason !== null;
}

/** A printed report repeats its header on every page. */
function repeatsHeader({ cells }: Row, headerRow: Row | null): boolean {
  return headerRow?.cells.every((cell, index) => cell === cells[index]) ?? false;
}

function hasUnclosedQuote({ cells }: Row): boolean {
  const lastCell = String(cells[cells.length - 1]);
  return UNCLOSED_QUOTE.test(lastCell) && lastCell.split('"').length % 2 === 0;
}

/** An item may be called `Total` too, but its price is then not the sum of all the others. */
function isTotalRow({ cells }: Row, row: ParsedRow, previousRows: readonly ParsedRow[]): boolean {
  if (!cells.some((cell) => TOTAL_LABEL.test(String(cell)))) return false;
  const sumPrices = ({ prices }: ParsedRow) => sumBy(prices, (price) => price.priceCents);
  const isSum = previousRows.length > 1 && sumPrices(row) >= sumBy(previousRows, sumPrices);
  return row.name === '' || isSum;
}

/** Parses each row by itself, and leaves out those that carry no data. */
export function parseRows(table: Table, mapping: ColumnMapping): ParsedRow[] {
  const context = createContext(table, mapping);
  const rows: ParsedRow[] = table.titleRows
    .map((row) => ({ ...parseRow(row, '', context), skipReason: SKIP_REASONS.aboveHeader }))
    .filter((row) => row.name !== '' && row.prices.length > 0);

  const lastRow = table.dataRows[table.dataRows.length - 1];
  let previousName = '';
  for (const dataRow of table.dataRows) {
    if (repeatsHeader(dataRow, table.headerRow)) continue;
    const row = parseRow(dataRow, previousName, context);
    if (dataRow === lastRow && hasUnclosedQuote(dataRow)) {
      row.skipReason = SKIP_REASONS.unclosedQuote;
    }
    if (!hasData(row)) continue;
    if (dataRow === lastRow && isTotalRow(dataRow, row, rows)) row.skipReason = SKIP_REASONS.total;
    rows.push(row);
    previousName = row.name || previousName;
  }
  return rows;
}
