import { screen } from '@testing-library/react-native';
import { SAMPLE_CAFE } from '@dev/samples/venues';
import { renderApp } from '@test/support/render-app';
import { pressButton, pressControl, selectOption } from '@test/support/user-actions';

import { version } from '../../../../package.json';

async function renderSettings(options = { venue: SAMPLE_CAFE }) {
  const app = await renderApp(options);
  await pressControl('tab', 'Settings');
  return app;
}

async function deleteAllData() {
  await pressButton(/Delete all data/);
  await pressButton('Delete everything');
}

test('shows the disclaimer and the version', async () => {
  await renderSettings();

  expect(screen.getByText(/Not legal, tax or financial advice/)).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('a fresh install rounds to the cent', async () => {
  await renderSettings();

  expect(await screen.findByLabelText('Default rounding')).toHaveAccessibilityValue({
    text: 'To the cent',
  });
});

test('stores the default rounding rule', async () => {
  const { services } = await renderSettings();

  await selectOption('Default rounding', 'Up to 50c');

  expect(await services.preferences.load()).toMatchObject({ defaultRoundingRule: 'UP_0_50' });
});

test('reports a rounding rule that cannot be stored', async () => {
  const { services } = await renderSettings();
  services.preferences.update = () => Promise.reject(new Error('Disk full'));

  await selectOption('Default rounding', 'Up to 50c');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('opens the cap table', async () => {
  await renderSettings();

  await pressButton(/Interchange caps/);

  expect(await screen.findByRole('heading', { name: 'Interchange caps' })).toBeOnTheScreen();
});

describe('Delete all data', () => {
  test('counts what goes', async () => {
    await renderSettings();

    await pressButton(/Delete all data/);

    expect(screen.getByText(/Deletes 1 venue, 1 menu and 3 statements/)).toBeOnTheScreen();
  });

  test('deletes nothing when cancelled', async () => {
    const { countRows } = await renderSettings();
    await pressButton(/Delete all data/);

    await pressButton('Cancel');

    expect(await countRows('venues')).toBe(1);
  });

  test('returns to the first screen of a fresh install', async () => {
    const { services } = await renderSettings();
    await services.preferences.update({ hasSeenDisclaimer: true });

    await deleteAllData();

    expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Got it' })).toBeOnTheScreen();
  });

  test('says that nothing was removed when the transaction fails', async () => {
    const { connection } = await renderSettings();
    connection.failNextWrite(/edited_cap_table/);

    await deleteAllData();

    expect(screen.getByText(/Nothing was removed/)).toBeOnTheScreen();
  });

  test('says when files are left', async () => {
    const { services } = await renderSettings();
    services.sharing.deleteTemporaryFiles.mockRejectedValue(new Error('Locked'));

    await deleteAllData();

    expect(screen.getByText(/some files are left/)).toBeOnTheScreen();
  });
});
