import { screen } from '@testing-library/react-native';
import { buildItem } from '@dev/samples/builders';
import { SAMPLE_CAFE } from '@dev/samples/venues';

import { confirmImport, prepareImport } from '../support/import-files';
import { renderVenue } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const VENUE_WITHOUT_MENUS = { ...SAMPLE_CAFE, menus: [] };

test('acceptance 5: three rows for Flat white become one item with three variants', async () => {
  const { services, connection } = await renderVenue({ venue: VENUE_WITHOUT_MENUS });

  await prepareImport(
    services,
    'Name,Variant,Price\nFlat white,S,4.50\nFlat white,M,5.00\nFlat white,L,5.50',
  );
  await confirmImport();

  expect(await connection.query('SELECT name FROM menu_items')).toEqual([{ name: 'Flat white' }]);
  expect(
    await connection.query('SELECT label, price_cents FROM variants ORDER BY sort_index'),
  ).toEqual([
    { label: 'S', price_cents: 450 },
    { label: 'M', price_cents: 500 },
    { label: 'L', price_cents: 550 },
  ]);
});

test('acceptance 6: five rows make 10 items 15 when appended, and 5 when they replace', async () => {
  const items = Array.from({ length: 10 }, (_, index) => buildItem({ name: `Dish ${index}` }));
  const fiveRows = 'Name,Price\nPie,7\nPasty,7\nQuiche,8\nScone,5\nSlice,6';
  const { services, countRows } = await renderVenue({
    venue: { ...SAMPLE_CAFE, menus: [{ name: 'Lunch', items }] },
  });

  await prepareImport(services, fiveRows, 'Add to a menu');
  await confirmImport();
  expect(await countRows('menu_items')).toBe(15);

  await pressButton('Back');
  await prepareImport(services, fiveRows, 'Replace a menu');
  await confirmImport();
  expect(await countRows('menu_items')).toBe(5);
});

test('acceptance 7: a row with the price "abc" is skipped and listed in the summary', async () => {
  const { services, connection } = await renderVenue({ venue: VENUE_WITHOUT_MENUS });

  await prepareImport(services, 'Name,Price\nLatte,4.80\nMocha,abc');
  await confirmImport();

  expect(await connection.query('SELECT name FROM menu_items')).toEqual([{ name: 'Latte' }]);
  expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('“abc” is not a price.')).toBeOnTheScreen();
});
