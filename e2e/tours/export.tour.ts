import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

import { test, type AppDriver } from '../support/app-driver';

/** Starts on a screen with a "Plan new prices" button, and ends on the saved plan. */
async function savePlan(app: AppDriver, choice: RegExp) {
  await app.press('Plan new prices');
  await app.press(choice, 'radio');
  await app.press('Save plan');
  await app.expectText('Start a new plan from this');
}

/** Captures the screen once the toast of an earlier step has gone. */
async function captureWithoutToast(app: AppDriver, name: string) {
  await expect(app.page.getByText(/^(Plan saved|Scone added)/)).toBeHidden();
  await app.capture(name);
}

async function launchCafe(app: AppDriver) {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
}

test('export without a saved plan', async ({ app }) => {
  await launchCafe(app);
  await app.press(/^All-day menu/);
  await app.press('Export');
  await app.expectText('needs a saved plan');
  await app.capture('export-no-plan');
  await app.setFault('sharing');
  await app.press('Share menu CSV');
  await app.expectText('could not be shared');
  await app.capture('export-share-failed');
});

test('export from a saved plan', async ({ app }) => {
  await launchCafe(app);
  await savePlan(app, /^Up to 50c/);
  await app.press('Export');
  await app.expectText('The plan’s old and new prices');
  await captureWithoutToast(app, 'export');

  const downloadPromise = app.page.waitForEvent('download');
  await app.press('Share till CSV');
  const csvText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csvText).toMatch(/^\ufeffSKU,name,variant,old price,new price\r\n00101,Flat white,Small/);

  await app.fill('Footer line (optional)', '10% surcharge on Sundays');
  const popupPromise = app.page.waitForEvent('popup');
  await app.press('Share PDF menu');
  await expect((await popupPromise).locator('footer')).toContainText('10% surcharge on Sundays');
});

test('export with several plans', async ({ app }) => {
  await launchCafe(app);
  for (const choice of [/^Keep surcharge/, /^Up to 10c/, /^Up to 50c/]) {
    await savePlan(app, choice);
    await app.press('Back');
  }
  await app.press(/^All-day menu/);
  await app.press('Export');
  await app.expectText('for comparison only');
  await captureWithoutToast(app, 'export-comparison-only');
  await app.press('Change plan');
  await app.capture('export-plan-sheet');
});

test('export after the menu changed', async ({ app }) => {
  await launchCafe(app);
  await savePlan(app, /^Up to 50c/);
  await app.press('Back');
  await app.press(/^All-day menu/);
  await app.press('Add item');
  await app.fill('Item name', 'Scone');
  await app.fill('Price', '4.50');
  await app.press('Save item');
  await app.press('Export');
  await app.expectText('The menu has changed');
  await captureWithoutToast(app, 'export-outdated');
});

test('export of an empty menu that loads slowly, then fails', async ({ app }) => {
  await launchCafe(app);
  await app.press('New menu');
  await app.fill('Menu name', 'Catering');
  await app.press('Create menu');
  await app.page.getByRole('button', { name: 'Menu options' }).waitFor();
  await app.setFault('database-stall');
  await app.press('Export');
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('export-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('export-failed');
  await app.setFault('');
  await app.press('Try again');
  await app.expectText('Nothing to export yet');
  await app.capture('export-empty');
});

test('export with long names @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await savePlan(app, /^Up to 10c/);
  await app.press('Back');
  await savePlan(app, /^Up to 50c/);
  await app.press('Export');
  await app.expectText('Till CSV');
  await captureWithoutToast(app, 'export-extreme');
  await app.scrollTo(/^PDF menu$/);
  await app.capture('export-files-extreme');
});
