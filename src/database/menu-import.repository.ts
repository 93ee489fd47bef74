import { carryOverVolumes } from '@/domain/import/existing-menu';
import type { ImportResult } from '@/domain/import/import-file';
import type { ImportTarget } from '@/domain/import/target';
import type { Transaction } from './database';
import { deleteAllMenuItems, insertMenuItems, listMenuItems } from './menu-item.repository';
import { insertMenu } from './menu.repository';

type ImportedItems = Pick<ImportResult, 'items' | 'hasVolumes'>;

async function replaceMenuItems(transaction: Transaction, menuId: string, imported: ImportedItems) {
  const items = imported.hasVolumes
    ? imported.items
    : carryOverVolumes(imported.items, await listMenuItems(transaction, menuId));
  await deleteAllMenuItems(transaction, menuId);
  await insertMenuItems(transaction, menuId, items);
}

/** Stores the items in `target` and returns the id of the menu that holds them. */
export async function saveImportedItems(
  transaction: Transaction,
  target: ImportTarget,
  imported: ImportedItems,
): Promise<string> {
  if (imported.items.length === 0) throw new Error('imported.items must not be empty');
  const menuId =
    target.mode === 'NEW'
      ? await insertMenu(transaction, {
          venueId: target.venueId,
          name: target.menuName,
          source: 'CSV',
        })
      : target.menuId;
  if (target.mode === 'REPLACE') await replaceMenuItems(transaction, menuId, imported);
  else await insertMenuItems(transaction, menuId, imported.items);
  return menuId;
}
