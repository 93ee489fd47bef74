import { buildMenuItem } from '@test/support/build-menu-item';

import { listMenuRows, moveCategory, moveItemRow } from '../menu-order';

// Row indexes: Coffee 0, Latte 1, Mocha 2, Tea 3, Chai 4, Food 5, Toast 6.
const ITEMS = [
  buildMenuItem('Latte', { category: 'Coffee' }),
  buildMenuItem('Mocha', { category: 'Coffee' }),
  buildMenuItem('Chai', { category: 'Tea' }),
  buildMenuItem('Toast', { category: 'Food' }),
];

const formatOrder = (items) => items.map((item) => `${item.category}/${item.name}`).join(' ');

test('lists a heading above each category’s items, with each row’s position', () => {
  const rows = listMenuRows(ITEMS.slice(0, 3));

  expect(rows.map(({ key, isFirst, isLast }) => [key, isFirst, isLast])).toEqual([
    ['category:Coffee', true, false],
    ['Latte', true, false],
    ['Mocha', false, true],
    ['category:Tea', false, true],
    ['Chai', true, true],
  ]);
});

test.each([
  ['within its category', 1, 2, 'Coffee/Mocha Coffee/Latte Tea/Chai Food/Toast'],
  ['down past a heading', 2, 3, 'Coffee/Latte Tea/Mocha Tea/Chai Food/Toast'],
  [
    'up out of a category that it empties',
    4,
    3,
    'Coffee/Latte Coffee/Mocha Coffee/Chai Food/Toast',
  ],
  ['no higher than the first heading', 6, 0, 'Coffee/Toast Coffee/Latte Coffee/Mocha Tea/Chai'],
])('moves an item %s', (_, fromIndex, toIndex, expectedOrder) => {
  expect(formatOrder(moveItemRow(ITEMS, fromIndex, toIndex))).toBe(expectedOrder);
});

test.each([
  ['Food', 'top', 'Food/Toast Coffee/Latte Coffee/Mocha Tea/Chai'],
  ['Food', 'up', 'Coffee/Latte Coffee/Mocha Food/Toast Tea/Chai'],
  ['Coffee', 'down', 'Tea/Chai Coffee/Latte Coffee/Mocha Food/Toast'],
  ['Coffee', 'bottom', 'Tea/Chai Food/Toast Coffee/Latte Coffee/Mocha'],
])('moves the category %s with the move "%s"', (category, move, expectedOrder) => {
  expect(formatOrder(moveCategory(ITEMS, category, move))).toBe(expectedOrder);
});

test('leaves the first category in position on a move up', () => {
  expect(moveCategory(ITEMS, 'Coffee', 'up')).toEqual(ITEMS);
});
