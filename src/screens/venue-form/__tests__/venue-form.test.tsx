import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_CAFE } from '@dev/samples/venues';
import { renderApp, renderVenue } from '@test/support/render-app';
import { fillField, pressButton, selectOption } from '@test/support/user-actions';

async function fillNewVenue() {
  const app = await renderApp();
  await pressButton('Add venue');
  await fillField('Venue name', 'Corner Café');
  await fillField('Monthly card turnover', '50,000');
  return app;
}

test('opens a new venue with the steps that are left', async () => {
  await fillNewVenue();

  await pressButton('Save venue');

  expect(await screen.findByText('Three steps to new prices')).toBeOnTheScreen();
});

test('saves a General venue in another currency', async () => {
  await fillNewVenue();
  await selectOption('Region', 'General');
  await fillField('Currency', 'eur');

  await pressButton('Save venue');

  expect(await screen.findByText('General · EUR · prices include tax')).toBeOnTheScreen();
});

test('shows a message at each required field', async () => {
  await renderApp();
  await pressButton('Add venue');

  await pressButton('Save venue');

  expect(await screen.findByText('Enter your venue’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your card sales for a typical month.')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { countRows } = await fillNewVenue();
  const saveButton = screen.getByRole('button', { name: 'Save venue' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Three steps to new prices');
  expect(await countRows('venues')).toBe(1);
});

test('keeps the typed values when the write fails', async () => {
  const { connection } = await fillNewVenue();
  connection.failNextWrite();

  await pressButton('Save venue');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Corner Café');
});

test('asks before discarding typed values', async () => {
  await fillNewVenue();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows an edited name on the venue', async () => {
  await renderVenue({ venue: SAMPLE_CAFE });
  await pressButton('Edit venue');
  await fillField('Venue name', 'Wattle Lane');

  await pressButton('Save venue');

  expect(await screen.findByRole('heading', { name: 'Wattle Lane' })).toBeOnTheScreen();
});

test('counts what a deletion removes', async () => {
  await renderVenue({ venue: SAMPLE_CAFE });
  await pressButton('Edit venue');

  await pressButton('Delete venue');

  expect(await screen.findByText(/Deletes 1 menu and 3 statements/)).toBeOnTheScreen();
});

test('keeps the venue when its deletion fails', async () => {
  const { connection, countRows } = await renderVenue({ venue: SAMPLE_CAFE });
  await pressButton('Edit venue');
  await pressButton('Delete venue');
  connection.failNextWrite();

  await pressButton('Delete');

  expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
  expect(await countRows('venues')).toBe(1);
});
