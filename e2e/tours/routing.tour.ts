import { test, type AppDriver } from '../support/app-driver';

async function openRouting(app: AppDriver, venueName: RegExp) {
  await app.press(venueName);
  await app.press('Menus', 'tab');
  await app.press(/Routing and caps/);
}

test('routing for the sample café', async ({ app }) => {
  await app.launchWithSamples();
  await openRouting(app, /Wattle Street Café/);
  await app.expectText('From least-cost routing alone');
  await app.capture('routing-no-margin');
  await app.press('Add your margin');
  await app.capture('routing-margin-sheet');
  await app.fill('Margin, of card sales', '30');
  await app.press('Save');
  await app.expectText('Enter a rate from 0 to 10%.');
  await app.capture('routing-margin-invalid');
  await app.fill('Margin, of card sales', '0.3');
  await app.press('Save');
  await app.expectText('$11,183');
  await app.capture('routing');
  await app.press('Show working');
  await app.capture('routing-working-sheet');
  await app.press('Close');
  await app.scrollTo('Your figures');
  await app.capture('routing-figures');
  await app.press(/Dual-network cards/);
  await app.capture('routing-dual-network-sheet');
});

test('routing for a General venue with nothing to save', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Harbour Wine Bar/);
  await app.press('Edit venue');
  await app.select('Region', 'General');
  await app.press('Save venue');
  await app.press(/Routing and caps/);
  await app.press('Least-cost routing is already on', 'switch');
  await app.expectText('No saving found');
  await app.scrollTo('Yearly saving');
  await app.capture('routing-general');
});

test('routing without a payment mix', async ({ app }) => {
  await app.launchWithSamples();
  await openRouting(app, /Kōwhai Kitchen/);
  await app.expectText('See what lower fees could save');
  await app.capture('routing-empty');
});

test('routing and the cap table when they fail to load', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.expectText('$1,979');
  await app.setFault('database-stall');
  await app.press(/Routing and caps/);
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('routing-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('routing-failed');
  await app.setFault('');
  await app.press('Try again');
  await app.expectText('Your figures');
  await app.setFault('database-read');
  await app.press(/Edit the caps/);
  await app.expectText('This didn’t load');
  await app.capture('cap-table-failed');
});

test('editing the cap table', async ({ app }) => {
  await app.launchWithSamples();
  await openRouting(app, /Wattle Street Café/);
  await app.press(/Edit the caps/);
  await app.expectText('In effect');
  await app.capture('cap-table');
  await app.press('Add cap');
  await app.fill('Starts on', '1/10/2026');
  await app.press('Save cap');
  await app.expectText('already has a cap');
  await app.capture('cap-table-invalid');
  await app.select('Card type', 'Other cards');
  await app.fill('Cap, of each sale', '1');
  await app.fill('Starts on', '1/4/2099');
  await app.press('Save cap');
  await app.expectText('Starting later');
  await app.capture('cap-table-edited');
  await app.press('Restore default caps');
  await app.capture('cap-table-restore-dialog');
  await app.press('Cancel');
  await app.press(/^Credit/);
  await app.capture('cap-table-edit-sheet');
  await app.press('Delete cap');
  await app.capture('cap-table-delete-dialog');
});

test('an empty cap table', async ({ app }) => {
  await app.launchWithSamples();
  await openRouting(app, /Wattle Street Café/);
  await app.press(/Edit the caps/);
  for (const capName of [/^eftpos/, /^Debit/, /^Credit/]) {
    await app.press(capName);
    await app.press('Delete cap');
    await app.press('Delete');
  }
  await app.expectText('No caps');
  await app.capture('cap-table-empty');
});

test('routing with large amounts @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await openRouting(app, /The Grand Esplanade/);
  await app.expectText('You could save');
  await app.capture('routing-extreme');
  await app.press('Show working');
  await app.capture('routing-working-extreme');
  await app.press('Close');
  await app.scrollTo('Your rates, now');
  await app.capture('routing-rates-extreme');
  await app.press(/Edit the caps/);
  await app.press(/^Debit/);
  await app.capture('cap-table-extreme');
});
