import { test, type AppDriver } from '../support/app-driver';
import { takeMenuPhoto } from '../support/menu-photo';

async function openCapture(app: AppDriver) {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.press('Scan photo');
}

test('a photo that cannot be taken or read', async ({ app }) => {
  await openCapture(app);
  await app.capture('photo-capture');
  await app.setFault('photo-denied');
  await app.press('Take photo');
  await app.capture('photo-capture-camera-denied');
  await app.press('Choose from library');
  await app.capture('photo-capture-library-denied');
  await app.setFault('recognition-stall');
  await takeMenuPhoto(app);
  await app.expectText('Reading your menu');
  await app.capture('photo-capture-reading');
  await app.setFault('database-write');
  await app.expectText('could not be saved');
  await app.capture('photo-capture-save-failed');
  await app.setFault('recognition-error');
  await takeMenuPhoto(app);
  await app.expectText('couldn’t read the photo');
  await app.capture('photo-capture-unreadable');
  await app.setFault('recognition-empty');
  await takeMenuPhoto(app);
  await app.expectText('No prices found');
  await app.capture('photo-capture-no-prices');
  await app.press('Type prices in');
  await app.capture('photo-capture-manual-sheet');
  await app.press('Continue');
  await app.expectText('New item');
});

test('a review, resumed after a reload and added to a menu', async ({ app }) => {
  await openCapture(app);
  await takeMenuPhoto(app);
  for (const name of ['Flat white', 'Long black', 'Sticky chai']) {
    await app.press(`Confirm ${name}`, 'checkbox');
  }
  await app.expectText('8 found · 3 confirmed');
  await app.capture('price-review');
  await app.press(/Check each price/);
  await app.capture('price-review-photo');
  await app.press('Zoom in');
  await app.page.mouse.move(100, 400);
  await app.page.mouse.down();
  await app.page.mouse.move(300, 400, { steps: 10 });
  await app.page.mouse.up();
  await app.press('Close photo');
  await app.press(/Check each price/);
  await app.capture('price-review-photo-zoomed');
  await app.press('Close photo');
  await app.press(/^Edit Iced latte/);
  await app.capture('price-review-edit-sheet');
  await app.fill('Price', '7');
  await app.press('Save item');
  await app.press('Delete Soup of the day');
  await app.expectText('Undo');
  await app.capture('price-review-deleted');
  await app.press('Add a missed item');
  await app.press('Save item');
  await app.capture('price-review-row-invalid');

  await app.launch();
  await app.press(/Wattle Street Café/);
  await app.expectText('3 of 7 confirmed');
  await app.capture('price-review-pending');
  await app.press(/^Discard scan/);
  await app.capture('price-review-discard');
  await app.press('Cancel');
  await app.press(/Finish reviewing prices/);
  await app.press('Add 3 to menu');
  await app.press('Coffee', 'radio');
  await app.capture('price-review-add-sheet');
  await app.select('Menu', 'New menu');
  await app.fill('New menu’s name', 'Drinks');
  await app.capture('price-review-add-sheet-new-menu');
  await app.press('Add 3 items');
  await app.expectText('3 items added');
  await app.capture('price-review-added');
});

test('a review that is emptied, loads slowly, then fails', async ({ app }) => {
  await openCapture(app);
  await takeMenuPhoto(app);
  for (let rowCount = 8; rowCount > 0; rowCount--) {
    await app.expectText(`${rowCount} found`);
    await app.page
      .getByRole('button', { name: /^Delete / })
      .filter({ visible: true })
      .first()
      .click();
  }
  await app.expectText('Nothing left to review');
  await app.capture('price-review-empty');
  await app.press('Back');
  await app.setFault('database-stall');
  await app.press(/Finish reviewing prices/);
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('price-review-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('price-review-failed');
});

test('a review with long names @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await app.press('Scan photo');
  await app.capture('photo-capture-extreme');
  await app.setFault('photo-denied');
  await app.press('Take photo');
  await app.capture('photo-capture-denied-extreme');
  await app.setFault('');
  await takeMenuPhoto(app);
  await app.press('Add a missed item');
  await app.fill('Item name', 'Scone');
  await app.fill('Price', '4.50');
  await app.press('Save item');
  await app.press(/^Edit Long black/);
  await app.fill('Item name', 'Slow-roasted Gippsland lamb shoulder with smoked eggplant jus');
  await app.fill('Price', '9999.99');
  await app.press('Save item');
  await app.press(/^Confirm Slow-roasted/, 'checkbox');
  await app.expectText('9 found · 1 confirmed');
  await app.capture('price-review-extreme');
  await app.press('Add 1 to menu');
  await app.capture('price-review-add-sheet-extreme');
});
