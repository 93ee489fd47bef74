import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test, type AppDriver } from './support/app-driver';
import { chooseFile } from './support/menu-file';
import { takeMenuPhoto } from './support/menu-photo';

const MAX_TAP_COUNT = 20;

const TILL_CSV = `Item Name,Variation Name,SKU,Reporting Category,Price
Flat white,Small,00101,Coffee,5.00
Flat white,Large,00103,Coffee,6.20
Burger,Regular,00403,Lunch,20.00`;

/** Enters a venue whose cards cost 1.5% and which takes no cash, so it needs a 1.52% rise. */
async function addVenue(app: AppDriver, currency?: string) {
  await app.launch();
  await app.press('Add venue');
  await app.fill('Venue name', 'Corner Café');
  await app.fill('Monthly card turnover', '50,000');
  if (currency) {
    await app.select('Region', 'General');
    await app.fill('Currency', currency);
  }
  await app.press('Save venue');
  await app.press(/^Add your payment mix/);
  await app.press('One rate for all cards');
  await app.fill('Card rate', '1,5');
  await app.fill('Cash share', '0');
  await app.fill('Average sale', '18');
  await app.press('Save payment mix');
}

async function typeMenu(app: AppDriver) {
  await app.press(/^Add a menu/);
  await app.press('Create menu');
  await app.press('Add item');
  await app.fill('Item name', 'Burger');
  await app.fill('Price', '20');
  await app.fill('Sold a week', '100');
  await app.press('Save item');
}

async function importMenu(app: AppDriver) {
  await app.press('Import CSV');
  await chooseFile(app, 'catalog.csv', TILL_CSV);
  for (const stepNumber of [2, 3, 4]) {
    await app.expectText(`Step ${stepNumber} of 5`);
    await app.press('Continue');
  }
  await app.press('Import 2 items');
  await app.press('Open menu');
}

async function savePlan(app: AppDriver) {
  await app.expectText('Weekly volumes');
  await app.press('Plan new prices');
  await app.press('Save plan');
  await app.expectText('Send to your till');
}

async function downloadTillCsv(app: AppDriver) {
  await app.press('Export');
  const downloadPromise = app.page.waitForEvent('download');
  await app.press('Share till CSV');
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('a plan for a typed menu is still there after a reload', async ({ app, page }) => {
  await addVenue(app);
  await typeMenu(app);
  await savePlan(app);

  await app.launch();
  await app.press(/Corner Café/);
  await app.press(/^Main menu/);
  await app.press(/^Saved plans/);
  await app.press(/No surcharge · To the cent/);

  await expect(page.getByLabel(/^Burger, \$20\.00 to \$20\.30/)).toBeVisible();
});

test(`one flat rate and a till file give a saved plan within ${MAX_TAP_COUNT} taps`, async ({
  app,
}) => {
  await addVenue(app);
  await importMenu(app);
  await savePlan(app);

  // Choosing the file in the system's picker is one more tap.
  expect(app.tapCount + 1).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a photographed menu gives new prices for the till', async ({ app }) => {
  await addVenue(app);
  await app.press('Scan photo');
  await takeMenuPhoto(app);
  await app.press('Confirm Long black', 'checkbox');
  await app.press('Add 1 to menu');
  await app.press('Add 1 item');
  await savePlan(app);

  expect(await downloadTillCsv(app)).toContain(',Long black,,5.00,5.08');
});

test('a General venue plans in euros', async ({ app, page }) => {
  await addVenue(app, 'EUR');
  await typeMenu(app);
  await savePlan(app);

  await app.expectText('+€30.00 a week');
  await expect(page.getByText(/\$|GST/).filter({ visible: true })).toHaveCount(0);
});

test('the whole job requests nothing but the preview’s own files', async ({
  app,
  context,
  baseURL,
}) => {
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  app.page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  await addVenue(app);
  await importMenu(app);
  await savePlan(app);
  await downloadTillCsv(app);

  const isBundledFile = (url: string) =>
    ['/_expo/static/', '/assets/'].some((path) => url.startsWith(baseURL + path));
  expect(requestedUrls.filter((url) => !isBundledFile(url))).toEqual([`${baseURL}/`]);
});
