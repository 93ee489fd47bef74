import { sumBy } from '../collection';
import { listPriceLines, type PriceLine } from './price-line';
import type { TotalRow, VolumeFieldRow, VolumeRow } from './volume-rows';
import { parseWeeklyVolume, splitVolume, toVolumeText, type VolumeTotals } from './weekly-volume';

interface VolumeEdit {
  text: string;
  /** Null for a total, which is not stored. */
  line: PriceLine | null;
}

/** The typed fields by row key. Untouched rows are absent, so no keystroke walks the whole menu. */
export type VolumeEdits = ReadonlyMap<string, VolumeEdit>;

function applyTotalText(edits: Map<string, VolumeEdit>, { key, item }: TotalRow, text: string) {
  edits.set(key, { text, line: null });
  const total = parseWeeklyVolume(text);
  if (total === null) return;
  const lines = listPriceLines([item]).filter((line) => line.type === 'VARIANT');
  const volumes = splitVolume(total, lines.length);
  lines.forEach((line, index) =>
    edits.set(line.targetId, { text: toVolumeText(volumes[index]!), line }),
  );
}

/** A valid total is split over its variants; a typed variant turns the total back into their sum. */
export function applyVolumeText(
  edits: VolumeEdits,
  row: VolumeFieldRow,
  text: string,
): VolumeEdits {
  const nextEdits = new Map(edits);
  if (row.type === 'total') {
    applyTotalText(nextEdits, row, text);
  } else {
    if (row.line.type === 'VARIANT') nextEdits.delete(row.line.itemId);
    nextEdits.set(row.key, { text, line: row.line });
  }
  return nextEdits;
}

export function getVolumeText(edits: VolumeEdits, row: VolumeFieldRow): string {
  const edit = edits.get(row.key);
  if (edit) return edit.text;
  if (row.type === 'line') return toVolumeText(row.line.weeklyVolume);
  const total = sumBy(row.item.variants, ({ id, weeklyVolume }) => {
    const variantEdit = edits.get(id);
    return variantEdit ? (parseWeeklyVolume(variantEdit.text) ?? 0) : weeklyVolume;
  });
  return toVolumeText(total);
}

export function hasInvalidVolume(edits: VolumeEdits, rowKey: string): boolean {
  const edit = edits.get(rowKey);
  return edit !== undefined && parseWeeklyVolume(edit.text) === null;
}

export function countInvalidVolumes(edits: VolumeEdits): number {
  return [...edits.keys()].filter((rowKey) => hasInvalidVolume(edits, rowKey)).length;
}

export interface VolumeChange {
  line: PriceLine;
  volume: number;
}

/** Lists the lines whose typed volume is valid and differs from the stored one. */
export function listVolumeChanges(edits: VolumeEdits): VolumeChange[] {
  return [...edits.values()].flatMap(({ line, text }) => {
    const volume = parseWeeklyVolume(text);
    return line && volume !== null && volume !== line.weeklyVolume ? [{ line, volume }] : [];
  });
}

/** Returns what `storedTotals` become once `edits` are saved. */
export function calculateEditedTotals(
  storedTotals: VolumeTotals,
  edits: VolumeEdits,
): VolumeTotals {
  const totals = { ...storedTotals };
  for (const { line, volume } of listVolumeChanges(edits)) {
    totals.filledCount += Math.sign(volume) - Math.sign(line.weeklyVolume);
    totals.weeklyRevenueCents += line.priceCents * (volume - line.weeklyVolume);
  }
  return totals;
}

/** Returns the index of the field after `index`, or null. A typed total skips the variants it filled. */
export function findNextFieldIndex(
  rows: readonly VolumeRow[],
  edits: VolumeEdits,
  index: number,
): number | null {
  const row = rows[index]!;
  const skippedCount = row.type === 'total' && edits.has(row.key) ? row.item.variants.length : 0;
  const nextIndex = index + skippedCount + 1;
  const nextRow = rows[nextIndex];
  if (!nextRow) return null;
  return nextRow.type === 'category' ? nextIndex + 1 : nextIndex;
}
