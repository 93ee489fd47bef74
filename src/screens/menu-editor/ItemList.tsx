import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { View } from 'tamagui';

import { EmptyState } from '@/components/EmptyState';
import { useContentPadding } from '@/components/ScreenBody';
import { Text } from '@/components/Text';
import { createItemSearch } from '@/domain/menu/item-search';
import type { MenuItem } from '@/domain/menu/menu';
import { listMenuRows, type MenuRow } from '@/domain/menu/menu-order';
import { space } from '@/theme/tokens';
import { CategoryHeading } from './CategoryHeading';
import { MenuItemRow } from './MenuItemRow';
import type { RowActions } from './row-actions';

const INITIAL_ROW_COUNT = 14;
/** The height of the mounted rows, in screens. */
const WINDOW_SIZE = 5;
const DRAGGED_ROW_STYLE = { opacity: 1 };

export interface ItemListProps {
  items: readonly MenuItem[];
  query: string;
  currency: string;
  /** Hidden during a search. */
  header: ReactElement;
  actions: RowActions;
  isDragEnabled: boolean;
}

function DragHint() {
  return (
    <View paddingTop="$lg" paddingHorizontal="$xl">
      <Text variant="hint" textAlign="center">
        Hold an item and drag to move it.
      </Text>
    </View>
  );
}

function NoMatches() {
  return (
    <EmptyState
      icon="search-off"
      title="No items match"
      message="Try part of a name, a category, a size or a SKU."
    />
  );
}

export const ItemList = memo(function ItemList(props: ItemListProps) {
  const { items, query, currency, header, actions, isDragEnabled } = props;
  const listRef = useRef<FlatList<MenuRow>>(null);
  const contentPadding = useContentPadding();
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const searchItems = useMemo(() => createItemSearch(items), [items]);
  const rows = useMemo(() => listMenuRows(searchItems(query)), [searchItems, query]);
  // Only vertical movement starts a drag, which leaves the horizontal swipe to navigation.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-space.sm, space.sm]), []);
  const canReorder = query === '' && items.length > 1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const toggleItem = useCallback((itemId: string) => {
    setExpandedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(itemId)) nextIds.add(itemId);
      return nextIds;
    });
  }, []);

  function renderRow({ item: row, index }: { item: MenuRow; index: number }) {
    if (row.type === 'category') {
      return <CategoryHeading row={row} canReorder={canReorder} actions={actions} />;
    }
    return (
      <MenuItemRow
        row={row}
        index={index}
        currency={currency}
        // Index 0 is the first category's heading.
        canMoveUp={canReorder && index > 1}
        canMoveDown={canReorder && index < rows.length - 1}
        isExpanded={expandedIds.has(row.key)}
        onToggle={toggleItem}
        actions={actions}
      />
    );
  }

  return (
    <ReorderableList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      onReorder={({ from, to }) => actions.moveItem(from, to)}
      dragEnabled={canReorder && isDragEnabled}
      panGesture={panGesture}
      cellAnimations={DRAGGED_ROW_STYLE}
      shouldUpdateActiveItem
      ListHeaderComponent={query === '' ? header : null}
      ListFooterComponent={canReorder ? DragHint : null}
      ListEmptyComponent={NoMatches}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={contentPadding}
    />
  );
});
