import { render, screen } from '@testing-library/react-native';
import { insertSampleVenue } from '@dev/samples/sample-venue';
import { SAMPLE_CAFE, SAMPLE_KITCHEN, SAMPLE_WINE_BAR } from '@dev/samples/venues';
import { createFakeServices } from '@test/fakes/services';
import { createFakeSqlConnection } from '@test/fakes/sql-connection';
import { launchApp, renderApp, renderVenue } from '@test/support/render-app';
import { pressButton, pressControl } from '@test/support/user-actions';

import { App } from '@/App';

describe('the Venues list', () => {
  test('shows each venue’s mode, menu count and rise', async () => {
    await renderApp({ venue: SAMPLE_CAFE });

    expect(await screen.findByText('Australia 2026 · 1 menu')).toBeOnTheScreen();
    expect(screen.getByText('+1.15%')).toBeOnTheScreen();
  });

  test('shows the disclaimer until it is acknowledged', async () => {
    const { services } = await renderApp();
    await pressButton('Got it');

    screen.unmount();
    await launchApp(services);

    expect(screen.queryByText(/not legal, tax or financial advice/)).toBeNull();
  });

  test('runs as many queries for 50 venues as for one', async () => {
    async function countLaunchQueries(venueCount) {
      const { services, connection } = await renderApp({
        seed: async (transaction) => {
          for (let index = 0; index < venueCount; index++)
            await insertSampleVenue(transaction, SAMPLE_WINE_BAR);
        },
      });
      screen.unmount();
      const previousCount = connection.statements.length;
      await launchApp(services);
      screen.unmount();
      return connection.statements.length - previousCount;
    }

    expect(await countLaunchQueries(50)).toBe(await countLaunchQueries(1));
  });
});

describe('a venue’s Menus tab', () => {
  test('shows the monthly loss', async () => {
    await renderVenue({ venue: SAMPLE_CAFE });

    expect(await screen.findByText('$1,979')).toBeOnTheScreen();
  });

  test('asks which of several menus to plan', async () => {
    await renderVenue({ venue: SAMPLE_WINE_BAR });

    await pressButton('Plan new prices');

    expect(screen.getByRole('heading', { name: 'Which menu?' })).toBeOnTheScreen();
  });

  test('keeps the name sheet open when a new menu fails to save', async () => {
    const { connection, countRows } = await renderVenue({ venue: SAMPLE_KITCHEN });
    await pressControl('tab', 'Menus');
    await pressButton('New menu');
    connection.failNextWrite();

    await pressButton('Create menu');

    expect(screen.getByText(/could not be created/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Menu name')).toHaveDisplayValue('Main menu');
    expect(await countRows('menus')).toBe(0);
  });

  test('offers a retry when the venue fails to load', async () => {
    const { connection } = await renderApp({ venue: SAMPLE_CAFE });
    await connection.executeScript('ALTER TABLE payment_rails RENAME TO unavailable');
    await pressButton(/Wattle Street/);
    await screen.findByText('This didn’t load');
    await connection.executeScript('ALTER TABLE unavailable RENAME TO payment_rails');

    await pressButton('Try again');

    expect(await screen.findByText('$1,979')).toBeOnTheScreen();
  });
});

test('a screen that throws while rendering offers a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { connection } = await renderApp({ venue: SAMPLE_CAFE });
  await connection.execute("UPDATE menus SET repriced_at = 'not a date'");
  await pressButton(/Wattle Street/);
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  await connection.execute('UPDATE menus SET repriced_at = NULL');

  await pressButton('Try again');

  expect(await screen.findByText('$1,979')).toBeOnTheScreen();
});

describe('start-up', () => {
  test('reports a database from a newer version', async () => {
    const connection = await createFakeSqlConnection();
    await connection.executeScript('PRAGMA user_version = 999');

    render(<App services={createFakeServices(connection)} />);

    expect(await screen.findByText('Update Tillmark to continue')).toBeOnTheScreen();
  });

  test('reports a damaged database and deletes no photo', async () => {
    const services = createFakeServices(
      await createFakeSqlConnection(new Uint8Array(4096).fill(7)),
    );
    const deleteFiles = jest.spyOn(services.photos, 'deleteFilesExcept');

    render(<App services={services} />);

    expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
    expect(deleteFiles).not.toHaveBeenCalled();
  });
});
