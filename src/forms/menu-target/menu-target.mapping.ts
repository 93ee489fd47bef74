import type { Transaction } from '@/database/database';
import { insertMenu } from '@/database/menu.repository';
import type { MenuSource, MenuSummary } from '@/domain/menu/menu';
import { NEW_MENU_ID, type MenuTarget } from './menu-target.schema';

/** Proposes `proposedMenuId`, else the venue's first menu, else a new menu. */
export function createDefaultMenuTarget(
  menus: readonly MenuSummary[],
  proposedMenuId?: string,
): MenuTarget {
  return {
    menuId: proposedMenuId ?? menus[0]?.id ?? NEW_MENU_ID,
    menuName: menus.length === 0 ? 'Main menu' : '',
    category: '',
  };
}

/** Returns the id of the menu that `target` names, inserting the menu first if it is new. */
export async function ensureTargetMenu(
  transaction: Transaction,
  target: MenuTarget,
  newMenu: { venueId: string; source: MenuSource },
): Promise<string> {
  if (target.menuId !== NEW_MENU_ID) return target.menuId;
  return insertMenu(transaction, { ...newMenu, name: target.menuName });
}
