import { fireEvent, screen } from '@testing-library/react-native';
import { buildRail } from '@dev/samples/builders';
import { CAFE_STATEMENTS } from '@dev/samples/cafe-statements';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX } from '@dev/samples/venues';
import { renderVenue } from '@test/support/render-app';
import { buildStatement } from '@test/support/statement-builder';
import { fillField, pressButton, pressControl } from '@test/support/user-actions';

import { listStatements } from '@/database/statement.repository';
import { getVenue } from '@/database/venue.repository';

async function renderStatementTab(venueFields = {}) {
  const venue = {
    details: CAFE_DETAILS,
    paymentMix: CAFE_PAYMENT_MIX,
    statements: CAFE_STATEMENTS,
    ...venueFields,
  };
  const app = await renderVenue({ venue });
  await pressControl('tab', 'Statement');
  const read = (query) =>
    app.database.runTransaction((transaction) => query(transaction, app.venueId));
  return { ...app, loadVenue: () => read(getVenue), loadStatements: () => read(listStatements) };
}

function renderStatement(statementFields, venueFields = {}) {
  return renderStatementTab({ statements: [buildStatement(statementFields)], ...venueFields });
}

async function chooseStatement(period: RegExp) {
  await pressButton(/choose statement/);
  await pressControl('radio', period);
}

async function fillNewStatement() {
  await pressButton(/^Add statement/);
  await fillField('First day', '1 Aug 2026');
  await fillField('Last day', '2026-08-31');
  await fillField('Card turnover', '50,000');
  await fillField('Total fees', '750');
  await fillField('Number of sales', '2500');
}

