import { QueryScreen } from '@/components/QueryView';
import { getMenuOverview } from '@/database/menu.repository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import type { RouteProps } from '@/navigation/routes';
import { MenuEditor, type MenuEditorProps } from './MenuEditor';
import { useItemOrder } from './useItemOrder';

function MenuEditorWithOverview(props: Omit<MenuEditorProps, 'overview'>) {
  const { id: menuId, name } = props.menu;
  const overviewQuery = useDatabaseQuery(['menuOverview', menuId], (transaction) =>
    getMenuOverview(transaction, menuId),
  );
  return (
    <QueryScreen title={name} query={overviewQuery}>
      {(overview) => <MenuEditor {...props} overview={overview} />}
    </QueryScreen>
  );
}

export function MenuEditorScreen({ route }: RouteProps<'MenuEditor'>) {
  const { menuId } = route.params;
  const menuQuery = useMenuWithVenue(menuId);
  const { pendingItems, saveOrder } = useItemOrder(menuId);
  return (
    <QueryScreen title="Menu" query={menuQuery}>
      {({ menu, venue }) => (
        <MenuEditorWithOverview
          menu={{ ...menu, items: pendingItems ?? menu.items }}
          currency={venue.currency}
          isSavingOrder={pendingItems !== null}
          onReorder={saveOrder}
        />
      )}
    </QueryScreen>
  );
}
