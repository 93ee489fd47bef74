import { screen } from '@testing-library/react-native';
import { buildPlanVenue, findPriceRow, renderPlan, selectRule } from '@test/support/plan-actions';
import { launchApp } from '@test/support/render-app';
import { pressButton, pressControl } from '@test/support/user-actions';

const VENUE = buildPlanVenue([
  { name: 'Burger', priceCents: 2000, weeklyVolume: 100 },
  { name: 'Chips', variants: [{ label: 'Bowl', sku: null, priceCents: 1100, weeklyVolume: 50 }] },
]);

async function renderSavedPlan() {
  const app = await renderPlan(VENUE);
  await selectRule('Up to 50c');
  await pressButton('Save plan');
  await screen.findByRole('heading', { name: 'Saved plan' });
  const listMenuPrices = async () => {
    const rows = await app.connection.query(
      "SELECT price_cents FROM menu_items WHERE name = 'Burger' UNION ALL SELECT price_cents FROM variants",
    );
    return rows.map((row) => row.price_cents);
  };
  return { ...app, listMenuPrices };
}

async function applyPlan() {
  await pressButton('I’ve changed my prices');
  await pressButton('Update my menu');
}

async function reopenPlanAfterRestart(services) {
  screen.unmount();
  await launchApp(services);
  await pressButton(/Wattle Street/);
  await pressButton('Plan new prices');
  await pressButton('Saved plans');
  await pressButton(/8 Jan 2027/);
}

test('saving leaves the menu’s prices alone', async () => {
  const { listMenuPrices } = await renderSavedPlan();

  expect(await listMenuPrices()).toEqual([2000, 1100]);
});

test('lists a plan with its date, scenario, rule and result', async () => {
  await renderSavedPlan();
  await pressButton('Back');
  await pressButton('Plan new prices');

  await pressButton('Saved plans');

  expect(await screen.findByText('8 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('No surcharge · Up to 50c')).toBeOnTheScreen();
  expect(screen.getByText('+1.11% · +$75.00 a week')).toBeOnTheScreen();
});

test('reopens unchanged after a restart and says what has changed since', async () => {
  const { services, connection } = await renderSavedPlan();
  await connection.execute('UPDATE menu_items SET price_cents = 2100');
  await connection.execute('UPDATE payment_rails SET rate_pct = 3');

  await reopenPlanAfterRestart(services);

  expect(await findPriceRow('Burger, $20.00 to $20.50')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Your menu and payment mix have changed since\. This/),
  ).toBeOnTheScreen();
});

test('starts a new plan from a saved plan’s choices', async () => {
  await renderSavedPlan();

  await pressButton('Start a new plan from this');

  expect(await screen.findByRole('radio', { name: /^Up to 50c/ })).toBeChecked();
});

test('offers neither export nor repricing for a comparison-only plan', async () => {
  await renderPlan(VENUE);
  await pressControl('radio', /^Keep surcharge/);

  await pressButton('Save plan');

  expect(await screen.findByText(/can’t be exported/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Export|changed my prices/ })).toBeNull();
});

describe('I’ve changed my prices', () => {
  test('copies the prices to the menu', async () => {
    const { listMenuPrices } = await renderSavedPlan();

    await applyPlan();

    expect(await listMenuPrices()).toEqual([2050, 1150]);
  });

  test('can be undone', async () => {
    const { listMenuPrices } = await renderSavedPlan();
    await applyPlan();

    await pressButton('Undo');

    expect(await listMenuPrices()).toEqual([2000, 1100]);
    expect(screen.getByRole('button', { name: 'I’ve changed my prices' })).toBeOnTheScreen();
  });

  test('is refused once a menu price has changed', async () => {
    const { connection, listMenuPrices } = await renderSavedPlan();
    await connection.execute('UPDATE variants SET price_cents = 1200');

    await applyPlan();

    expect(screen.getByText(/Nothing was copied: Chips, Bowl changed/)).toBeOnTheScreen();
    expect(await listMenuPrices()).toEqual([2000, 1200]);
  });

  test('changes no price when it fails partway', async () => {
    const { connection, listMenuPrices } = await renderSavedPlan();
    connection.failNextWrite(/UPDATE variants/);

    await applyPlan();

    expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
    expect(await listMenuPrices()).toEqual([2000, 1100]);
  });

  test('keeps the new prices when its undo fails partway', async () => {
    const { connection, listMenuPrices } = await renderSavedPlan();
    await applyPlan();
    connection.failNextWrite(/UPDATE plans/);

    await pressButton('Undo');

    expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
    expect(await listMenuPrices()).toEqual([2050, 1150]);
  });

  test('replaces the venue’s loss with the date', async () => {
    await renderSavedPlan();
    await applyPlan();

    await pressButton('Back');

    expect(screen.getByText('Repriced on 8 Jan')).toBeOnTheScreen();
    expect(screen.queryByText(/you are down/)).toBeNull();
  });

  test('makes a new plan warn of a second rise, even after the plan is deleted', async () => {
    await renderSavedPlan();
    await applyPlan();
    await pressButton('Delete plan');
    await pressButton('Delete');

    await pressButton('Plan new prices');

    expect(await screen.findByText(/would add a second rise/)).toBeOnTheScreen();
  });
});

describe('deleting a plan', () => {
  test('removes its lines', async () => {
    const { countRows } = await renderSavedPlan();
    await pressButton('Delete plan');

    await pressButton('Delete');

    expect(await countRows('plan_lines')).toBe(0);
  });

  test('keeps it when the write fails', async () => {
    const { connection, countRows } = await renderSavedPlan();
    await pressButton('Delete plan');
    connection.failNextWrite();

    await pressButton('Delete');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(await countRows('plans')).toBe(1);
  });
});
