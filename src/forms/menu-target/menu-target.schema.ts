import { object, string, type InferType } from 'yup';

import { menuNameRule } from '../menu-name/menu-name.schema';
import { MAX_NAME_LENGTH } from '../rules';

/** The value of `menuId` that stands for a menu yet to be created. */
export const NEW_MENU_ID = 'new';

export const menuTargetSchema = object({
  menuId: string().required(),
  menuName: string()
    .defined()
    .when('menuId', { is: NEW_MENU_ID, then: () => menuNameRule }),
  category: string()
    .trim()
    .defined()
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

export type MenuTarget = InferType<typeof menuTargetSchema>;
