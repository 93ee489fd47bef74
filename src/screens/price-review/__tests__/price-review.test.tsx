import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { SAMPLE_WINE_BAR } from '@dev/samples/venues';
import { addConfirmedRows, renderPriceReview, toggleRow } from '@test/support/price-review';
import { renderVenue } from '@test/support/render-app';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '@test/support/user-actions';

const getCheckbox = (name) => screen.getByRole('checkbox', { name: `Confirm ${name}` });

describe('confirming', () => {
  test('starts with no row confirmed and nothing to add', async () => {
    await renderPriceReview();

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(8);
    expect(screen.getByRole('button', { name: 'Add to menu' })).toBeDisabled();
  });

  test('flags a row with a low confidence', async () => {
    await renderPriceReview();

    expect(screen.getByText('52% sure · check this one')).toBeOnTheScreen();
  });

  test('counts every one of several quick taps', async () => {
    await renderPriceReview();

    ['Flat white', 'Long black', 'Muffin'].map(getCheckbox).forEach((box) => fireEvent.press(box));

    expect(await screen.findByText('8 found · 3 confirmed')).toBeOnTheScreen();
  });

  test('withdraws a confirmation on a second tap', async () => {
    await renderPriceReview();
    await toggleRow('Muffin');

    await toggleRow('Muffin');

    expect(getCheckbox('Muffin')).not.toBeChecked();
  });

  test('asks for the price of a row that has none', async () => {
    await renderPriceReview();

    await toggleRow('Soup of the day');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
    expect(screen.getByText('8 found · 0 confirmed')).toBeOnTheScreen();
  });

  test('leaves the row unconfirmed when the write fails', async () => {
    const { connection } = await renderPriceReview();
    connection.failNextWrite();

    await toggleRow('Muffin');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getCheckbox('Muffin')).not.toBeChecked();
  });
});

describe('editing', () => {
  async function typePrice(text) {
    const app = await renderPriceReview();
    await pressButton(/^Edit Iced latte/);
    await fillField('Price', text);
    return app;
  }

  test('shows a corrected price in place of the reading and its confidence', async () => {
    await typePrice('7,00');

    await pressButton('Save item');

    expect(screen.getByLabelText('Edit Iced latte, $7.00, Typed by you')).toBeOnTheScreen();
  });

  test('keeps the confidence of a row saved unchanged', async () => {
    await typePrice('1');

    await pressButton('Save item');

    expect(screen.getByText('52% sure · check this one')).toBeOnTheScreen();
  });

  test.each(['', 'abc', '10000'])('refuses the price "%s"', async (text) => {
    await typePrice(text);

    await pressButton('Save item');

    expect(screen.getByText('Enter a price between $0.00 and $9,999.99.')).toBeOnTheScreen();
  });

  test('keeps the typed price when the write fails', async () => {
    const { connection } = await typePrice('7');
    connection.failNextWrite();

    await pressButton('Save item');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('7');
  });

  test('adds a missed row unconfirmed', async () => {
    await renderPriceReview();
    await pressButton('Add a missed item');
    await fillField('Item name', 'Banana bread');
    await fillField('Price', '6.5');

    await pressButton('Save item');

    expect(getCheckbox('Banana bread')).not.toBeChecked();
  });
});

describe('deleting', () => {
  test('does not add a confirmed row that was then deleted', async () => {
    await renderPriceReview();
    await toggleRow('Muffin');
    await toggleRow('Croissant');
    await pressButton('Delete Muffin');

    await addConfirmedRows();

    expect(await screen.findByText('1 item added')).toBeOnTheScreen();
  });

  test('undo restores the row with its confirmation', async () => {
    await renderPriceReview();
    await toggleRow('Muffin');
    await pressButton('Delete Muffin');

    await pressButton('Undo');

    expect(getCheckbox('Muffin')).toBeChecked();
  });

  test('shows an empty state after the last row', async () => {
    await renderPriceReview({ candidates: SAMPLE_CANDIDATES.slice(0, 1) });

    await pressButton('Delete Flat white');

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
  });

  test('discarding the scan returns to the venue', async () => {
    const { countRows } = await renderPriceReview();
    await pressButton('Discard this scan');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Edit venue' })).toBeOnTheScreen();
    expect(await countRows('menu_photos')).toBe(0);
  });
});

