import {
  canConfirmRow,
  countDuplicateRows,
  createMenuItems,
  hasAnyPrice,
  rateConfidence,
} from '../price-review';

function buildRow(fields) {
  return { id: '1', name: 'Latte', priceCents: 500, confidence: 0.9, status: 'PENDING', ...fields };
}

test('names without prices do not count as a price found', () => {
  expect(hasAnyPrice([buildRow({ priceCents: null })])).toBe(false);
});

test('one priced candidate counts as a price found', () => {
  expect(hasAnyPrice([buildRow({ priceCents: null }), buildRow({ priceCents: 0 })])).toBe(true);
});

test.each([
  ['a name and a price', {}, true],
  ['a price of zero', { priceCents: 0 }, true],
  ['no price', { priceCents: null }, false],
  ['a blank name', { name: ' ' }, false],
])('whether a row with %s can be confirmed', (_, fields, expected) => {
  expect(canConfirmRow(buildRow(fields))).toBe(expected);
});

test.each([
  [0.794, { confidencePct: 79, isReliable: false }],
  [0.795, { confidencePct: 80, isReliable: true }],
])('rates the confidence %d by its rounded percentage', (confidence, expected) => {
  expect(rateConfidence(confidence)).toEqual(expected);
});

test('creates items from the confirmed rows only', () => {
  const rows = ['PENDING', 'CONFIRMED', 'REJECTED'].map((status) =>
    buildRow({ name: status, status }),
  );

  expect(createMenuItems(rows, 'Coffee')).toMatchObject([
    { category: 'Coffee', name: 'CONFIRMED', priceCents: 500 },
  ]);
});

test('counts duplicate names regardless of letter case and accents', () => {
  const rows = [{ name: 'ACAI BOWL' }, { name: 'Muffin' }];

  expect(countDuplicateRows(rows, [{ name: 'Açaí bowl' }, { name: 'Toast' }])).toBe(1);
});
