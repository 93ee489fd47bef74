import { screen } from '@testing-library/react-native';
import { buildRail } from '@dev/samples/builders';
import { generateMenuItems } from '@dev/samples/generated-menu';
import { CAFE_PAYMENT_MIX, SAMPLE_CAFE } from '@dev/samples/venues';
import { buildPlanVenue, findPriceRow, renderPlan, selectRule } from '@test/support/plan-actions';
import { renderVenue } from '@test/support/render-app';
import { fillField, pressButton, pressControl } from '@test/support/user-actions';

import { createPreferenceService } from '@/services/preference.service';

const buildSize = (label, priceCents) => ({ label, priceCents, sku: null, weeklyVolume: 100 });
const ITEMS = [
  {
    category: 'Coffee',
    name: 'Latte',
    variants: [buildSize('Small', 460), buildSize('Large', 480)],
    extras: [{ label: 'Oat milk', priceCents: 80, weeklyVolume: 50 }],
  },
  { category: 'Food', name: 'Açaí bowl', priceCents: 1990, weeklyVolume: 40 },
  { category: 'Food', name: 'Burger', priceCents: 2400, weeklyVolume: 200 },
  { category: 'Food', name: 'Soup', priceCents: 1500 },
];
const VENUE = buildPlanVenue(ITEMS);

const toggleSwitch = (name) => pressControl('switch', name);
const queryPriceRow = (name) => screen.queryByLabelText(new RegExp(`^${name}, \\$`));

