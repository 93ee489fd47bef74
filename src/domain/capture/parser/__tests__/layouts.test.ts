import fc from 'fast-check';

import { DRAWN_MENUS } from '@test/fixtures/drawn-menus';
import {
  addPerspective,
  layOutMenu,
  moveCorners,
  readLines,
  readMenu,
  tiltLines,
} from '@test/support/menu-layout';

const TWO_DRINKS = ['Latte = 4.50', 'Mocha = 5.00'];

describe('pairing', () => {
  test.each([
    ['on the line of its name', 'Latte 4.50\nMocha 5.00'],
    ['far along the row', `Latte${' '.repeat(70)}4.50\nMocha${' '.repeat(70)}5.00`],
    ['after dot leaders', 'Latte..........4.50\nMocha.....   .....5.00'],
    ['under its name', 'Latte\n4.50\nMocha\n5.00'],
    ['before its name', '^Coffee\n$4.50   Latte\n$5.00   Mocha'],
    ['in two columns', 'Latte      4.50      Mocha      5.00'],
    ['on a line that runs across columns', 'Latte 4.50 Mocha 5.00'],
    ['on the line of the next column’s name', 'Latte      4.50 Mocha      5.00'],
    ['under its name in two columns', 'Latte      Mocha\n4.50       5.00'],
  ])('pairs a price %s', (_layout, drawing) => {
    expect(readMenu(drawing)).toEqual(TWO_DRINKS);
  });

  test.each(['Toast      8 Granola      16', 'Toast....8 Granola....16'])(
    'splits the whole-number prices of %s between columns',
    (drawing) => {
      expect(readMenu(drawing)).toEqual(['Toast = 8.00', 'Granola = 16.00']);
    },
  );

  test('splits whole-number prices on a line whose width shows a gap', () => {
    const lines = moveCorners(layOutMenu('Toast 8 Granola 16'), ({ x, y }) => ({ x: 3 * x, y }));

    expect(readLines(lines)).toEqual(['Toast = 8.00', 'Granola = 16.00']);
  });

  test('keeps consecutive prices beside a narrow gutter', () => {
    const drawing = `
      Toast       8   Pasta      24
      Bagel       9   Risotto    25`;

    expect(readMenu(drawing)).toEqual([
      'Toast = 8.00',
      'Bagel = 9.00',
      'Pasta = 24.00',
      'Risotto = 25.00',
    ]);
  });

  test('does not give the top of a price column to a caption above it', () => {
    const drawing = `
                  House Blend
      Latte              4.50
      Mocha              5.00`;

    expect(readMenu(drawing)).toEqual(TWO_DRINKS);
  });

  test('does not give a price whose name was missed to the previous column', () => {
    const drawing = `
      Latte      4.50      Toast      8.00
      Mocha      5.00                 9.00`;

    expect(readMenu(drawing)).toEqual([...TWO_DRINKS, 'Toast = 8.00']);
  });
});

describe('names over several lines', () => {
  test('joins a name that breaks after a joining word', () => {
    expect(readMenu('Pancakes with      18\nBerries')).toEqual(['Pancakes with Berries = 18.00']);
  });

  test('joins two lines that are set apart from the other items', () => {
    const drawing = `
      Buttermilk Fried
      Chicken Burger      22

      Chips                8`;

    expect(readMenu(drawing)).toEqual(['Buttermilk Fried Chicken Burger = 22.00', 'Chips = 8.00']);
  });

  test('joins two lines above their description', () => {
    const drawing = `
      Buttermilk Fried      22
      Chicken Burger
      ~slaw, pickles`;

    expect(readMenu(drawing)).toEqual(['Buttermilk Fried Chicken Burger = 22.00']);
  });

  test('does not take the previous item’s description for a name', () => {
    const drawing = `
      smashed avo            18
      feta and lemon on rye
      eggs on toast          14`;

    expect(readMenu(drawing)).toEqual(['smashed avo = 18.00', 'eggs on toast = 14.00']);
  });

  test('does not take a heading for the name of its first item', () => {
    const drawing = `
      ^Something Sweet
      Banana and walnut bread      7
      Scone                        5`;

    expect(readMenu(drawing)).toEqual(['Banana and walnut bread = 7.00', 'Scone = 5.00']);
  });

  test('takes a title in the same print as its priced description', () => {
    expect(readMenu('Smashed Avo\nFeta, dukkah, lemon      18')).toEqual(['Smashed Avo = 18.00']);
  });
});

describe('items without a price', () => {
  test('lists a name that continues a priced list', () => {
    expect(readMenu('Latte    4.50\nMocha    5.00\nBabycino')).toEqual([
      ...TWO_DRINKS,
      'Babycino = ?',
    ]);
  });

  test.each(['Cold Drinks', '^Something Sweet', '\nSomething Sweet', 'Made with fresh local milk'])(
    'does not list %j',
    (text) => {
      expect(readMenu(`Latte    4.50\nMocha    5.00\n${text}`)).toEqual(TWO_DRINKS);
    },
  );
});

describe.each(DRAWN_MENUS)('$title', ({ drawing, expected }) => {
  const lines = layOutMenu(drawing);

  test('is read in full', () => {
    expect(readLines(lines)).toEqual(expected);
  });

  test.each([-10, -3, 10, 90])('is read the same when tilted by %d°', (degrees) => {
    expect(readLines(tiltLines(lines, degrees))).toEqual(expected);
  });

  test('is read the same when photographed from one side', () => {
    expect(readLines(addPerspective(lines, 0.25))).toEqual(expected);
  });

  test('is read the same at another resolution', () => {
    expect(readLines(moveCorners(lines, ({ x, y }) => ({ x: 4 * x, y: 4 * y })))).toEqual(expected);
  });

  test('is read the same in any order of lines', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
        expect(readLines(shuffledLines)).toEqual(expected);
      }),
      { numRuns: 10 },
    );
  });
});
