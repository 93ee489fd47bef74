import fc from 'fast-check';
import { buildMenuItem } from '@test/support/build-menu-item';

import { sumBy } from '../../collection';
import { MAX_WEEKLY_VOLUME } from '../menu';
import { listPriceLines } from '../price-line';
import { calculateVolumeTotals, parseWeeklyVolume, splitVolume } from '../weekly-volume';

test.each([
  [' ', 0],
  ['1,200', 1200],
  ['999999', 999_999],
  ['1000000', null],
  ['2.5', null],
  ['-1', null],
])('parses the volume "%s" as %s', (text, expectedVolume) => {
  expect(parseWeeklyVolume(text)).toBe(expectedVolume);
});

test('gives the remainder of a split to the first parts', () => {
  expect(splitVolume(11, 3)).toEqual([4, 4, 3]);
});

test('splits any total into parts that add up to it', () => {
  fc.assert(
    fc.property(fc.nat(MAX_WEEKLY_VOLUME), fc.integer({ min: 1, max: 300 }), (total, partCount) => {
      expect(sumBy(splitVolume(total, partCount), (volume) => volume)).toBe(total);
    }),
  );
});

test('totals the lines that have a volume', () => {
  const items = [
    buildMenuItem('Tea', { priceCents: 400, weeklyVolume: 3 }),
    buildMenuItem('Toast'),
  ];

  expect(calculateVolumeTotals(listPriceLines(items))).toEqual({
    lineCount: 2,
    filledCount: 1,
    weeklyRevenueCents: 1200,
  });
});