describe('the sample café with "Up to 50c"', () => {
  async function renderRoundedCafe() {
    await renderPlan(SAMPLE_CAFE);
    await selectRule('Up to 50c');
  }

  test('says how much more than the target the rule takes', async () => {
    await renderRoundedCafe();

    expect(screen.getByText('Covers 399% of the $461.92 needed')).toBeOnTheScreen();
    expect(screen.getByText(/\$1,381.08 a week more than you need\. Balancing/)).toBeOnTheScreen();
  });

  test('raises 11 of 45 prices when balanced', async () => {
    await renderRoundedCafe();

    await pressButton('Balance');

    expect(screen.getByText(/11 of 45 prices/)).toBeOnTheScreen();
    expect(screen.getByText('+$468.50 a week')).toBeOnTheScreen();
  });

  test('changes no coffee when balanced', async () => {
    await renderRoundedCafe();
    await toggleSwitch('Balance prices');

    await pressControl('radio', 'Raised 11');

    expect(await screen.findByRole('heading', { name: 'Breakfast' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Coffee' })).toBeNull();
  });
});

describe('rounding', () => {
  test('starts from the default rule in Settings', async () => {
    const preferences = createPreferenceService({
      getItem: async () => '{"defaultRoundingRule":"END_0_90"}',
    });

    await renderPlan(VENUE, { services: { preferences } });

    expect(screen.getByRole('radio', { name: /^End in .90/ })).toBeChecked();
  });

  test('folds the table to the selected rule', async () => {
    await renderPlan(VENUE);

    await pressButton('Hide the others');

    expect(screen.getByRole('radio', { name: /^To the cent/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Up to 50c/ })).toBeNull();
  });

  test('marks sizes whose prices merge', async () => {
    await renderPlan(VENUE);

    await selectRule('Up to 50c');

    expect(screen.getByText('Sizes now cost the same')).toBeOnTheScreen();
  });

  test('marks a rise over 10%', async () => {
    await renderPlan(VENUE);

    await selectRule('Up to 50c');

    expect(screen.getByText('+25.0% · big rise')).toBeOnTheScreen();
  });

  test('says when balancing cannot meet the target', async () => {
    await renderPlan(VENUE);
    await selectRule('Up to 10c');
    await toggleSwitch('Balance prices');

    await pressButton('Hold all in Food');

    expect(screen.getByText(/The target can’t be met/)).toBeOnTheScreen();
  });

  test('renders only the visible rows of a 10,000-line menu', async () => {
    await renderPlan(buildPlanVenue(generateMenuItems(10_000)));

    await selectRule('Up to 50c');

    expect((await screen.findAllByLabelText(/^Dish \d+, /)).length).toBeLessThan(50);
  });
});

describe('overrides', () => {
  test.each([
    [/^Hold/, 'Burger, $24.00, Held by you'],
    [/^Lower/, 'Burger, $24.00 to $23.90'],
  ])('applies %s to a line', async (option, expectedLabel) => {
    await renderPlan(VENUE);
    await pressButton(/^Burger, /);

    await pressControl('radio', option);

    expect(await findPriceRow(expectedLabel)).toBeOnTheScreen();
  });

  test('uses a typed price', async () => {
    await renderPlan(VENUE);
    await pressButton(/^Burger, /);
    await fillField('Or type a price', '24,50');

    await pressButton('Use this price');

    expect(await findPriceRow('Burger, $24.00 to $24.50')).toBeOnTheScreen();
  });

  test('refuses a typed price above the limit', async () => {
    await renderPlan(VENUE);
    await pressButton(/^Burger, /);
    await fillField('Or type a price', '10000');

    await pressButton('Use this price');

    expect(screen.getByText('Enter a price between $0.00 and $9,999.99.')).toBeOnTheScreen();
  });

  test('keeps a typed price when closing its sheet is cancelled', async () => {
    await renderPlan(VENUE);
    await pressButton(/^Burger, /);
    await fillField('Or type a price', '25');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Or type a price')).toHaveDisplayValue('25');
  });

  test('holds every size of an item', async () => {
    await renderPlan(VENUE);
    await pressButton('Latte');

    await pressControl('radio', /^Hold/);

    expect(screen.getAllByText('Held by you')).toHaveLength(2);
  });

  test.each([
    [/^Hold all extras/, 'Latte, Oat milk, $0.80, Held by you'],
    [/^Hold prices without a volume/, 'Soup, $15.00, Held by you'],
  ])('applies %s', async (action, expectedLabel) => {
    await renderPlan(VENUE);
    await pressButton('Hold or reset');

    await pressButton(action);

    expect(await findPriceRow(expectedLabel)).toBeOnTheScreen();
  });

  test('resets every override', async () => {
    await renderPlan(VENUE);
    await pressButton('Hold all in Food');
    await pressButton('Hold or reset');

    await pressButton(/^Reset all/);

    expect(screen.queryByText('Held by you')).toBeNull();
  });

  test('undoes a category hold', async () => {
    await renderPlan(VENUE);
    await pressButton('Hold all in Food');

    await pressButton('Undo');

    expect(screen.queryByText('Held by you')).toBeNull();
  });

  test('asks before leaving with overrides', async () => {
    await renderPlan(VENUE);
    await pressButton('Hold all in Food');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  test('gives the reason, the weekly cost and the coverage left', async () => {
    await renderPlan(VENUE);

    expect(
      screen.getByText('Goes over $20. Hold it and give up $8.80 a week, leaving 88% covered.'),
    ).toBeOnTheScreen();
  });

  test('accepts one with a tap', async () => {
    await renderPlan(VENUE);

    await pressButton('Hold Açaí bowl');

    expect(await findPriceRow('Açaí bowl, $19.90, Held by you')).toBeOnTheScreen();
  });

  test('undoes an accepted one with a tap', async () => {
    await renderPlan(VENUE);
    await pressControl('radio', /^Suggestions/);
    await pressButton('Hold Açaí bowl');

    await pressButton('Undo Açaí bowl');

    expect(await findPriceRow('Açaí bowl, $19.90 to $20.12')).toBeOnTheScreen();
  });

  test('marks a line without volume that crosses a price point', async () => {
    await renderPlan(VENUE);

    expect(screen.getByText('Goes over $15')).toBeOnTheScreen();
  });
});

test('searches without regard to accents', async () => {
  await renderPlan(VENUE);
  await pressButton('Search prices');

  await fillField('Search by name or category', 'acai');

  expect(queryPriceRow('Açaí bowl')).toBeOnTheScreen();
  expect(queryPriceRow('Burger')).toBeNull();
});

describe('costs', () => {
  const neverSurchargedVenue = {
    ...VENUE,
    paymentMix: {
      ...CAFE_PAYMENT_MIX,
      rails: [buildRail('CREDIT', 100, 2, { surchargeable: false })],
    },
  };

  test('says why no rise is needed', async () => {
    await renderPlan(neverSurchargedVenue);

    expect(screen.getByText('No rise needed')).toBeOnTheScreen();
    expect(screen.getByText(/You didn’t surcharge/)).toBeOnTheScreen();
  });

  test('covers all card costs on request', async () => {
    await renderPlan(neverSurchargedVenue);

    await toggleSwitch('Cover all card costs');

    expect(screen.getByText('+2.04%')).toBeOnTheScreen();
  });

  test('shows the uplift with and without the caps', async () => {
    await renderPlan({ ...VENUE, routingSettings: { acquirerMarginPct: 0.6 } });

    expect(screen.getByText(/\+0.75% with them, \+1.11% without/)).toBeOnTheScreen();
  });

  test('says how much room the caps leave to lower prices', async () => {
    await renderPlan({ ...neverSurchargedVenue, routingSettings: { acquirerMarginPct: 0.7 } });

    await toggleSwitch('Include interchange caps');

    expect(screen.getByText(/room to lower prices by 1.01%/)).toBeOnTheScreen();
  });

  test('links to the margin when there is none', async () => {
    await renderPlan(VENUE);

    await pressButton(/^Include interchange caps/);

    expect(await screen.findByRole('heading', { name: /^Routing/ })).toBeOnTheScreen();
  });
});

describe('volumes', () => {
  test('says how many lines are not counted and what the rest measure', async () => {
    await renderPlan(VENUE);

    expect(
      screen.getByText(/1 price has no volume\..*measure 18% of the venue’s sales/),
    ).toBeOnTheScreen();
  });

  test('asks for volumes when there are none', async () => {
    await renderPlan(buildPlanVenue([{ name: 'Soup', priceCents: 1500 }]));

    expect(screen.getByText('Add volumes for this measure')).toBeOnTheScreen();
  });
});

test('asks for the payment mix when there is none', async () => {
  await renderVenue({ venue: { ...VENUE, paymentMix: undefined } });
  await pressControl('tab', 'Menus');
  await pressButton(/^Lunch/);

  await pressButton('Plan new prices');

  expect(await screen.findByText('First, what do cards cost you?')).toBeOnTheScreen();
});

test('saves nothing and keeps the choices when the lines fail to save', async () => {
  const { connection, countRows } = await renderPlan(VENUE);
  await selectRule('Up to 50c');
  connection.failNextWrite(/INSERT INTO plan_lines/);

  await pressButton('Save plan');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await countRows('plans')).toBe(0);
  expect(screen.getByRole('radio', { name: /^Up to 50c/ })).toBeChecked();
});
