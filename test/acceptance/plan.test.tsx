import { screen } from '@testing-library/react-native';

import { buildPlanVenue, findPriceRow, renderPlan, selectRule } from '../support/plan-actions';
import { pressButton } from '../support/user-actions';

const VENUE = buildPlanVenue([{ name: 'Burger', priceCents: 2000 }]);

test('acceptance 3: a 1.1% cost needs a 1.1122% rise, which takes $20.00 to $20.22', async () => {
  await renderPlan(VENUE);

  expect(await findPriceRow('Burger, $20.00 to $20.22')).toBeOnTheScreen();
  await pressButton('Show working');
  expect(screen.getByText('Card costs, of all sales')).toBeOnTheScreen();
  expect(screen.getAllByText('1.1000%')).not.toHaveLength(0);
  expect(screen.getByText('1.1122%')).toBeOnTheScreen();
});

test('acceptance 4: rounding up to 50c takes $20.22 to $20.50', async () => {
  await renderPlan(VENUE);

  await selectRule('Up to 50c');

  expect(await findPriceRow('Burger, $20.00 to $20.50')).toBeOnTheScreen();
});
