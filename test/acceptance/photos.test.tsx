import { screen } from '@testing-library/react-native';
import { SAMPLE_CANDIDATES } from '@dev/samples/photo-candidates';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { insertSamplePlan } from '@dev/samples/sample-plan';
import { addConfirmedRows, renderPriceReview, toggleRow } from '../support/price-review';
import { pressButton } from '../support/user-actions';

test('acceptance 8: confirming 6 of 8 prices and rejecting 2 adds only the 6', async () => {
  const candidates = SAMPLE_CANDIDATES.map((row) => ({
    ...row,
    priceCents: row.priceCents ?? 1200,
  }));
  const { connection } = await renderPriceReview({
    venue: { ...SAMPLE_CAFE, menus: [] },
    candidates,
  });
  const expectedItems = [
    { name: 'Flat white', price_cents: 480 },
    { name: 'Long black', price_cents: 500 },
    { name: 'Sticky chai', price_cents: 650 },
    { name: 'Orange juice', price_cents: 850 },
    { name: 'Croissant', price_cents: 620 },
    { name: 'Muffin', price_cents: 580 },
  ];

  for (const { name } of expectedItems) await toggleRow(name);
  await pressButton('Delete Iced latte');
  await pressButton('Delete Soup of the day');
  await addConfirmedRows();

  expect(await screen.findByText('6 items added')).toBeOnTheScreen();
  expect(
    await connection.query('SELECT name, price_cents FROM menu_items ORDER BY sort_index'),
  ).toEqual(expectedItems);
});

test('acceptance 12: deleting a venue removes its menus, plans and photo files', async () => {
  const { countRows, services } = await renderPriceReview({
    seed: (transaction, { menuIds }) => insertSamplePlan(transaction, menuIds[0]),
  });
  await toggleRow('Muffin');
  await addConfirmedRows();
  await pressButton('Back');
  await pressButton('Scan photo');
  await pressButton('Take photo');
  await screen.findByText('8 found · 0 confirmed');
  await pressButton('Back');
  expect(services.photos.storedFileNames.size).toBe(2);

  await pressButton('Edit venue');
  await pressButton('Delete venue');
  expect(await screen.findByText(/Deletes 1 menu, 1 plan, 2 photos/)).toBeOnTheScreen();
  await pressButton('Delete');

  expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
  for (const table of [
    'menus',
    'menu_items',
    'plans',
    'plan_lines',
    'menu_photos',
    'capture_candidates',
  ]) {
    expect({ table, rowCount: await countRows(table) }).toEqual({ table, rowCount: 0 });
  }
  expect(services.photos.storedFileNames.size).toBe(0);
});
