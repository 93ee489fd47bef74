import { buildMenuItem } from '@test/support/build-menu-item';

import {
  applyVolumeText,
  calculateEditedTotals,
  countInvalidVolumes,
  findNextFieldIndex,
  getVolumeText,
  listVolumeChanges,
} from '../volume-edits';
import { listVolumeRows } from '../volume-rows';

const ROWS = listVolumeRows([
  buildMenuItem('Latte', {
    category: 'Coffee',
    variants: [
      { label: 'Small', weeklyVolume: 30 },
      { label: 'Large', weeklyVolume: 20 },
    ],
    extras: [{ label: 'Oat milk' }],
  }),
  buildMenuItem('Toast', { category: 'Food', priceCents: 800 }),
]);

const findIndex = (key) => ROWS.findIndex((row) => row.key === key);
const findRow = (key) => ROWS[findIndex(key)];
const listTexts = (edits, keys) => keys.map((key) => getVolumeText(edits, findRow(key)));

/** Applies each row key's text in order. */
function createEdits(textsByKey = {}) {
  return Object.entries(textsByKey).reduce(
    (edits, [key, text]) => applyVolumeText(edits, findRow(key), text),
    new Map(),
  );
}

test('lists a total above an item’s variants, and marks the ends of each card', () => {
  const fieldRows = ROWS.filter((row) => row.type !== 'category');

  expect(fieldRows.map(({ key, type, isFirst, isLast }) => [key, type, isFirst, isLast])).toEqual([
    ['Latte', 'total', true, false],
    ['Small', 'line', false, false],
    ['Large', 'line', false, false],
    ['Oat milk', 'line', false, true],
    ['Toast', 'line', true, true],
  ]);
});

describe('the text of each field', () => {
  test.each([
    ['starts as the stored volume', {}, ['50', '30', '20', '']],
    ['follows a typed total', { Latte: '7' }, ['7', '4', '3', '']],
    ['is cleared with the total', { Latte: '' }, ['', '', '', '']],
    ['ignores an invalid total', { Latte: 'x' }, ['x', '30', '20', '']],
    ['sums the variants after one is typed', { Latte: '7', Small: '10' }, ['13', '10', '3', '']],
    ['leaves an invalid variant out of the sum', { Small: 'x' }, ['20', 'x', '20', '']],
    [
      'keeps a typed total when an extra is typed',
      { Latte: '07', 'Oat milk': '5' },
      ['07', '4', '3', '5'],
    ],
  ])('%s', (_, textsByKey, expectedTexts) => {
    const keys = ['Latte', 'Small', 'Large', 'Oat milk'];

    expect(listTexts(createEdits(textsByKey), keys)).toEqual(expectedTexts);
  });
});

test('lists only the valid volumes that differ from the stored ones', () => {
  const changes = listVolumeChanges(createEdits({ Latte: '60', Toast: 'x' }));

  expect(changes.map(({ line, volume }) => [line.targetId, volume])).toEqual([['Large', 30]]);
});

test('counts invalid totals and lines', () => {
  expect(countInvalidVolumes(createEdits({ Latte: 'x', Toast: '1.5', 'Oat milk': '2' }))).toBe(2);
});

test('adjusts the totals for filled and cleared lines', () => {
  const storedTotals = { lineCount: 4, filledCount: 2, weeklyRevenueCents: 5000 };

  expect(calculateEditedTotals(storedTotals, createEdits({ Latte: '', Toast: '2' }))).toEqual({
    lineCount: 4,
    filledCount: 1,
    weeklyRevenueCents: 1600,
  });
});

describe('the next field', () => {
  test.each([
    ['of an untouched total is its first variant', 'Latte', {}, 'Small'],
    ['of a typed total follows its variants', 'Latte', { Latte: '9' }, 'Oat milk'],
    ['skips a category heading', 'Oat milk', {}, 'Toast'],
  ])('%s', (_, key, textsByKey, expectedKey) => {
    const nextIndex = findNextFieldIndex(ROWS, createEdits(textsByKey), findIndex(key));

    expect(nextIndex).toBe(findIndex(expectedKey));
  });

  test('is null after the last', () => {
    expect(findNextFieldIndex(ROWS, createEdits(), ROWS.length - 1)).toBeNull();
  });
});
