import { groupBy } from '../collection';
import type { MenuItemDraft } from '../menu/menu';
import { normalizeName } from './cell';

interface VolumeLine {
  sku: string | null;
  category: string;
  /** The item's name, with the kind and the label of a variant or an extra. */
  name: string;
  /** The item, variant or extra itself. */
  holder: { weeklyVolume: number };
}

/** The ways in which an imported line is recognised as an existing one, surest first. */
const LINE_KEY_GETTERS: ((line: VolumeLine) => string | null)[] = [
  (line) => line.sku,
  (line) => `${normalizeName(line.category)}\n${line.name}`,
  (line) => line.name,
];

function listVolumeLines(items: readonly MenuItemDraft[]): VolumeLine[] {
  return items.flatMap((item) => {
    const createLine = (holder: VolumeLine['holder'], sku: string | null, ...labels: string[]) => ({
      sku,
      category: item.category,
      name: [item.name, ...labels].map(normalizeName).join('\n'),
      holder,
    });
    return [
      ...(item.variants.length === 0 ? [createLine(item, item.sku)] : []),
      ...item.variants.map((variant) => createLine(variant, variant.sku, 'VARIANT', variant.label)),
      ...item.extras.map((extra) => createLine(extra, null, 'EXTRA', extra.label)),
    ];
  });
}

/**
 * Returns `importedItems` with the weekly volumes of `existingItems`. A volume goes to the line
 * with the same SKU, or else the same names, and only when a single imported line matches.
 */
export function carryOverVolumes(
  importedItems: readonly MenuItemDraft[],
  existingItems: readonly MenuItemDraft[],
): MenuItemDraft[] {
  const items = importedItems.map((item) => ({
    ...item,
    variants: item.variants.map((variant) => ({ ...variant })),
    extras: item.extras.map((extra) => ({ ...extra })),
  }));
  const importedLines = new Set(listVolumeLines(items));
  const existingLines = new Set(listVolumeLines(existingItems));

  for (const getKey of LINE_KEY_GETTERS) {
    const existingLinesByKey = groupBy([...existingLines], getKey);
    for (const [key, lines] of groupBy([...importedLines], getKey)) {
      const existingLine = existingLinesByKey.get(key)?.[0];
      if (key === null || lines.length > 1 || !existingLine) continue;
      lines[0]!.holder.weeklyVolume = existingLine.holder.weeklyVolume;
      importedLines.delete(lines[0]!);
      existingLines.delete(existingLine);
    }
  }
  return items;
}

/** Counts the imported items whose name an existing item has, in any category. */
export function countExistingNames(
  importedItems: readonly MenuItemDraft[],
  existingItems: readonly MenuItemDraft[],
): number {
  const existingNames = new Set(existingItems.map((item) => normalizeName(item.name)));
  return importedItems.filter((item) => existingNames.has(normalizeName(item.name))).length;
}
