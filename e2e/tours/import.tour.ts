import { readFileSync } from 'node:fs';

import { test, type AppDriver } from '../support/app-driver';
import { chooseFile } from '../support/menu-file';

const CAFE_CSV = readFileSync('test/fixtures/sample-cafe-menu.csv', 'utf8');

const TILL_CSV = `Item Name,Variation Name,SKU,Reporting Category,Price,Default Unit Cost
Flat white,Small,00101,Coffee,5.00,1.10
Flat white,Large,00103,Coffee,6.20,1.40
Gift card,Regular,00900,Retail,variable,
Cheese scone,Regular,00510,Cabinet,6.50,2.00
Lemon tart,Regular,00511,Cabinet,7.50/9.00,2.60
,,00512,Cabinet,4.00,1.00
Muffin,Regular,00504,Cabinet,6.00,1.80`;

const UNKNOWN_HEADERS_CSV =
  'Ruoka;Hinta;Huom\nLohikeitto;14,50;gluteeniton\nKorvapuusti;4,20;tuore';

/** The preview's SQLite runs as WebAssembly over the browser's storage, which is slow to write. */
const LARGE_WRITE_TIMEOUT_MS = 90_000;

async function openImport(app: AppDriver) {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.press(/Import CSV/);
}

async function continueToStep(app: AppDriver, stepNumber: number) {
  await app.press('Continue');
  await app.expectText(`Step ${stepNumber} of 5`);
}

test('a clean file into a new menu', async ({ app }) => {
  await openImport(app);
  await app.capture('import-file');
  await chooseFile(app, 'summer-menu.csv', CAFE_CSV);
  await app.expectText('Step 2 of 5');
  await app.capture('import-columns');
  await app.press('Back');
  await app.capture('import-file-open');
  await continueToStep(app, 2);
  await continueToStep(app, 3);
  await app.capture('import-preview');
  await continueToStep(app, 4);
  await app.capture('import-target-new');
  await app.fill('Name of the new menu', '');
  await app.press('Continue');
  await app.expectText('Enter a name for this menu.');
  await app.capture('import-target-invalid');
  await app.fill('Name of the new menu', 'Summer menu');
  await continueToStep(app, 5);
  await app.capture('import-confirm-new');
  await app.press('Import 32 items');
  await app.expectText('Every row came through.');
  await app.capture('import-summary');
});

test('a till file with skipped rows into an existing menu', async ({ app }) => {
  await openImport(app);
  await chooseFile(app, 'catalog-2027-01-08.csv', TILL_CSV);
  await app.press('Price: Price');
  await app.capture('import-column-sheet');
  await app.press('Close');
  await app.press('Size prices: no column');
  await app.capture('import-size-columns-sheet');
  await app.press('Done');
  await app.press(/catalog-2027-01-08\.csv/);
  await app.capture('import-layout-sheet');
  await app.press('Apply');
  await continueToStep(app, 3);
  await app.capture('import-preview-skipped');
  await continueToStep(app, 4);
  await app.press(/Add to a menu/, 'radio');
  await continueToStep(app, 5);
  await app.expectText('already on the menu');
  await app.capture('import-confirm-append');
  await app.press('Back');
  await app.press(/Replace a menu/, 'radio');
  await app.capture('import-target-replace');
  await continueToStep(app, 5);
  await app.expectText('Deletes the 32 items');
  await app.capture('import-confirm-replace');
  await app.setFault('database-write');
  await app.press('Replace with 3 items');
  await app.expectText('could not be saved');
  await app.capture('import-confirm-failed');
  await app.setFault('');
  await app.press('Replace with 3 items');
  await app.expectText('3 rows skipped');
  await app.capture('import-summary-skipped');
});

test('files that are refused, unknown or slow', async ({ app }) => {
  await openImport(app);
  await chooseFile(app, 'menu.pdf', '%PDF-1.7');
  await app.expectText('isn’t a spreadsheet');
  await app.capture('import-file-refused');
  await chooseFile(app, 'ruokalista.csv', UNKNOWN_HEADERS_CSV);
  await app.expectText('Which column has the names?');
  await app.capture('import-columns-unknown');
  await app.press('Choose the name column');
  await app.press(/Ruoka/, 'radio');
  await app.press('Choose the price column');
  await app.press(/Huom/, 'radio');
  await continueToStep(app, 3);
  await app.capture('import-preview-empty');
  await app.press('Check the columns');
  await app.press('Back');
  await app.setFault('file-stall');
  await chooseFile(app, 'summer-menu.csv', CAFE_CSV);
  await app.expectText('Reading your file');
  await app.capture('import-file-reading');
});

test('10,000 rows with long names @extreme', async ({ app }) => {
  const name = 'Slow-roasted lamb shoulder with pomegranate and smoked labneh';
  const rows = Array.from(
    { length: 10_000 },
    (_, index) =>
      `${name} ${index},Banquets for the whole table,${index % 3 === 1 ? 'market price' : '9999.99'},${index % 2 ? '' : '8888.88'}`,
  );
  const header = 'Product name,Category,Price [The Grand Esplanade Waterfront Dining Room],Large';
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await app.press(/Import CSV/);
  await chooseFile(
    app,
    'MLX4T7QZ0B9WD2_catalog_export_all_locations_2027-01-08-0312.csv',
    [header, ...rows].join('\n'),
  );
  await app.expectText('Step 2 of 5');
  await app.capture('import-columns-extreme');
  await continueToStep(app, 3);
  await app.capture('import-preview-extreme');
  await continueToStep(app, 4);
  await app.press(/Replace a menu/, 'radio');
  await app.capture('import-target-extreme');
  await continueToStep(app, 5);
  await app.expectText('Deletes the');
  await app.capture('import-confirm-extreme');
  await app.press(/^Replace with/);
  await app.page.getByText('3,333 rows skipped').waitFor({ timeout: LARGE_WRITE_TIMEOUT_MS });
  await app.capture('import-summary-extreme');
});
