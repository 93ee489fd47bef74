import { buildMenuItem } from '@test/support/build-menu-item';

import {
  listCategories,
  MAX_SUGGESTED_CATEGORIES,
  resolveCategory,
  suggestCategories,
} from '../category';

test('lists each category once, in menu order', () => {
  const items = ['Tea', 'Tea', '', 'Coffee'].map((category) => buildMenuItem('Item', { category }));

  expect(listCategories(items)).toEqual(['Tea', '', 'Coffee']);
});

test.each([
  ['an existing category in another case', 'coffee', 'Coffee'],
  ['an exact match before one in another case', 'TEA', 'TEA'],
  ['the heading of items without a category', 'other items', ''],
  ['a new category', 'Lunch', 'Lunch'],
])('resolves %s', (_, text, expectedCategory) => {
  expect(resolveCategory(['Coffee', 'Tea', 'TEA', ''], text)).toBe(expectedCategory);
});

describe('suggestCategories', () => {
  const manyCategories = Array.from({ length: 100 }, (_, index) => `Shelf ${index}`);

  test('suggests every named category of a short list', () => {
    expect(suggestCategories(['Coffee', '', 'Tea'], 'Cof')).toEqual(['Coffee', 'Tea']);
  });

  test('limits a long list', () => {
    expect(suggestCategories(manyCategories, '')).toHaveLength(MAX_SUGGESTED_CATEGORIES);
  });

  test('narrows a long list to the typed text', () => {
    expect(suggestCategories(manyCategories, 'shelf 99')).toEqual(['Shelf 99']);
  });
});
