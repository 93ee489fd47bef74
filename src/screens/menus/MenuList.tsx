import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/domain/count';
import { formatShortDate, type IsoDate } from '@/domain/date';
import type { MenuSummary } from '@/domain/menu/menu';
import { useToday } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function describeMenu(menu: MenuSummary, today: IsoDate): string {
  const itemCountText = menu.itemCount > 0 ? formatCount(menu.itemCount, 'item') : 'No items yet';
  if (menu.repricedAt) {
    return `${itemCountText} · Repriced on ${formatShortDate(menu.repricedAt, today)}`;
  }
  if (menu.lastPlanCreatedAt) {
    return `${itemCountText} · plan saved ${formatShortDate(menu.lastPlanCreatedAt, today)}`;
  }
  return itemCountText;
}

export function MenuList({ menus }: { menus: readonly MenuSummary[] }) {
  const navigation = useRootNavigation();
  const today = useToday();
  if (menus.length === 0) return null;
  return (
    <ListCard>
      {menus.map((menu) => (
        <ListRow
          key={menu.id}
          icon="restaurant-menu"
          title={menu.name}
          subtitle={describeMenu(menu, today)}
          onPress={() => navigation.navigate('MenuEditor', { menuId: menu.id })}
        />
      ))}
    </ListCard>
  );
}
