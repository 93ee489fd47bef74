import type { MenuItem } from '@/domain/menu/menu';
import type { CategoryRow } from '@/domain/menu/menu-order';

/** What the rows of the editor's list can ask for. */
export interface RowActions {
  addItem(category?: string): void;
  editItem(item: MenuItem): void;
  deleteItem(item: MenuItem): void;
  /** The indexes are those of the unfiltered rows. */
  moveItem(fromIndex: number, toIndex: number): void;
  moveCategory(row: CategoryRow): void;
}
