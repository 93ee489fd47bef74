import {
  isFirstOptionHeader,
  isFurtherOptionHeader,
  isSizeHeader,
  matchHeader,
  type ImportField,
} from './header-synonyms';
import { isPriceCell } from './price-cell';
import type { Column } from './table';

/** The column indexes of each field. A column belongs to at most one field. */
export type ColumnMapping = Record<ImportField, number[]>;

const EMPTY_MAPPING: ColumnMapping = {
  name: [],
  price: [],
  category: [],
  variant: [],
  sizePrices: [],
  extra: [],
  extraPrice: [],
  isExtra: [],
  description: [],
  sku: [],
  weeklyVolume: [],
};

export const IMPORT_FIELDS = Object.keys(EMPTY_MAPPING) as ImportField[];

const EXTRA_KIND = /^(?:extra|modifier|add[- ]?on)$/i;
const OTHER_KIND = /^(?:item|product|variant|variation|size)$/i;
const YES = /^(?:1|y|yes|true|x)$/i;
const NO = /^(?:0|n|no|false)$/i;

const KIND_COLUMN_MATCH = { field: 'isExtra', rank: 0 } as const;

/** Whether the text of a cell in the `isExtra` column marks its row as an extra. */
export function isExtraFlag(text: string): boolean {
  return YES.test(text) || EXTRA_KIND.test(text);
}

/** Recognises a column of row kinds, such as `Type` with the values `item` and `extra`. */
function isKindColumn({ header, samples }: Column): boolean {
  return (
    /(?:type|kind)$/i.test(header) &&
    samples.some((sample) => EXTRA_KIND.test(sample)) &&
    samples.every((sample) => EXTRA_KIND.test(sample) || OTHER_KIND.test(sample))
  );
}

function isYesNoColumn({ samples }: Column): boolean {
  return samples.length > 0 && samples.every((sample) => YES.test(sample) || NO.test(sample));
}

/** Gives `columnIndexes` to `field`, and takes them from any other field. */
export function assignColumns(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndexes: readonly number[],
): ColumnMapping {
  const nextMapping = { ...mapping };
  for (const otherField of IMPORT_FIELDS) {
    nextMapping[otherField] = mapping[otherField].filter((index) => !columnIndexes.includes(index));
  }
  nextMapping[field] = [...columnIndexes].sort((left, right) => left - right);
  return nextMapping;
}

/** Guesses from the headers. Of a field's columns, it takes the best one that holds any value. */
export function guessMapping(columns: readonly Column[]): ColumnMapping {
  const filledColumns = columns.filter((column) => column.samples.length > 0);
  const matches = filledColumns
    .flatMap((column) => {
      const match = isKindColumn(column) ? KIND_COLUMN_MATCH : matchHeader(column.header);
      return match ? [{ column, ...match }] : [];
    })
    .sort((left, right) => left.rank - right.rank);
  const findColumn = (field: ImportField) => matches.find((match) => match.field === field)?.column;

  let mapping = EMPTY_MAPPING;
  const assign = (field: ImportField, fieldColumns: readonly Column[]) => {
    const indexes = fieldColumns.map((column) => column.index);
    mapping = assignColumns(mapping, field, indexes);
  };

  for (const field of IMPORT_FIELDS) {
    const column = findColumn(field);
    if (column && field !== 'sizePrices') assign(field, [column]);
  }

  // `Regular price` is the price when it stands alone, and a size beside `Large price`.
  if (findColumn('sizePrices')) {
    const holdsSizePrices = ({ header, samples }: Column) =>
      isSizeHeader(header) && samples.some(isPriceCell);
    assign('sizePrices', filledColumns.filter(holdsSizePrices));
  }

  const variantColumn = findColumn('variant');
  if (variantColumn && isFirstOptionHeader(variantColumn.header)) {
    const furtherColumns = filledColumns.filter((column) => isFurtherOptionHeader(column.header));
    assign('variant', [variantColumn, ...furtherColumns]);
  }

  // Without prices of their own, `Extra` may hold yes or no, and `Extras` is a note on the item.
  const extraColumn = findColumn('extra');
  if (extraColumn && !findColumn('extraPrice')) {
    if (isYesNoColumn(extraColumn)) assign('isExtra', [extraColumn]);
    else if (/s$/i.test(extraColumn.header)) assign('extra', []);
  }
  return mapping;
}

/** Returns the first field that an import needs and `mapping` lacks. */
export function findMissingField(mapping: ColumnMapping): 'name' | 'price' | null {
  if (mapping.name.length === 0) return 'name';
  return mapping.price.length + mapping.sizePrices.length === 0 ? 'price' : null;
}
