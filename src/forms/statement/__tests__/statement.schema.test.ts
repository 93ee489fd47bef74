import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { buildStatement } from '@test/support/statement-builder';

import { toStatementDraft, toStatementFormValues } from '../statement.mapping';
import { statementSchema } from '../statement.schema';

const VALID_VALUES = toStatementFormValues(buildStatement());

/** Returns each error as `path: message`, with array indexes in dot notation. */
function listErrors(changes): string[] {
  try {
    statementSchema.validateSync({ ...VALID_VALUES, ...changes }, { abortEarly: false });
    return [];
  } catch (error) {
    return error.inner.map(({ path, message }) => `${path.replace(/\[(\d)]/, '.$1')}: ${message}`);
  }
}

function parseDraft(changes) {
  return toStatementDraft(statementSchema.validateSync({ ...VALID_VALUES, ...changes }));
}

/** Fills the first rails, starting with eftpos. */
function fillRails(...railTexts) {
  const rails = VALID_VALUES.rails.map((rail, index) => ({ ...rail, ...railTexts[index] }));
  return { hasRails: true, rails };
}

test.each([
  [{ periodStart: '31/11/2026' }, 'periodStart: Enter a real date, day first, such as 1/11/2026.'],
  [{ periodEnd: '31/10/2026' }, 'periodEnd: The last day can’t be before the first.'],
  [{ turnover: '0' }, 'turnover: Enter an amount above 0, such as 50,000.'],
  [{ totalFees: '50,000.01' }, 'totalFees: Fees can’t be more than your card turnover.'],
  [{ transactionCount: '0' }, 'transactionCount: Enter a whole number above 0.'],
  [{ transactionCount: '2.5' }, 'transactionCount: Enter a whole number above 0.'],
  [{ benchmarkRate: '1.2' }, 'benchmarkSource: Say where this rate comes from.'],
  [{ benchmarkSource: 'Quote' }, 'benchmarkRate: Enter the rate, or clear its source.'],
  [{ benchmarkRate: '12', benchmarkSource: 'Quote' }, 'benchmarkRate: Enter a rate from 0 to 10%.'],
])('rejects %j', (changes, expectedError) => {
  expect(listErrors(changes)).toEqual([expectedError]);
});

test.each([
  { periodEnd: '1/11/2026' },
  { totalFees: '0' },
  { totalFees: '50,000' },
  { benchmarkRate: ' ', benchmarkSource: ' ' },
])('accepts %j', (changes) => {
  expect(listErrors(changes)).toEqual([]);
});

test.each(['50,000', '$50,000.00', '50000'])('reads "%s" as fifty thousand', (turnover) => {
  expect(parseDraft({ turnover }).turnoverCents).toBe(5_000_000);
});

describe('rail figures', () => {
  it('accepts figures that add up to exactly the totals', () => {
    const rails = fillRails({ fees: '250', sales: '20,000' }, { fees: '500', sales: '30,000' });

    expect(listErrors(rails)).toEqual([]);
  });

  it('reports fees above the total at the field that passes it', () => {
    expect(listErrors(fillRails({ fees: '500' }, { fees: '250.01' }, { fees: '1' }))).toEqual([
      'rails.1.fees: These add up to more than your total fees.',
    ]);
  });

  it('reports sales above the turnover', () => {
    expect(listErrors(fillRails({ sales: '50,000.01' }))).toEqual([
      'rails.0.sales: These add up to more than your card turnover.',
    ]);
  });

  it('reports fees above their own sales', () => {
    expect(listErrors(fillRails({ fees: '700', sales: '7' }))).toEqual([
      'rails.0.fees: These fees are more than their sales.',
    ]);
  });

  it('omits blank rails and keeps a fee of 0', () => {
    expect(parseDraft(fillRails({}, { fees: '0' })).rails).toEqual([
      { kind: 'DEBIT', feesCents: 0, salesCents: null },
    ]);
  });

  it('ignores them while the split is switched off', () => {
    const values = { ...fillRails({ fees: 'abc' }, { fees: '9,000' }), hasRails: false };

    expect(parseDraft(values).rails).toEqual([]);
  });
});

test.each(CAFE_STATEMENTS)('round-trips the statement from $periodStart', (statement) => {
  expect(parseDraft(toStatementFormValues(statement))).toEqual(statement);
});