async function fillBenchmarkSheet() {
  await pressButton('Add a benchmark');
  await fillField('Benchmark rate', '1.2');
  await fillField('Benchmark source', 'Quote');
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectShownPeriod(period: string) {
  const name = `${period}, choose statement`;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('the Statement tab', () => {
  it('names the numbers to have ready when there is no statement', async () => {
    await renderStatementTab({ statements: [] });

    await expectText('Card turnover');
    await expectText('Total fees');
    await expectText('Number of sales');
  });

  it('opens on the latest statement’s gap in points and in a year', async () => {
    await renderStatementTab();

    await expectText('+0.33 points');
    await expectText('$6,267 a year more');
  });

  it('shows the cost per sale, the average sale and the yearly fees', async () => {
    await renderStatementTab();

    await expectText('$0.24');
    await expectText('$18.50');
    await expectText('$25,014');
  });

  it.each([
    [1.5, 'level with the benchmark'],
    [1.6, '$600 a year less'],
  ])('compares 1.5 with a benchmark of %d', async (ratePct, expectedText) => {
    await renderStatement({ benchmark: { ratePct, source: 'Quote' } });

    await expectText(expectedText);
  });

  it('shows the gap once a missing benchmark is added', async () => {
    await renderStatement({});
    await fillBenchmarkSheet();

    await pressButton('Save benchmark');

    await expectText('+0.30 points');
  });

  it('keeps a typed benchmark when its write fails partway', async () => {
    const { connection, loadStatements } = await renderStatement({});
    await fillBenchmarkSheet();
    connection.failNextWrite(/DELETE FROM statement_rails/);

    await pressButton('Save benchmark');

    await expectText(/could not be saved/);
    expect(screen.getByLabelText('Benchmark rate')).toHaveDisplayValue('1.2');
    expect(await loadStatements()).toMatchObject([{ benchmark: null }]);
  });

  it('shows a card type’s own rate where its sales are known', async () => {
    await renderStatementTab();

    await chooseStatement(/Oct 2026/);

    await expectText('at 1.27%');
  });

  it('labels a split from the payment mix as an estimate', async () => {
    await renderStatement({});

    await expectText('Estimate');
  });

  it('asks for fees by card type when there is nothing to estimate from', async () => {
    await renderStatement({}, { paymentMix: undefined });

    await expectText('Add fees by card type');
  });

  it('shows what the payment mix explains and what is left over', async () => {
    await renderStatement({});

    await expectText('$626.92');
    await expectText('$123.08');
  });

  it('charts the rate of several statements', async () => {
    await renderStatementTab();

    await expectText('−0.10 points from Sep 2026 to Nov 2026');
  });

  it('has no chart for one statement', async () => {
    await renderStatement({});

    await expectShownPeriod('Nov 2026');
    expect(screen.queryByText('Your rate over time')).toBeNull();
  });

  it('returns to the latest statement when the venue is reopened', async () => {
    await renderStatementTab();
    await chooseStatement(/Sep 2026/);
    await pressButton('Back');

    await pressButton(/Wattle Street Café/);
    await pressControl('tab', 'Statement');

    await expectShownPeriod('Nov 2026');
  });
});

describe('Statement Entry', () => {
  it('fills both dates with last month and echoes them in words', async () => {
    await renderStatementTab();
    await pressButton(/^Add statement/);

    await pressButton('Last month');

    await expectText('Tue 1 December 2026');
    await expectText('Thu 31 December 2026');
  });

  it('starts with the previous benchmark', async () => {
    await renderStatementTab();

    await pressButton(/^Add statement/);

    expect(await screen.findByLabelText('Benchmark rate')).toHaveDisplayValue('0.99');
  });

  it('shows the results as the figures are typed', async () => {
    await renderStatementTab();

    await fillNewStatement();

    await expectText('1.50% of card sales');
    await expectText('$0.30 a sale · Gap +0.51 points');
  });

  it('shows the saved statement, although it is not the latest', async () => {
    await renderStatementTab();
    await fillNewStatement();

    await pressButton('Save statement');

    await expectShownPeriod('Aug 2026');
  });

  it('saves once on a double tap', async () => {
    const { countRows } = await renderStatementTab({ statements: [] });
    await fillNewStatement();
    const saveButton = screen.getByRole('button', { name: 'Save statement' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await expectShownPeriod('Aug 2026');
    expect(await countRows('statements')).toBe(1);
  });

  it('clears a message when the other field of its rule is corrected', async () => {
    await renderStatementTab();
    await pressButton(/^Edit statement/);
    await fillField('Total fees', '100');
    await pressButton('Save statement');
    await expectText('These add up to more than your total fees.');

    await fillField('Total fees', '2,100');

    expect(screen.queryByText('These add up to more than your total fees.')).toBeNull();
  });

  it('asks before discarding typed figures', async () => {
    await renderStatementTab();
    await fillNewStatement();

    await pressButton('Back');

    await expectText('Discard your changes?');
  });

  it('saves nothing and keeps the typed figures when an insert fails partway', async () => {
    const { connection, countRows } = await renderStatementTab({ statements: [] });
    await fillNewStatement();
    await pressControl('switch', 'Split by card type');
    await fillField('Debit fees', '300');
    connection.failNextWrite(/INSERT INTO statement_rails/);

    await pressButton('Save statement');

    await expectText(/could not be saved/);
    expect(screen.getByLabelText('Debit fees')).toHaveDisplayValue('300');
    expect(await countRows('statements')).toBe(0);
  });

  it('shows an edited figure on the tab', async () => {
    await renderStatementTab();
    await pressButton(/^Edit statement/);
    await fillField('Debit fees', '900');

    await pressButton('Save statement');

    await expectText('$900.00');
  });

  it('keeps the stored statement when an update fails partway', async () => {
    const { connection, loadStatements } = await renderStatementTab();
    const expectedStatements = await loadStatements();
    await pressButton(/^Edit statement/);
    await fillField('Total fees', '2,500');
    connection.failNextWrite(/INSERT INTO statement_rails/);

    await pressButton('Save statement');

    await expectText(/could not be saved/);
    expect(await loadStatements()).toEqual(expectedStatements);
  });

  it('shows the next statement after a deletion', async () => {
    await renderStatementTab();
    await pressButton(/^Edit statement/);
    await pressButton('Delete statement');

    await pressButton('Delete');

    await expectShownPeriod('Oct 2026');
  });

  it('keeps the statement when its deletion fails', async () => {
    const { connection, countRows } = await renderStatementTab();
    await pressButton(/^Edit statement/);
    await pressButton('Delete statement');
    connection.failNextWrite();

    await pressButton('Delete');

    await expectText(/could not be deleted/);
    expect(await countRows('statements')).toBe(3);
  });
});

describe('Use these figures', () => {
  it('previews the change without saving it', async () => {
    const { loadVenue } = await renderStatement({});

    await pressButton(/^Use these figures/);

    expect(screen.getByLabelText('Fees, of card sales: now 1.25%, after 1.50%')).toBeOnTheScreen();
    expect((await loadVenue()).paymentMix).toEqual(CAFE_PAYMENT_MIX);
  });

  it('updates the venue and its mix', async () => {
    const { loadVenue } = await renderStatement({});
    await pressButton(/^Use these figures/);

    await pressButton('Update my figures');

    await expectText('Your rates match this statement.');
    expect(await loadVenue()).toMatchObject({
      monthlyCardTurnoverCents: 5_000_000,
      paymentMix: { averageTransactionCents: 2000 },
    });
  });

  it('updates a Payments tab that is already open', async () => {
    await renderStatement({});
    await pressControl('tab', 'Payments');
    await pressControl('tab', 'Statement');
    await pressButton(/^Use these figures/);
    await pressButton('Update my figures');

    await pressControl('tab', 'Payments');

    expect(await screen.findByLabelText('Average sale')).toHaveDisplayValue('20.00');
  });

  it('changes nothing when the write fails partway', async () => {
    const { connection, loadVenue } = await renderStatement({});
    const expectedVenue = await loadVenue();
    await pressButton(/^Use these figures/);
    connection.failNextWrite(/INSERT INTO payment_rails/);

    await pressButton('Update my figures');

    await expectText(/could not be updated/);
    expect(await loadVenue()).toEqual(expectedVenue);
  });

  it.each([
    [{ totalFeesCents: 400_000 }, /Credit would cost 10.21%/],
    [{ totalFeesCents: 600_000 }, /Your fees come to 12.00% of card sales/],
    [{ transactionCount: 2 }, /Your average sale would be \$25,000.00/],
  ])('refuses %j with the reason', async (statementFields, expectedReason) => {
    await renderStatement(statementFields);

    await pressButton(/^Use these figures/);

    await expectText(expectedReason);
    expect(screen.queryByRole('button', { name: 'Update my figures' })).toBeNull();
  });

  it.each([
    ['no mix', undefined],
    ['a mix without card costs', { ...CAFE_PAYMENT_MIX, rails: [buildRail('CASH', 100)] }],
  ])('asks the one-rate questions first with %s', async (_, paymentMix) => {
    const { loadVenue } = await renderStatement({}, { paymentMix });
    await pressButton(/^Use these figures/);
    await fillField('Cash share', '20');
    await pressButton('Preview changes');

    await pressButton('Update my figures');

    await expectText('Your rates match this statement.');
    expect((await loadVenue()).paymentMix.rails).toContainEqual(buildRail('CASH', 20));
  });
});
