import { useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import type { MenuOverview } from '@/database/menu.repository';
import type { Menu, MenuItem } from '@/domain/menu/menu';
import { moveCategory, moveItemRow, type CategoryRow } from '@/domain/menu/menu-order';
import { useToday } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { describeMenu } from '../menus/MenuList';
import { DeleteItemDialog } from './DeleteItemDialog';
import { EmptyMenu } from './EmptyMenu';
import { MenuOptionsButton } from './MenuOptionsButton';
import { MenuShortcuts } from './MenuShortcuts';
import { MoveCategorySheet } from './MoveCategorySheet';
import type { RowActions } from './row-actions';
import { SearchableItemList } from './SearchableItemList';

export interface MenuEditorProps {
  menu: Menu;
  overview: MenuOverview;
  currency: string;
  isSavingOrder: boolean;
  onReorder(items: MenuItem[]): void;
}

export function MenuEditor({
  menu,
  overview,
  currency,
  isSavingOrder,
  onReorder,
}: MenuEditorProps) {
  const { id: menuId, items } = menu;
  const navigation = useRootNavigation();
  const today = useToday();
  const [itemToDelete, setItemToDelete] = useState<MenuItem | null>(null);
  const [categoryToMove, setCategoryToMove] = useState<CategoryRow | null>(null);

  const actions: RowActions = {
    addItem: (category) => navigation.navigate('ItemForm', { menuId, category }),
    editItem: (item) => navigation.navigate('ItemForm', { menuId, itemId: item.id }),
    deleteItem: setItemToDelete,
    moveItem: (fromIndex, toIndex) => onReorder(moveItemRow(items, fromIndex, toIndex)),
    moveCategory: setCategoryToMove,
  };
  const shortcuts = <MenuShortcuts items={items} overview={overview} />;

  return (
    <Screen>
      <ScreenHeader title={menu.name} subtitle={describeMenu(overview, today)}>
        <IconButton
          icon="ios-share"
          label="Export"
          onPress={() => navigation.navigate('Export', { menuId })}
        />
        <MenuOptionsButton menu={menu} overview={overview} />
      </ScreenHeader>
      {items.length === 0 ? (
        <EmptyMenu menu={menu} header={shortcuts} onAddItem={() => actions.addItem()} />
      ) : (
        <>
          <SearchableItemList
            items={items}
            currency={currency}
            header={shortcuts}
            actions={actions}
            isDragEnabled={!isSavingOrder}
          />
          <ScreenFooter>
            <Button
              label="Plan new prices"
              onPress={() => navigation.navigate('RepricePlan', { menuId })}
            />
          </ScreenFooter>
        </>
      )}
      {itemToDelete ? (
        <DeleteItemDialog
          menuId={menuId}
          item={itemToDelete}
          onClose={() => setItemToDelete(null)}
        />
      ) : null}
      {categoryToMove ? (
        <MoveCategorySheet
          row={categoryToMove}
          onMove={(move) => {
            setCategoryToMove(null);
            onReorder(moveCategory(items, categoryToMove.category, move));
          }}
          onClose={() => setCategoryToMove(null)}
        />
      ) : null}
    </Screen>
  );
}
