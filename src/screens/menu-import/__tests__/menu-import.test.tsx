import { screen } from '@testing-library/react-native';
import { SAMPLE_CAFE, SAMPLE_WINE_BAR } from '@dev/samples/venues';
import {
  chooseFile,
  confirmImport,
  continueToStep,
  prepareImport,
} from '@test/support/import-files';
import { renderMenuEditor } from '@test/support/menu-editor';
import { renderVenue } from '@test/support/render-app';
import { fillField, pressButton, pressControl, selectOption } from '@test/support/user-actions';

import { getMenu } from '@/database/menu.repository';
import { MAX_FILE_SIZE_BYTES } from '@/domain/import/limits';

const MENU_CSV = 'Name,Size,Price\nLatte,Small,5.00\nLatte,Large,6.20\nPie,,7.50';

async function openImport() {
  const app = await renderVenue({ venue: SAMPLE_CAFE });
  await pressButton(/Import CSV/);
  await screen.findByText('Step 1 of 5');
  return app;
}

async function openFile(content) {
  const app = await openImport();
  await chooseFile(app.services, content);
  await screen.findByText('Step 2 of 5');
  return app;
}

describe('picking a file', () => {
  test('stays on the first step when the picker is cancelled', async () => {
    await openImport();

    await pressButton('Choose file');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });

  test('shows a busy state while the file is read', async () => {
    const { services } = await openImport();

    await chooseFile(services, MENU_CSV, { readBytes: () => new Promise(() => undefined) });

    expect(screen.getByText('Reading your file')).toBeOnTheScreen();
  });

  test('refuses an oversized file without reading it', async () => {
    const { services } = await openImport();
    const readBytes = jest.fn();

    await chooseFile(services, '', { sizeBytes: MAX_FILE_SIZE_BYTES + 1, readBytes });

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('names the cause when the file cannot be read', async () => {
    const { services } = await openImport();

    await chooseFile(services, '', { readBytes: () => Promise.reject(new Error('ENOENT')) });

    expect(await screen.findByText('This file couldn’t be opened')).toBeOnTheScreen();
  });

  test('accepts another file after an empty one', async () => {
    const { services } = await openImport();
    await chooseFile(services, '');
    await screen.findByText('This file has no menu rows');

    await chooseFile(services, MENU_CSV);

    expect(await screen.findByText('Step 2 of 5')).toBeOnTheScreen();
  });
});

describe('columns', () => {
  test('shows each guessed column with values from the file', async () => {
    await openFile(MENU_CSV);

    expect(screen.getByRole('button', { name: 'Price: Price' })).toHaveTextContent(
      /5\.00 · 6\.20 · 7\.50/,
    );
  });

  test('asks for the name and price columns that it does not recognise', async () => {
    await openFile('Ruoka;Hinta\nLohikeitto;14,50');

    await pressButton('Choose the name column');
    await pressControl('radio', /Ruoka/);
    await pressButton('Choose the price column');
    await pressControl('radio', /Hinta/);
    await continueToStep(3);

    expect(await screen.findByText('$14.50')).toBeOnTheScreen();
  });

  test('reads the columns that are marked as size prices', async () => {
    await openFile('Name,Solo,Doppio\nEspresso,3.50,4.50');

    await pressButton('Size prices: no column');
    await pressControl('switch', 'Solo');
    await pressControl('switch', 'Doppio');
    await pressButton('Done');
    await continueToStep(3);

    expect(await screen.findByText('Solo $3.50 · Doppio $4.50')).toBeOnTheScreen();
  });

  test('guesses again from another header row', async () => {
    await openFile('Name,Price,SKU\nDish,Menu price\nPie,7.50');

    await pressButton(/lunch\.csv/);
    await selectOption('Row of headings', 'Row 2: Dish · Menu price');
    await pressButton('Apply');

    expect(await screen.findByRole('button', { name: 'Name: Dish' })).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('lists a skipped row that comes after the first 20', async () => {
    const rows = Array.from({ length: 25 }, (_, index) => `Dish ${index},5.00`);
    await openFile(['Name,Price', ...rows, 'Oysters,market price'].join('\n'));
    await continueToStep(3);

    await pressControl('radio', 'Skipped 1');

    expect(await screen.findByText('“market price” is not a price.')).toBeOnTheScreen();
  });

  test('leads only back to the columns when the file yields no item', async () => {
    await openFile('Name,Price\nLatte,abc');

    await continueToStep(3);

    expect(screen.getByRole('button', { name: 'Check the columns' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

describe('going back', () => {
  test('keeps the columns, back to the first step', async () => {
    await openFile(MENU_CSV);
    await pressButton('Category: no column');
    await pressControl('radio', /^Size/);
    await continueToStep(3);

    await pressButton('Back');
    await pressButton('Back');
    await continueToStep(2);

    expect(screen.getByRole('button', { name: 'Category: Size' })).toBeOnTheScreen();
  });

  test('keeps the name of the new menu', async () => {
    await openFile(MENU_CSV);
    await continueToStep(3);
    await continueToStep(4);
    await fillField('Name of the new menu', 'Winter');

    await pressButton('Back');
    await continueToStep(4);

    expect(screen.getByLabelText('Name of the new menu')).toHaveDisplayValue('Winter');
  });
});

describe('target', () => {
  test('needs a name for a new menu', async () => {
    await openFile(MENU_CSV);
    await continueToStep(3);
    await continueToStep(4);
    await fillField('Name of the new menu', ' ');

    await pressButton('Continue');

    expect(await screen.findByText('Enter a name for this menu.')).toBeOnTheScreen();
  });

  test('says before appending how many names the menu already has', async () => {
    const { services } = await renderVenue({ venue: SAMPLE_CAFE });

    await prepareImport(services, MENU_CSV, 'Add to a menu');

    expect(
      await screen.findByText(/^1 of these names is already on the menu\.\s*$/),
    ).toBeOnTheScreen();
  });

  test('says before replacing how many items the chosen menu loses', async () => {
    const { services } = await renderVenue({ venue: SAMPLE_WINE_BAR });
    await prepareImport(services, MENU_CSV, 'Replace a menu');
    await pressButton('Back');

    await pressControl('radio', /Bar snacks/);
    await continueToStep(5);

    expect(await screen.findByText(/^Deletes the 3 items on this menu\.\s*$/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('leaves the old menu whole when a replace fails midway', async () => {
    const { services, connection, database, menuIds } = await renderVenue({ venue: SAMPLE_CAFE });
    const loadMenu = () =>
      database.runTransaction((transaction) => getMenu(transaction, menuIds[0]));
    const expectedMenu = await loadMenu();
    await prepareImport(services, MENU_CSV, 'Replace a menu');
    connection.failNextWrite(/INSERT INTO variants/);

    await pressButton('Replace with 2 items');

    expect(await screen.findByText(/The import could not be saved/)).toBeOnTheScreen();
    expect(await loadMenu()).toEqual(expectedMenu);
  });

  test('creates a new menu once when the first attempt fails', async () => {
    const { services, connection, countRows } = await renderVenue({ venue: SAMPLE_CAFE });
    await prepareImport(services, MENU_CSV);
    connection.failNextWrite(/INSERT INTO variants/);
    await pressButton('Import 2 items');

    await confirmImport();

    expect(await countRows('menus')).toBe(SAMPLE_CAFE.menus.length + 1);
  });

  test('leads from the summary to the imported menu', async () => {
    const { services } = await renderVenue({ venue: SAMPLE_CAFE });
    await prepareImport(services, MENU_CSV);
    await confirmImport();

    await pressButton('Open menu');

    expect(await screen.findByText('Pie')).toBeOnTheScreen();
    expect(screen.queryByText('Import finished')).toBeNull();
  });

  test('adds to the menu that it was opened from, and returns there', async () => {
    const { services } = await renderMenuEditor({ items: [] });
    await prepareImport(services, MENU_CSV);
    await confirmImport();

    await pressButton('Open menu');

    expect(await screen.findByText('Pie')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Menu options', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});
