import { useState } from 'react';
import { YStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { deleteMenu, renameMenu, type MenuOverview } from '@/database/menu.repository';
import { formatNonZeroCounts } from '@/domain/count';
import type { Menu } from '@/domain/menu/menu';
import { MenuNameSheet } from '@/forms/menu-name/menu-name.form';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { ItemSourceRows } from './ItemSourceRows';

function describeDeletion({ itemCount, planCount, photoCount }: MenuOverview): string {
  const contents = formatNonZeroCounts({ item: itemCount, plan: planCount, photo: photoCount });
  return contents ? `Deletes ${contents}. This can’t be undone.` : 'This menu is empty.';
}

export function MenuOptionsButton({ menu, overview }: { menu: Menu; overview: MenuOverview }) {
  const navigation = useRootNavigation();
  const [overlay, setOverlay] = useState<'options' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  const saveName = useDatabaseWrite(
    (transaction, name: string) => renameMenu(transaction, menu.id, name),
    { errorMessage: 'The menu could not be renamed. Try again.', onSuccess: closeOverlay },
  );
  const confirmDeletion = useDatabaseWrite((transaction) => deleteMenu(transaction, menu.id), {
    deletesPhotos: true,
    errorMessage: 'The menu could not be deleted. Nothing was removed.',
    onSuccess: () => {
      closeOverlay();
      navigation.goBack();
    },
  });

  return (
    <>
      <IconButton icon="more-horiz" label="Menu options" onPress={() => setOverlay('options')} />
      {overlay === 'options' ? (
        <Sheet title={menu.name} onClose={closeOverlay}>
          <YStack>
            <ItemSourceRows menu={menu} onLeave={closeOverlay} />
            <Divider />
            <ListRow
              icon="edit"
              title="Rename menu"
              trailing={null}
              onPress={() => setOverlay('rename')}
            />
            <Divider />
            <ListRow
              icon="delete-outline"
              tone="danger"
              title="Delete menu"
              trailing={null}
              onPress={() => setOverlay('delete')}
            />
          </YStack>
        </Sheet>
      ) : null}
      {overlay === 'rename' ? (
        <MenuNameSheet
          title="Rename menu"
          submitLabel="Save name"
          initialName={menu.name}
          saveName={saveName}
          onClose={closeOverlay}
        />
      ) : null}
      {overlay === 'delete' ? (
        <ConfirmDialog
          title={`Delete ${menu.name}?`}
          message={describeDeletion(overview)}
          confirmLabel="Delete"
          isDestructive
          isBusy={confirmDeletion.isRunning}
          onConfirm={confirmDeletion.run}
          onCancel={closeOverlay}
        />
      ) : null}
    </>
  );
}
