import fc from 'fast-check';
import { buildFileName } from '../file-name';

const DATE = '2027-01-08';

test('joins the parts, the date and the extension', () => {
  expect(buildFileName(['Wattle Street Café', 'Lunch', 'till prices'], DATE, 'csv')).toBe(
    'Wattle-Street-Café_Lunch_till-prices_2027-01-08.csv',
  );
});

test.each([
  ['../../Fish/Chips', 'Fish-Chips'],
  ['50% off? #1 <b>', '50-off-1-b'],
  ['Joe’s \u202eBar\n', 'Joes-Bar'],
  ['.hidden', 'hidden'],
  ['寿司 さくら', '寿司-さくら'],
  [`${'a'.repeat(71)} b`, 'a'.repeat(71)],
])('writes the part %j as %j', (part, expectedPart) => {
  expect(buildFileName([part], DATE, 'pdf')).toBe(`${expectedPart}_${DATE}.pdf`);
});

test('omits a part without letters or digits', () => {
  expect(buildFileName(['☕ ***', 'Lunch'], DATE, 'pdf')).toBe('Lunch_2027-01-08.pdf');
});

test('fits 255 bytes for three parts of four-byte letters', () => {
  const part = '𠮷'.repeat(200);

  expect(Buffer.byteLength(buildFileName([part, part, part], DATE, 'csv'))).toBeLessThan(256);
});

test('contains no path, URI or control character for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (part) => {
      expect(buildFileName([part], DATE, 'csv')).toMatch(/^\w[\w-]*\.csv$/);
    }),
  );
});