test('enlarges the photo', async () => {
  await renderPriceReview();

  await pressButton(/Check each price against the photo/);

  expect(screen.getByLabelText('Photo of your menu')).toHaveProp('source', {
    uri: 'file:///photos/photo-1.jpg',
  });
});

test('offers the photo in the header of a long review', async () => {
  const extraCandidate = { name: 'Scone', priceCents: 450, confidence: 0.9 };
  await renderPriceReview({ candidates: [...SAMPLE_CANDIDATES, extraCandidate] });

  await pressButton('View photo');

  expect(screen.getByLabelText('Photo of your menu')).toBeOnTheScreen();
});

describe('adding to a menu', () => {
  async function openSheet(rowName = 'Orange juice') {
    const app = await renderPriceReview();
    await toggleRow(rowName);
    await pressButton('Add 1 to menu');
    const getLastItem = async () =>
      (await app.connection.query('SELECT * FROM menu_items ORDER BY rowid DESC LIMIT 1'))[0];
    return { ...app, getLastItem };
  }

  test('says how many rows are left out', async () => {
    await openSheet();

    expect(screen.getByText('Leaves out 7 items you haven’t confirmed.')).toBeOnTheScreen();
  });

  test('warns of a name that the menu already has', async () => {
    await openSheet('Flat white');

    expect(await screen.findByText(/already has 1 item with the same name/)).toBeOnTheScreen();
  });

  test('appends to the chosen category of an existing menu', async () => {
    const { menuIds, getLastItem } = await openSheet();
    await pressControl('radio', 'Breakfast');

    await pressButton('Add 1 item');

    expect(await getLastItem()).toMatchObject({
      menu_id: menuIds[0],
      category: 'Breakfast',
      name: 'Orange juice',
    });
  });

  test('opens a new menu that holds the items', async () => {
    await openSheet();
    await selectOption('Menu', 'New menu');
    await fillField('New menu’s name', 'Juice bar');

    await pressButton('Add 1 item');

    expect(await screen.findByRole('heading', { name: 'Juice bar' })).toBeOnTheScreen();
    expect(await screen.findByText('Orange juice')).toBeOnTheScreen();
  });

  test('returns to the menu from which the scan was started', async () => {
    const venue = {
      ...SAMPLE_WINE_BAR,
      menus: [...SAMPLE_WINE_BAR.menus, { name: 'Brunch', items: [] }],
    };
    const { services } = await renderVenue({ venue });
    services.textRecognition.recognizePrices.mockResolvedValue(SAMPLE_CANDIDATES);
    await pressButton(/Brunch/);
    await pressButton(/Scan photo/);
    await pressButton('Take photo');
    await toggleRow('Muffin');

    await addConfirmedRows();

    expect(await screen.findByRole('heading', { name: 'Brunch' })).toBeOnTheScreen();
    expect(await screen.findByText('Muffin')).toBeOnTheScreen();
  });

  test('requires a name for a new menu', async () => {
    await openSheet();
    await selectOption('Menu', 'New menu');

    await pressButton('Add 1 item');

    expect(screen.getByText('Enter a name for this menu.')).toBeOnTheScreen();
  });

  test('adds once on a double tap', async () => {
    const { countRows } = await openSheet();
    const initialCount = await countRows('menu_items');
    const addButton = screen.getByRole('button', { name: 'Add 1 item' });

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await advanceTime();

    expect(await countRows('menu_items')).toBe(initialCount + 1);
  });

  test('rolls back the menu and its items when the last statement fails', async () => {
    const { connection, countRows, getLastItem } = await openSheet();
    const expectedLastItem = await getLastItem();
    await selectOption('Menu', 'New menu');
    await fillField('New menu’s name', 'Juice bar');
    connection.failNextWrite(/UPDATE menu_photos/);

    await pressButton('Add 1 item');

    expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
    expect(await countRows('menus')).toBe(1);
    expect(await getLastItem()).toEqual(expectedLastItem);
  });
});
