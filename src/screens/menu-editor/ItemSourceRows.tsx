import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import type { Menu } from '@/domain/menu/menu';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The ways to add many items to `menu` at once. */
export function ItemSourceRows({ menu, onLeave }: { menu: Menu; onLeave?(): void }) {
  const navigation = useRootNavigation();

  function openSource(routeName: 'MenuImport' | 'PhotoCapture') {
    onLeave?.();
    navigation.navigate(routeName, { venueId: menu.venueId, menuId: menu.id });
  }

  return (
    <DividedList>
      <ListRow
        icon="upload-file"
        title="Import CSV"
        subtitle="From your till or a spreadsheet"
        onPress={() => openSource('MenuImport')}
      />
      <ListRow
        icon="photo-camera"
        title="Scan photo"
        subtitle="From a printed menu or a board"
        onPress={() => openSource('PhotoCapture')}
      />
    </DividedList>
  );
}
