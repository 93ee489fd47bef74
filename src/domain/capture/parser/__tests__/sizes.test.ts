import { readMenu } from '@test/support/menu-layout';

test.each([
  ['Latte S 4.5 L 5.5', 'S', 'L'],
  ['Latte S4.50 L5.50', 'S', 'L'],
  ['Latte Reg $4.50 / Lge $5.50', 'Reg', 'Lge'],
  ['Latte 8oz 4.5 12oz 5.5', '8oz', '12oz'],
  ['Latte 4.5 (cup) 5.5 (mug)', 'cup', 'mug'],
  ['Latte (S/L) 4.5/5.5', 'S', 'L'],
  ['Latte      Small   4.5      Large   5.5', 'Small', 'Large'],
  ['^Coffee S / L\nLatte 4.5 / 5.5', 'S', 'L'],
  ['        Small (8oz)   Large (12oz)\nLatte   4.5           5.5', 'Small 8oz', 'Large 12oz'],
  ['Latte\nSmall 4.5\nLarge 5.5', 'Small', 'Large'],
  ['Latte      Small 4.5\n           Large 5.5', 'Small', 'Large'],
])('names the sizes of %j as printed', (drawing, firstSize, secondSize) => {
  expect(readMenu(drawing)).toEqual([`Latte, ${firstSize} = 4.50`, `Latte, ${secondSize} = 5.50`]);
});

test('leaves the first price plain when only the second has a size', () => {
  expect(readMenu('Latte 4.5 Large 5.5')).toEqual(['Latte = 4.50', 'Latte, Large = 5.50']);
});

test('assumes small, medium and large for three unlabelled prices', () => {
  expect(readMenu('Latte 4 | 4.5 | 5')).toEqual([
    'Latte, Small = 4.00',
    'Latte, Medium = 4.50',
    'Latte, Large = 5.00',
  ]);
});

test('numbers four unlabelled prices', () => {
  expect(readMenu('Pizza 12/16/20/24')).toEqual([
    'Pizza, Size 1 = 12.00',
    'Pizza, Size 2 = 16.00',
    'Pizza, Size 3 = 20.00',
    'Pizza, Size 4 = 24.00',
  ]);
});

test('reads a narrow range as two prices and not as opening hours', () => {
  expect(readMenu('Latte 5.00 - 6.00')).toEqual(['Latte, Small = 5.00', 'Latte, Large = 6.00']);
});

test('keeps a size word that is part of the name', () => {
  expect(readMenu('Poke Bowl 14 / 18')).toEqual([
    'Poke Bowl, Small = 14.00',
    'Poke Bowl, Large = 18.00',
  ]);
});

test('takes each column’s sizes from its own header', () => {
  const drawing = `
               S     L                 Glass   Jug
    Latte      4     5       Lemonade  6       15`;

  expect(readMenu(drawing)).toEqual([
    'Latte, S = 4.00',
    'Latte, L = 5.00',
    'Lemonade, Glass = 6.00',
    'Lemonade, Jug = 15.00',
  ]);
});

test('ignores a header whose sizes do not line up with the prices', () => {
  const drawing = `
    ^Wine           Glass   Carafe   Bottle
    Tea 4 / 6`;

  expect(readMenu(drawing)).toEqual(['Tea, Small = 4.00', 'Tea, Large = 6.00']);
});
