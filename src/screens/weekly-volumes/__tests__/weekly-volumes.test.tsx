import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { generateMenuItems } from '@dev/samples/generated-menu';
import { renderMenuEditor } from '@test/support/menu-editor';
import { advanceTime, fillField, pressButton } from '@test/support/user-actions';

import { listPriceLines } from '@/domain/menu/price-line';

async function openVolumes(options) {
  const app = await renderMenuEditor(options);
  await pressButton(/^Weekly volumes/);
  await screen.findByRole('button', { name: 'Save volumes' });
  const loadVolumes = async () =>
    listPriceLines(await app.loadItems()).map((line) => line.weeklyVolume);
  return { ...app, loadVolumes };
}

const getField = (name) => screen.getByLabelText(`${name}, sold a week`);
const fillVolume = (name, text) => fillField(`${name}, sold a week`, text);
const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

test('saves the volumes of sizes, extras and items together', async () => {
  const { loadVolumes } = await openVolumes();
  await fillVolume('Flat white, Large', '25');
  await fillVolume('Flat white, Oat milk', '7');
  await fillVolume('Açaí bowl', '1,200');

  await pressButton('Save volumes');

  expect(await loadVolumes()).toEqual([30, 25, 7, 10, 1200]);
});

test('shows the saved count in the editor', async () => {
  await openVolumes();
  await fillVolume('Açaí bowl', '12');

  await pressButton('Save volumes');

  expect(await screen.findByText('Filled in for 4 of 5 prices')).toBeOnTheScreen();
});

test('splits a typed total over the sizes', async () => {
  await openVolumes();

  await fillVolume('Flat white, all sizes', '101');

  expect(getField('Flat white, Small')).toHaveDisplayValue('51');
  expect(getField('Flat white, Large')).toHaveDisplayValue('50');
});

test('updates the weekly sales while typing', async () => {
  await openVolumes();

  await fillVolume('Açaí bowl', '10');

  expect(screen.getByText('$486 a week')).toBeOnTheScreen();
});

test('moves to the next category’s first field on the next key', async () => {
  await openVolumes();

  fireEvent(getField('Espresso'), 'submitEditing');
  await advanceTime();

  expect(getFocusedLabel()).toBe('Açaí bowl, sold a week');
});

test('focuses an invalid volume instead of saving', async () => {
  const { loadVolumes } = await openVolumes();
  await fillVolume('Açaí bowl', '12');
  await fillVolume('Espresso', '1.5');

  await pressButton('Save volumes');

  expect(getFocusedLabel()).toBe('Espresso, sold a week');
  expect(await loadVolumes()).toEqual([30, 20, 0, 10, 0]);
});

test('saves nothing and keeps the typed volumes when the write fails partway', async () => {
  const { connection, loadVolumes } = await openVolumes();
  await fillVolume('Espresso', '99');
  await fillVolume('Flat white, Small', '98');
  connection.failNextWrite(/UPDATE variants/);

  await pressButton('Save volumes');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getField('Espresso')).toHaveDisplayValue('99');
  expect(await loadVolumes()).toEqual([30, 20, 0, 10, 0]);
});

test('asks before discarding typed volumes', async () => {
  await openVolumes();
  await fillVolume('Espresso', '99');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('mounts only the first fields of a long menu', async () => {
  await openVolumes({ items: generateMenuItems(2000) });

  expect(screen.getAllByLabelText(/, sold a week$/).length).toBeLessThan(50);
});
