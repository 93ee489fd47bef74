import { buildRail } from '@dev/samples/builders';

import { explainUplift } from '../working';

const INPUTS = {
  rails: [buildRail('EFTPOS', 40, 0.5), buildRail('CREDIT', 60, 1.5), buildRail('AMEX', 0, 2)],
  averageTransactionCents: 2000,
  scenario: 'NO_SURCHARGE',
  acquirerMarginPct: 0.6,
  caps: [{ rail: 'CREDIT', capPct: 0.3, capFixedCents: null }],
};

function listRows(fields = {}) {
  return explainUplift({ ...INPUTS, ...fields }, 'AUD').flatMap((step) => step.rows);
}

test('walks from the rails in use to an example price', () => {
  expect(listRows().map((row) => row.value)).toEqual([
    '0.2000%',
    '0.9000%',
    '1.1000%',
    '1.1000%',
    '98.9000%',
    '1.1122%',
    '$20.22',
  ]);
});

test('shows a fixed fee against the average sale', () => {
  const [row] = listRows({ rails: [buildRail('DEBIT', 100, 1, { fixedFeeCents: 10 })] });

  expect(row).toMatchObject({ hint: '100% of sales × (1.00% + $0.10 ÷ $20.00)', value: '1.5000%' });
});

test('subtracts the saving from the caps', () => {
  expect(listRows({ includeCaps: true })).toContainEqual({
    label: 'Saved by the caps',
    value: '−0.3600%',
  });
});

test('names all card costs when the plan covers them', () => {
  expect(listRows({ coversAllCardCosts: true })).toContainEqual({
    label: 'All card costs',
    value: '1.1000%',
  });
});

test('gives no example price when no rise is needed', () => {
  expect(listRows({ scenario: 'SURCHARGE' }).at(-1)).toMatchObject({
    label: 'Price rise',
    value: '0.0000%',
  });
});
