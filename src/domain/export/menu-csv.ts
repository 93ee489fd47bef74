import type { ExtraDraft, MenuItemDraft, VariantDraft } from '../menu/menu';
import { formatDecimalAmount } from '../money';
import { writeCsv } from './csv';

const COLUMN_HEADERS = [
  'Category',
  'Name',
  'Description',
  'Variant',
  'Price',
  'Extra',
  'Extra price',
  'SKU',
  'Weekly volume',
] as const;

type Row = Partial<Record<(typeof COLUMN_HEADERS)[number], string | null>>;

function createVariantRow(variant: VariantDraft): Row {
  return {
    Variant: variant.label,
    Price: formatDecimalAmount(variant.priceCents),
    SKU: variant.sku,
    'Weekly volume': String(variant.weeklyVolume),
  };
}

function createExtraRow(extra: ExtraDraft): Row {
  return {
    Extra: extra.label,
    'Extra price': formatDecimalAmount(extra.priceCents),
    'Weekly volume': String(extra.weeklyVolume),
  };
}

/** Every row repeats the category and name, so that it survives sorting in a spreadsheet. */
function listItemRows(item: MenuItemDraft): Row[] {
  const variants = item.variants.length > 0 ? item.variants : [{ ...item, label: '' }];
  return [...variants.map(createVariantRow), ...item.extras.map(createExtraRow)].map(
    (row, rowIndex) => ({
      Category: item.category,
      Name: item.name,
      Description: rowIndex === 0 ? item.description : null,
      ...row,
    }),
  );
}

/** Writes one row for each price, in the columns that the import reads back. */
export function writeMenuCsv(items: readonly MenuItemDraft[]): string {
  const rows = items
    .flatMap(listItemRows)
    .map((row) => COLUMN_HEADERS.map((header) => row[header] ?? ''));
  return writeCsv([COLUMN_HEADERS, ...rows]);
}
