import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';

import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { listMenuItems } from '@/database/menu-item.repository';
import { finishPriceReview } from '@/database/photo.repository';
import {
  countDuplicateRows,
  listConfirmedRows,
  type PriceReview,
} from '@/domain/capture/price-review';
import { formatCount } from '@/domain/count';
import { listCategories, resolveCategory } from '@/domain/menu/category';
import type { MenuSummary } from '@/domain/menu/menu';
import { FormCategoryField } from '@/forms/category-field';
import { MenuTargetFields, useMenuTargetForm } from '@/forms/menu-target/menu-target.form';
import { ensureTargetMenu } from '@/forms/menu-target/menu-target.mapping';
import type { MenuTarget } from '@/forms/menu-target/menu-target.schema';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { showToast } from '@/stores/toast.store';

interface AddToMenuSheetProps {
  review: PriceReview;
  venueId: string;
  menus: readonly MenuSummary[];
  proposedMenuId?: string;
  onAdded(menuId: string): void;
  onClose(): void;
}

export function AddToMenuSheet(props: AddToMenuSheetProps) {
  const { review, venueId, menus, proposedMenuId, onAdded, onClose } = props;
  const { control, handleSubmit, formState } = useMenuTargetForm(menus, proposedMenuId);
  const selectedMenuId = useWatch({ control, name: 'menuId' });

  const addItems = useDatabaseWrite(
    async (transaction, target: MenuTarget) => {
      const menuId = await ensureTargetMenu(transaction, target, { venueId, source: 'PHOTO' });
      const { category } = target;
      const itemCount = await finishPriceReview(transaction, review.photoId, { menuId, category });
      return { menuId, itemCount };
    },
    {
      errorMessage: 'The items could not be added. Your review is still here.',
      onSuccess: ({ menuId, itemCount }) => {
        onAdded(menuId);
        showToast({ message: `${formatCount(itemCount, 'item')} added` });
      },
    },
  );

  const { data: menuItems = [] } = useDatabaseQuery(['menuItems', selectedMenuId], (transaction) =>
    listMenuItems(transaction, selectedMenuId),
  );
  const categories = listCategories(menuItems);

  const confirmedRows = listConfirmedRows(review.rows);
  const unconfirmedCount = review.rows.length - confirmedRows.length;
  // Once the write commits, the menu holds the confirmed rows themselves.
  const duplicateCount = addItems.isRunning ? 0 : countDuplicateRows(confirmedRows, menuItems);
  const { menuName: isMenuNameDirty, category: isCategoryDirty } = formState.dirtyFields;

  const handleAdd = handleSubmit((target) =>
    addItems.run({ ...target, category: resolveCategory(categories, target.category) }),
  );

  return (
    <Sheet
      title="Add to menu"
      subtitle={
        unconfirmedCount > 0
          ? `Leaves out ${formatCount(unconfirmedCount, 'item')} you haven’t confirmed.`
          : undefined
      }
      onClose={onClose}
      hasUnsavedChanges={isMenuNameDirty || isCategoryDirty}
      footer={
        <Button
          label={`Add ${formatCount(confirmedRows.length, 'item')}`}
          isBusy={addItems.isRunning}
          onPress={handleAdd}
        />
      }
    >
      <MenuTargetFields control={control} menus={menus} />
      <FormCategoryField control={control} name="category" categories={categories} />
      {duplicateCount > 0 ? (
        <Notice tone="warning" icon="content-copy">
          This menu already has {formatCount(duplicateCount, 'item')} with the same name. You will
          get both.
        </Notice>
      ) : null}
    </Sheet>
  );
}
