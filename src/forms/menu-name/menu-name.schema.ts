import { object } from 'yup';

import { createNameRule } from '../rules';

export const menuNameRule = createNameRule('Enter a name for this menu.');

export const menuNameSchema = object({ name: menuNameRule });
