import { formatCap, groupCapsByStatus } from '../cap-table';

const TODAY = '2027-01-08';

function buildCap(rail, effectiveFrom) {
  return {
    id: rail + effectiveFrom,
    rail,
    effectiveFrom,
    capPct: 1,
    capFixedCents: null,
    note: '',
  };
}

test('puts the latest started cap of a rail in effect, in any row order', () => {
  const [older, current, future] = ['2020-01-01', '2026-10-01', '2027-01-09'].map((date) =>
    buildCap('CREDIT', date),
  );

  expect(groupCapsByStatus([future, current, older], TODAY)).toEqual({
    IN_EFFECT: [current],
    FUTURE: [future],
    SUPERSEDED: [older],
  });
});

test('puts a cap in effect on its start date', () => {
  const cap = buildCap('DEBIT', TODAY);

  expect(groupCapsByStatus([cap], TODAY).IN_EFFECT).toEqual([cap]);
});

test('orders caps by rail, then by date', () => {
  const expectedCaps = [
    buildCap('EFTPOS', '2030-01-01'),
    buildCap('CREDIT', '2028-01-01'),
    buildCap('CREDIT', '2029-01-01'),
  ];

  expect(groupCapsByStatus([...expectedCaps].reverse(), TODAY).FUTURE).toEqual(expectedCaps);
});

test.each([
  [{ capPct: 0.16, capFixedCents: 8 }, '8c or 0.16%'],
  [{ capPct: 0.3, capFixedCents: null }, '0.30%'],
])('formats %j as %s', (cap, expectedText) => {
  expect(formatCap(cap)).toBe(expectedText);
});
