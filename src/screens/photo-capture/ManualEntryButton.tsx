import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { listMenuSummaries } from '@/database/menu.repository';
import type { MenuSummary } from '@/domain/menu/menu';
import { MenuTargetFields, useMenuTargetForm } from '@/forms/menu-target/menu-target.form';
import { ensureTargetMenu } from '@/forms/menu-target/menu-target.mapping';
import type { MenuTarget } from '@/forms/menu-target/menu-target.schema';
import { useAction } from '@/hooks/useAction';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useServices } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';

interface ChooseMenuSheetProps {
  venueId: string;
  menus: readonly MenuSummary[];
  onChosen(menuId: string): void;
  onClose(): void;
}

function ChooseMenuSheet({ venueId, menus, onChosen, onClose }: ChooseMenuSheetProps) {
  const { control, handleSubmit, formState } = useMenuTargetForm(menus);
  const chooseMenu = useDatabaseWrite(
    (transaction, target: MenuTarget) =>
      ensureTargetMenu(transaction, target, { venueId, source: 'MANUAL' }),
    { errorMessage: 'The menu could not be created. Try again.', onSuccess: onChosen },
  );
  return (
    <Sheet
      title="Where do the prices go?"
      onClose={onClose}
      hasUnsavedChanges={formState.dirtyFields.menuName}
      footer={
        <Button
          label="Continue"
          isBusy={chooseMenu.isRunning}
          onPress={handleSubmit(chooseMenu.run)}
        />
      }
    >
      <MenuTargetFields control={control} menus={menus} />
    </Sheet>
  );
}

/** Opens a new item in the menu `menuId`. Without one, it first asks which menu. */
export function ManualEntryButton({ venueId, menuId }: { venueId: string; menuId?: string }) {
  const { database } = useServices();
  const navigation = useRootNavigation();
  const [menus, setMenus] = useState<MenuSummary[] | null>(null);
  const openSheet = useAction(
    () => database.runTransaction((transaction) => listMenuSummaries(transaction, venueId)),
    { errorMessage: 'Your menus didn’t load. Try again.', onSuccess: (result) => setMenus(result) },
  );

  function openItemForm(targetMenuId: string) {
    setMenus(null);
    navigation.popTo('MenuEditor', { menuId: targetMenuId });
    navigation.navigate('ItemForm', { menuId: targetMenuId });
  }

  return (
    <>
      <Button
        label="Type prices in"
        icon="edit"
        variant="tonal"
        onPress={() => (menuId ? openItemForm(menuId) : openSheet.run())}
      />
      {menus ? (
        <ChooseMenuSheet
          venueId={venueId}
          menus={menus}
          onChosen={openItemForm}
          onClose={() => setMenus(null)}
        />
      ) : null}
    </>
  );
}
