import { test, type AppDriver } from '../support/app-driver';

async function openStatementTab(app: AppDriver, venueName: RegExp) {
  await app.press(venueName);
  await app.press('Statement', 'tab');
}

async function fillTotals(app: AppDriver, turnover: string, totalFees: string) {
  await app.press('Last month');
  await app.fill('Card turnover', turnover);
  await app.fill('Total fees', totalFees);
  await app.fill('Number of sales', '2,500');
}

async function chooseStatement(app: AppDriver, period: RegExp) {
  await app.press(/choose statement/);
  await app.press(period, 'radio');
}

async function editStatement(app: AppDriver, textsByLabel: Record<string, string>) {
  await app.press(/^Edit statement/);
  for (const [label, text] of Object.entries(textsByLabel)) await app.fill(label, text);
  await app.press('Save statement');
  await app.expectText('Effective rate on card sales');
}

test('the sample café’s statements', async ({ app }) => {
  await app.launchWithSamples();
  await openStatementTab(app, /Wattle Street Café/);
  await app.expectText('+0.33 points');
  await app.capture('statement');
  await app.scrollTo('Where $2,084.50 went');
  await app.capture('statement-breakdown');
  await app.scrollTo('Your rate over time');
  await app.capture('statement-trend');
  await app.press(/choose statement/);
  await app.capture('statement-picker-sheet');
  await app.press(/Sep 2026/, 'radio');
  await app.scrollTo('Where $2,118.60 went');
  await app.capture('statement-breakdown-estimate');
  await chooseStatement(app, /Oct 2026/);
  await app.scrollTo('Where $2,087.10 went');
  await app.capture('statement-breakdown-rates');
  await app.press(/^Use these figures/);
  await app.capture('statement-figures-sheet');
  await app.setFault('database-write');
  await app.press('Update my figures');
  await app.expectText('could not be updated');
  await app.capture('statement-figures-failed');
  await app.setFault('');
  await app.press('Update my figures');
  await app.expectText('Your rates match this statement.');
  await app.scrollTo('Against your payment mix');
  await app.capture('statement-mix-matches');
});

test('an edited statement', async ({ app }) => {
  await app.launchWithSamples();
  await openStatementTab(app, /Wattle Street Café/);
  await app.press(/^Edit statement/);
  await app.expectText('1.32% of card sales');
  await app.capture('statement-entry-edit');
  await app.scrollTo('Split by card type');
  await app.capture('statement-entry-card-types');
  await app.fill('Credit fees', '7,491.20');
  await app.press('Save statement');
  await app.expectText('These add up to more than your total fees.');
  await app.capture('statement-entry-card-types-invalid');
  await app.press('Delete statement');
  await app.capture('statement-entry-delete');
  await app.press('Delete');
  await chooseStatement(app, /Sep 2026/);
  await editStatement(app, { 'Benchmark rate': '1.42' });
  await app.capture('statement-at-benchmark');
  await editStatement(app, { 'Total fees': '1,600' });
  await app.capture('statement-below-benchmark');
  await app.scrollTo('Against your payment mix');
  await app.capture('statement-mix-above-fees');
  await editStatement(app, { 'Total fees': '12,000' });
  await app.press(/^Use these figures/);
  await app.expectText('These figures can’t be used.');
  await app.capture('statement-figures-refused');
});

test('a first statement, without a payment mix', async ({ app }) => {
  await app.launchWithSamples();
  await openStatementTab(app, /Kōwhai Kitchen/);
  await app.expectText('What do cards really cost you?');
  await app.capture('statement-empty');
  await app.press('Add statement');
  await app.expectText('Totals');
  await app.capture('statement-entry-new');
  await app.fill('First day', '31/11/2026');
  await app.fill('Card turnover', '500');
  await app.fill('Total fees', '750');
  await app.press('Save statement');
  await app.expectText('Fees can’t be more than your card turnover.');
  await app.capture('statement-entry-invalid');
  await fillTotals(app, '50,000', '750');
  await app.setFault('database-write');
  await app.press('Save statement');
  await app.expectText('could not be saved');
  await app.capture('statement-entry-save-failed');
  await app.setFault('');
  await app.press('Save statement');
  await app.expectText('Add a benchmark');
  await app.capture('statement-no-benchmark');
  await app.press('Add a benchmark');
  await app.capture('statement-benchmark-sheet');
  await app.press('Close');
  await app.press(/^Use these figures/);
  await app.fill('Cash share', '10');
  await app.capture('statement-one-rate-sheet');
  await app.press('Preview changes');
  await app.expectText('Card rates');
  await app.capture('statement-figures-first-mix');
});

test('statements that load slowly, then fail', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.expectText('All-day menu');

  async function captureLoadFailure(name: string, openScreen: () => Promise<void>) {
    await app.setFault('database-stall');
    await openScreen();
    await app.page.getByRole('progressbar').waitFor();
    await app.capture(`${name}-loading`);
    await app.setFault('database-read');
    await app.expectText('This didn’t load');
    await app.capture(`${name}-failed`);
    await app.setFault('');
    await app.press('Try again');
  }

  await captureLoadFailure('statement', () => app.press('Statement', 'tab'));
  await app.expectText('+0.33 points');
  await captureLoadFailure('statement-entry', () => app.press(/^Edit statement/));
});

test('statements with large amounts @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await openStatementTab(app, /The Grand Esplanade/);
  await app.expectText('a year more');
  await app.capture('statement-extreme');
  await app.scrollTo('Fees in a year at this rate');
  await app.capture('statement-breakdown-extreme');
  await app.press(/^Use these figures/);
  await app.capture('statement-figures-extreme');
  await app.press('Close');
  await app.press(/^Edit statement/);
  await app.expectText('Totals');
  await app.capture('statement-entry-extreme');
  await app.scrollTo('Split by card type');
  await app.capture('statement-entry-card-types-extreme');
  await app.press('Back');

  const periods = [
    ['1/6/2026', '30/6/2026', '251,000'],
    ['1/7/2026', '31/7/2026', '262,000'],
    ['1/8/2026', '31/8/2026', '219,000'],
    ['1/9/2026', '31/10/2026', '228,000'],
    ['15/12/2026', '14/1/2027', '204,000'],
  ] as const;
  for (const [firstDay, lastDay, totalFees] of periods) {
    await app.press(/^Add statement/);
    await fillTotals(app, '9,876,543', totalFees);
    await app.fill('First day', firstDay);
    await app.fill('Last day', lastDay);
    await app.press('Save statement');
    await app.expectText('Effective rate on card sales');
  }
  await app.capture('statement-long-period-extreme');
  await app.scrollTo('Your rate over time');
  await app.capture('statement-trend-extreme');
});
