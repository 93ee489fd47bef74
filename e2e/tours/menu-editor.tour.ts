import { expect } from '@playwright/test';

import { test, type AppDriver } from '../support/app-driver';

/** Longer than the long press that starts a drag. */
const HOLD_MS = 900;

async function openCafeMenu(app: AppDriver) {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.press(/^All-day menu/);
  await app.expectText('Flat white');
}

function getField(app: AppDriver, name: string) {
  return app.page.getByRole('textbox', { name, exact: true });
}

test('a menu typed from empty', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.press('New menu');
  await app.fill('Menu name', 'Specials');
  await app.press('Create menu');
  await app.expectText('Add your first item');
  await app.capture('menu-editor-empty');
  await app.press('Add item');
  await app.expectText('Add size');
  await app.capture('item-form-new');
  await app.press('Save item');
  await app.expectText('Enter a price.');
  await app.capture('item-form-invalid');
  await app.fill('Item name', 'Pumpkin soup');
  await app.fill('Price', '14.50');
  await app.fill('Category', 'Lunch');
  await app.setFault('database-write');
  await app.press('Save and add another');
  await app.expectText('could not be saved');
  await app.capture('item-form-failed');
  await app.setFault('');
  await app.press('Save and add another');
  await app.expectText('Pumpkin soup added');
  await app.capture('item-form-another');
  await app.press(/^Add size/);
  await expect(getField(app, 'Size 1 name')).toBeFocused();
  await app.press('Save item');
  await app.expectText('Name this size.');
  await app.capture('item-form-size-invalid');
  await app.press('Back');
  await app.press('Discard');
  await app.expectText('$14.50');
  await app.capture('menu-editor-one-item');
});

test('the sample menu', async ({ app }) => {
  await openCafeMenu(app);
  await app.capture('menu-editor');
  await app.press(/^Flat white/);
  await app.capture('menu-editor-expanded');
  await app.press('Delete Flat white');
  await app.capture('menu-editor-delete-item');
  await app.press('Cancel');
  await app.press('Edit Flat white');
  await app.expectText('Size 1');
  await app.capture('item-form-edit');
  await app.scrollTo('Extra 2');
  await app.capture('item-form-edit-end');
  await app.press('Back');
  await app.fill('Search items', 'egg');
  await app.expectText('Eggs Benedict');
  await app.capture('menu-editor-search');
  await app.fill('Search items', 'pizza');
  await app.expectText('No items match');
  await app.capture('menu-editor-no-matches');
  await app.press('Clear search');
  await app.press('Move Tea and cold drinks');
  await app.capture('menu-editor-move-category');
  await app.press('Move up');
  await app.press('Menu options');
  await app.capture('menu-editor-options');
  await app.press('Rename menu');
  await app.capture('menu-editor-rename');
  await app.press('Close');
  await app.press('Menu options');
  await app.press('Delete menu');
  await app.expectText('Deletes 32 items');
  await app.capture('menu-editor-delete-menu');
});

test('an item dragged down the list', async ({ app, page }) => {
  await openCafeMenu(app);
  const rows = page.getByRole('button', { name: /^(Flat white|Latte|Cappuccino)/ });
  const target = await rows.last().boundingBox();
  await rows.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.8, { steps: 30 });
  await app.capture('menu-editor-dragging');
  await page.mouse.up();
  await expect(rows).toHaveText([/^Latte/, /^Cappuccino/, /^Flat white/]);
});

test('weekly volumes entered in a run', async ({ app, page }) => {
  await openCafeMenu(app);
  await app.press(/^Weekly volumes/);
  await app.expectText('45 of 45 filled in');
  await app.capture('weekly-volumes');
  await app.fill('Flat white, all sizes, sold a week', '1000');
  await page.keyboard.press('Enter');
  await expect(getField(app, 'Flat white, Oat milk, sold a week')).toBeFocused();
  await app.fill('Flat white, Oat milk, sold a week', '2.5');
  await app.capture('weekly-volumes-invalid');
  await app.fill('Flat white, Oat milk, sold a week', '25');
  for (let pressCount = 0; pressCount < 20; pressCount++) await page.keyboard.press('Enter');
  await expect(getField(app, 'Sparkling water, sold a week')).toBeFocused();
  await app.setFault('database-write');
  await app.press('Save volumes');
  await app.expectText('could not be saved');
  await app.capture('weekly-volumes-failed');
  await app.setFault('');
  await app.press('Save volumes');
  await app.expectText('1,000 a week');
});

test('a menu that loads slowly, then fails', async ({ app, page }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.expectText('All-day menu');
  await app.setFault('database-stall');
  await app.press(/^All-day menu/);
  await page.getByRole('progressbar').waitFor();
  await app.capture('menu-editor-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('menu-editor-failed');
  await app.setFault('');
  await app.press('Try again');
  await app.expectText('Flat white');
});

test('a menu with long names @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await app.press(/^Weddings/);
  await app.expectText('Weekly volumes');
  await app.capture('menu-editor-extreme');
  await app.press(/^Weekly volumes/);
  await app.expectText('filled in');
  await app.capture('weekly-volumes-extreme');
  await app.press('Back');
  await app.press(/^Slow-roasted/);
  await app.scrollTo('Slow-roasted');
  await app.capture('menu-editor-extreme-expanded');
  await app.press(/^Edit Slow-roasted/);
  await app.expectText('Size 1');
  await app.capture('item-form-extreme');
  await app.press('Back');
  await app.press('Add item');
  await app.expectText('New item');
  await app.capture('item-form-extreme-new');
});
