import type { Menu, MenuSource, MenuSummary } from '@/domain/menu/menu';
import type { Transaction } from './database';
import { listMenuItems } from './menu-item.repository';
import { queryRequiredRow } from './rows';

const SUMMARY_COLUMNS = `
  menus.id, name, (SELECT count(*) FROM menu_items WHERE menu_id = menus.id) AS itemCount,
  count(plans.id) AS planCount, max(created_at) AS lastPlanCreatedAt,
  repriced_at AS repricedAt`;

export function listMenuSummaries(transaction: Transaction, venueId: string) {
  return transaction.query<MenuSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM menus LEFT JOIN plans ON menu_id = menus.id
     WHERE venue_id = ? GROUP BY menus.id ORDER BY menus.rowid`,
    [venueId],
  );
}

export interface MenuOverview extends MenuSummary {
  photoCount: number;
}

export function getMenuOverview(transaction: Transaction, menuId: string) {
  return queryRequiredRow<MenuOverview>(
    transaction,
    `SELECT ${SUMMARY_COLUMNS},
       (SELECT count(*) FROM menu_photos WHERE menu_id = menus.id) AS photoCount
     FROM menus LEFT JOIN plans ON menu_id = menus.id WHERE menus.id = ? GROUP BY menus.id`,
    [menuId],
  );
}

export async function getMenu(transaction: Transaction, menuId: string): Promise<Menu> {
  const row = await queryRequiredRow<Omit<Menu, 'items'>>(
    transaction,
    'SELECT id, venue_id AS venueId, name, footer_line AS footerLine FROM menus WHERE id = ?',
    [menuId],
  );
  return { ...row, items: await listMenuItems(transaction, menuId) };
}

/** Inserts a menu without items and returns its id. */
export async function insertMenu(
  transaction: Transaction,
  menu: { venueId: string; name: string; source: MenuSource },
) {
  const menuId = transaction.generateId();
  await transaction.execute(
    'INSERT INTO menus (id, venue_id, name, source, updated_at) VALUES (?, ?, ?, ?, ?)',
    [menuId, menu.venueId, menu.name, menu.source, transaction.timestamp],
  );
  return menuId;
}

export function renameMenu(transaction: Transaction, menuId: string, name: string) {
  return transaction.execute('UPDATE menus SET name = ?, updated_at = ? WHERE id = ?', [
    name,
    transaction.timestamp,
    menuId,
  ]);
}

export function updateFooterLine(transaction: Transaction, menuId: string, footerLine: string) {
  return transaction.execute('UPDATE menus SET footer_line = ? WHERE id = ?', [footerLine, menuId]);
}

export function deleteMenu(transaction: Transaction, menuId: string) {
  return transaction.execute('DELETE FROM menus WHERE id = ?', [menuId]);
}
