import { buildMenuItem } from '@test/support/build-menu-item';

import {
  BLANK_OPTION,
  createBlankItemValues,
  toMenuItemEdit,
  toMenuItemFormValues,
} from '../menu-item.mapping';
import { createMenuItemSchema } from '../menu-item.schema';

const VALID_VALUES = { ...createBlankItemValues(''), name: 'Latte', price: '4.80' };
const SMALL_SIZE = { ...BLANK_OPTION, label: 'Small', price: '5', weeklyVolume: '12' };
const LONG_TEXT = 'x'.repeat(600);

function validateValues(values, context = {}) {
  const schema = createMenuItemSchema({ currency: 'AUD', categories: [], item: null, ...context });
  return schema.validateSync({ ...VALID_VALUES, ...values });
}

test.each([
  ['a blank name', { name: ' ' }, 'Enter a name for this item.'],
  ['a long name', { name: LONG_TEXT }, 'Use 120 characters or fewer.'],
  ['a long description', { description: LONG_TEXT }, 'Use 500 characters or fewer.'],
  ['a price above the range', { price: '10000' }, 'Enter a price between $0.00 and $9,999.99.'],
  ['a fractional volume', { weeklyVolume: '2.5' }, 'Enter a whole number up to 999,999.'],
  ['a size without a label', { variants: [{ ...SMALL_SIZE, label: '' }] }, 'Name this size.'],
  ['an extra without a price', { extras: [{ ...BLANK_OPTION, label: 'Oat' }] }, 'Enter a price.'],
])('rejects %s', (_, values, expectedMessage) => {
  expect(() => validateValues(values)).toThrow(expectedMessage);
});

test('accepts a long category that the menu already has', () => {
  const values = validateValues({ category: LONG_TEXT }, { categories: [LONG_TEXT] });

  expect(values.category).toBe(LONG_TEXT);
});

test('gives an item with sizes its first size’s price and no volume', () => {
  const values = validateValues({ price: 'abc', weeklyVolume: '40', variants: [SMALL_SIZE] });

  expect(toMenuItemEdit(values, [])).toMatchObject({ priceCents: 500, weeklyVolume: 0 });
});

test('stores blank optional text as null', () => {
  const values = validateValues({ description: ' ', sku: ' ' });

  expect(toMenuItemEdit(values, [])).toMatchObject({ description: null, sku: null });
});

test('files an item under the existing spelling of its category', () => {
  const values = validateValues({ category: ' coffee ' });

  expect(toMenuItemEdit(values, ['Coffee']).category).toBe('Coffee');
});

test('returns a stored item unchanged when no field is edited', () => {
  const item = buildMenuItem('Latte', {
    description: LONG_TEXT,
    sku: '007',
    variants: [{ label: LONG_TEXT, sku: '00118', weeklyVolume: 4 }],
    extras: [{ label: 'Oat milk', priceCents: 0 }],
  });

  const edit = toMenuItemEdit(validateValues(toMenuItemFormValues(item), { item }), []);

  expect({ ...edit, id: item.id }).toEqual(item);
});
