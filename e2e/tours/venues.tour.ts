import { test } from '../support/app-driver';

test('a new venue', async ({ app }) => {
  await app.launch();
  await app.expectText('No venues yet');
  await app.capture('venues-empty');
  await app.press('Add venue');
  await app.capture('venue-form-new');
  await app.press('Save venue');
  await app.expectText('Enter your venue’s name.');
  await app.capture('venue-form-invalid');
  await app.fill('Venue name', 'Corner Café');
  await app.fill('Monthly card turnover', '50,000');
  await app.press('Back');
  await app.capture('venue-form-discard');
  await app.press('Keep editing');
  await app.setFault('database-write');
  await app.press('Save venue');
  await app.expectText('could not be saved');
  await app.capture('venue-form-failed');
  await app.setFault('');
  await app.press('Save venue');
  await app.expectText('Three steps to new prices');
  await app.capture('venue-menus-new');
  await app.press('New menu');
  await app.capture('venue-menus-name-sheet');
});

test('the sample venues', async ({ app }) => {
  await app.launchWithSamples();
  await app.capture('venues');
  await app.press(/Harbour Wine Bar/);
  await app.press('Plan new prices');
  await app.capture('venue-menus-choose-sheet');
  await app.press('Close');
  await app.press('Back');
  await app.press(/Wattle Street Café/);
  await app.expectText('$1,979');
  await app.capture('venue-menus');
  await app.press('Edit venue');
  await app.press('Delete venue');
  await app.expectText('Deletes 1 menu');
  await app.capture('venue-form-delete');
});

test('a venue that loads slowly, then fails', async ({ app }) => {
  await app.launchWithSamples();
  await app.setFault('database-stall');
  await app.press(/Wattle Street Café/);
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('venue-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('venue-failed');
});

for (const [fault, title] of [
  ['database-open', 'Your data could not be opened'],
  ['database-newer', 'Update Tillmark to continue'],
]) {
  test(`start-up with the fault ${fault}`, async ({ app }) => {
    await app.launch();
    await app.setFault(fault);
    await app.page.reload();
    await app.expectText(title);
    await app.capture(`startup-${fault}`);
  });
}

test('a venue with long names @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.capture('venues-extreme');
  await app.press(/The Grand Esplanade/);
  await app.expectText('a month');
  await app.capture('venue-menus-extreme');
});
