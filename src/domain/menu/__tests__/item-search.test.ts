import { buildMenuItem } from '@test/support/build-menu-item';

import { createItemSearch } from '../item-search';

const searchItems = createItemSearch([
  buildMenuItem('Flat white', {
    category: 'Coffee',
    variants: [{ label: 'Large', sku: '00103' }],
    extras: [{ label: 'Oat milk' }],
  }),
  buildMenuItem('Açaí bowl', { category: 'Breakfast', sku: 'B-7' }),
]);

test.each([
  ['a name in any case, without its accents', 'ACAI', ['Açaí bowl']],
  ['a category', 'coffee', ['Flat white']],
  ['an item’s SKU', 'b-7', ['Açaí bowl']],
  ['a variant’s SKU', '00103', ['Flat white']],
  ['an extra', 'oat', ['Flat white']],
  ['words in any order', 'large  flat', ['Flat white']],
  ['nothing when one word is missing', 'flat bowl', []],
  ['nothing for a missing SKU', 'null', []],
  ['everything for a blank query', '  ', ['Flat white', 'Açaí bowl']],
])('finds %s', (_, query, expectedNames) => {
  expect(searchItems(query).map((item) => item.name)).toEqual(expectedNames);
});
