import { render, screen } from '@testing-library/react-native';
import { insertSampleVenue } from '@dev/samples/sample-venue';

import { App } from '@/App';
import { createFakeDatabase } from '../fakes/database';
import { createFakeServices } from '../fakes/services';
import { advanceTime, pressButton } from './user-actions';

/** Renders the app over `services` and waits for the Venues screen. A second call is a restart. */
export async function launchApp(services) {
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Venues' });
  await advanceTime();
}

/**
 * Launches the app over a new in-memory database. `venue` is a `SampleVenue` to store first, and
 * `seed(transaction, { venueId, menuIds })` stores anything else.
 */
export async function renderApp({ venue, seed, services: serviceOverrides } = {}) {
  const { connection, database } = await createFakeDatabase();
  const services = { ...createFakeServices(connection), ...serviceOverrides };
  const ids = await database.runTransaction(async (transaction) => {
    const insertedIds = venue ? await insertSampleVenue(transaction, venue) : {};
    await seed?.(transaction, insertedIds);
    return insertedIds;
  });
  await launchApp(services);

  const countRows = async (table) =>
    (await connection.query(`SELECT count(*) AS rowCount FROM ${table}`))[0].rowCount;
  return { ...ids, services, connection, database, countRows };
}

/** Like `renderApp`, then opens the venue: on Menus, or on Payments when it has no payment mix. */
export async function renderVenue(options) {
  const app = await renderApp(options);
  await pressButton(new RegExp(options.venue.details.name));
  await screen.findByRole('button', { name: 'Edit venue' });
  return app;
}
