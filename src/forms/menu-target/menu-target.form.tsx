import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { MenuSummary } from '@/domain/menu/menu';
import { FormSelectField, FormTextField } from '../fields';
import { createDefaultMenuTarget } from './menu-target.mapping';
import { menuTargetSchema, NEW_MENU_ID, type MenuTarget } from './menu-target.schema';

export function useMenuTargetForm(menus: readonly MenuSummary[], proposedMenuId?: string) {
  return useForm({
    resolver: yupResolver(menuTargetSchema),
    defaultValues: createDefaultMenuTarget(menus, proposedMenuId),
  });
}

interface MenuTargetFieldsProps {
  control: Control<MenuTarget>;
  menus: readonly MenuSummary[];
}

/** Chooses one of `menus`, or names a new one. */
export function MenuTargetFields({ control, menus }: MenuTargetFieldsProps) {
  const isNewMenu = useWatch({ control, name: 'menuId' }) === NEW_MENU_ID;
  const options = [
    ...menus.map((menu) => ({ value: menu.id, label: menu.name })),
    { value: NEW_MENU_ID, label: 'New menu' },
  ];
  return (
    <>
      {menus.length > 0 ? (
        <FormSelectField control={control} name="menuId" label="Menu" options={options} />
      ) : null}
      {isNewMenu ? (
        <FormTextField control={control} name="menuName" label="New menu’s name" />
      ) : null}
    </>
  );
}
