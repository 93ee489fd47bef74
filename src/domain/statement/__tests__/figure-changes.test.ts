import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX, SAMPLE_WINE_BAR } from '@dev/samples/venues';

import { listFigureChanges } from '../figure-changes';
import { deriveVenueFigures } from '../venue-figures';

const [SEPTEMBER, OCTOBER] = CAFE_STATEMENTS;

function listChanges(statement, paymentMix) {
  const figures = deriveVenueFigures(statement, paymentMix ?? CAFE_PAYMENT_MIX);
  return listFigureChanges({ ...CAFE_DETAILS, paymentMix }, figures);
}

test('compares the turnover, average sale, card rate and uplift', () => {
  expect(listChanges(SEPTEMBER, CAFE_PAYMENT_MIX).totals).toEqual([
    { label: 'Monthly turnover', before: '$157,800', after: '$149,200' },
    { label: 'Average sale', before: '$18.50', after: '$18.40' },
    { label: 'Fees, of card sales', before: '1.25%', after: '1.42%' },
    { label: 'Price rise needed', before: '+1.15%', after: '+1.31%' },
  ]);
});

test('omits cash and the rails without a share', () => {
  const labels = listChanges(SEPTEMBER, CAFE_PAYMENT_MIX).rates.map((change) => change.label);

  expect(labels).toEqual(['eftpos', 'Debit', 'Credit', 'Amex']);
});

test('shows a current fixed fee beside its rate', () => {
  expect(listChanges(SEPTEMBER, SAMPLE_WINE_BAR.paymentMix).rates[0].before).toBe('0.50% + $0.10');
});

test('omits the shares when none changes', () => {
  expect(listChanges(SEPTEMBER, CAFE_PAYMENT_MIX).shares).toEqual([]);
});

test('lists the shares when the statement sets them', () => {
  expect(listChanges(OCTOBER, CAFE_PAYMENT_MIX).shares[0]).toEqual({
    label: 'eftpos',
    before: '18.0%',
    after: '17.9%',
  });
});

test('has only the turnover to compare with for a venue without a mix', () => {
  const { totals, rates, shares } = listChanges(SEPTEMBER, null);

  const knownChanges = [...totals, ...rates, ...shares].filter(({ before }) => before !== null);

  expect(knownChanges.map((change) => change.label)).toEqual(['Monthly turnover']);
});
