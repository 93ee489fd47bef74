import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { View, XStack } from 'tamagui';

import { Button } from '@/components/Button';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { insertMenuItems, updateMenuItem } from '@/database/menu-item.repository';
import { listCategories } from '@/domain/menu/category';
import type { MenuItemEdit } from '@/domain/menu/item-edit';
import type { Menu, MenuItem } from '@/domain/menu/menu';
import { MenuItemForm } from '@/forms/menu-item/menu-item.form';
import {
  createBlankItemValues,
  toMenuItemEdit,
  toMenuItemFormValues,
} from '@/forms/menu-item/menu-item.mapping';
import { createMenuItemSchema } from '@/forms/menu-item/menu-item.schema';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { showToast } from '@/stores/toast.store';

interface ItemEditorProps {
  title: string;
  menu: Menu;
  currency: string;
  /** Null for a new item. */
  item: MenuItem | null;
  initialCategory: string;
  onAddAnother(category: string): void;
}

interface Submission {
  edit: MenuItemEdit;
  addsAnother: boolean;
}

export function ItemEditor(props: ItemEditorProps) {
  const { title, menu, currency, item, initialCategory, onAddAnother } = props;
  const navigation = useRootNavigation();
  const categories = useMemo(() => listCategories(menu.items), [menu.items]);
  const form = useForm({
    resolver: yupResolver(createMenuItemSchema({ currency, categories, item })),
    defaultValues: item ? toMenuItemFormValues(item) : createBlankItemValues(initialCategory),
  });
  const { discardDialog, leaveWithoutAsking } = useUnsavedChangesGuard(form.formState.isDirty);

  const saveItem = useDatabaseWrite(
    (transaction, { edit }: Submission) =>
      item
        ? updateMenuItem(transaction, menu.id, item.id, edit)
        : insertMenuItems(transaction, menu.id, [edit]),
    {
      errorMessage: 'The item could not be saved. What you typed is still here.',
      onSuccess: (_, { edit, addsAnother }) => {
        if (!item) showToast({ message: `${edit.name} added` });
        if (addsAnother) onAddAnother(edit.category);
        else leaveWithoutAsking(navigation.goBack);
      },
    },
  );

  function createSaveHandler({ addsAnother }: Pick<Submission, 'addsAnother'>) {
    return form.handleSubmit((values) =>
      saveItem.run({ edit: toMenuItemEdit(values, categories), addsAnother }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={menu.name} />
      <ScreenBody>
        <MenuItemForm form={form} currency={currency} categories={categories} isNew={!item} />
      </ScreenBody>
      <ScreenFooter>
        <XStack gap="$sm" alignItems="center">
          {item ? null : (
            <View flexShrink={1}>
              <Button
                label="Save and add another"
                variant="tonal"
                onPress={createSaveHandler({ addsAnother: true })}
              />
            </View>
          )}
          <View flexGrow={1}>
            <Button
              label="Save item"
              isBusy={saveItem.isRunning}
              onPress={createSaveHandler({ addsAnother: false })}
            />
          </View>
        </XStack>
      </ScreenFooter>
      {discardDialog}
    </Screen>
  );
}
