import { test } from '../support/app-driver';

test('settings, and deleting all data @extreme', async ({ app }) => {
  await app.launchWithSamples();
  await app.press('Settings', 'tab');
  await app.select('Default rounding', 'Up to 50c');
  await app.capture('settings');
  await app.scrollTo(/^Version/);
  await app.capture('settings-scrolled');
  await app.press(/Delete all data/);
  await app.expectText('Deletes 3 venues');
  await app.capture('settings-delete');
  await app.setFault('database-write');
  await app.press('Delete everything');
  await app.expectText('Nothing was removed');
  await app.capture('settings-delete-failed');
  await app.setFault('');
  await app.press('Delete everything');
  await app.expectText('All data deleted');
  await app.expectText('No venues yet');
  await app.capture('settings-deleted');
});
