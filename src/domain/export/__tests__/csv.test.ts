import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { buildItem } from '@dev/samples/builders';
import { CAFE_MENU_ITEMS } from '@dev/samples/cafe-menu';
import { writeCsv } from '../csv';
import { escapeFormula, unescapeFormula } from '../formula-escape';
import { writeMenuCsv } from '../menu-csv';

describe('formula escaping', () => {
  test.each(['=1+1', '+61 2', '-5 special', '@home', '\ttab', '\rreturn', "'=1", "''-1"])(
    'prefixes an apostrophe to %j',
    (text) => expect(escapeFormula(text)).toBe(`'${text}`),
  );

  test.each(['Latte', "'Nduja", "'", '', 'a=b', '4.50'])('leaves %j unchanged', (text) => {
    expect([escapeFormula(text), unescapeFormula(text)]).toEqual([text, text]);
  });

  test('unescapeFormula inverts escapeFormula for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(..."'''=+-@\t\r\n a1") });
    fc.assert(
      fc.property(text, (value) => expect(unescapeFormula(escapeFormula(value))).toBe(value)),
    );
  });
});

describe('writeCsv', () => {
  test('starts with a byte order mark and ends each row with CRLF', () => {
    expect(
      writeCsv([
        ['a', 'b'],
        ['c', ''],
      ]),
    ).toBe('\ufeffa,b\r\nc,\r\n');
  });

  test.each([
    ['a, b', '"a, b"'],
    ['12" pizza', '"12"" pizza"'],
    ['a\nb', '"a\nb"'],
    ['a\rb', '"a\rb"'],
    ['=SUM(A1)', "'=SUM(A1)"],
    ['00118', '00118'],
    ['12E3', '12E3'],
    ['1/2', '1/2'],
    ['9300675024235', '9300675024235'],
  ])('writes the cell %j as %j', (cell, expectedText) => {
    expect(writeCsv([[cell]])).toBe(`\ufeff${expectedText}\r\n`);
  });
});

describe('writeMenuCsv', () => {
  test('writes the sample café as its fixture file', () => {
    const fixtureText = readFileSync('test/fixtures/sample-cafe-menu.csv', 'utf8');

    expect(writeMenuCsv(CAFE_MENU_ITEMS).slice(1).split('\r\n')).toEqual(
      fixtureText.split(/\r?\n/),
    );
  });

  test('leaves the category, description and SKU empty when the item has none', () => {
    const text = writeMenuCsv([buildItem({ name: 'Scone', priceCents: 450 })]);

    expect(text.split('\r\n')[1]).toBe(',Scone,,,4.50,,,,0');
  });
});
