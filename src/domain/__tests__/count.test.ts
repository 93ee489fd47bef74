import { formatCount, formatNonZeroCounts, parseCount } from '../count';

test.each(['8530', ' 8,530 ', '8.530', '8 530'])('parseCount reads %j as 8530', (text) => {
  expect(parseCount(text)).toBe(8530);
});

test.each(['', 'abc', '-1', '8.5', '85,30', '0.530'])('parseCount rejects %j', (text) => {
  expect(parseCount(text)).toBeNull();
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [10_000, '10,000 items'],
])('formatCount writes %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

test('formatCount takes an irregular plural', () => {
  expect(formatCount(2, 'category', 'categories')).toBe('2 categories');
});

test('formatNonZeroCounts leaves out the zeros', () => {
  expect(formatNonZeroCounts({ menu: 2, plan: 0, photo: 1 })).toBe('2 menus and 1 photo');
});
