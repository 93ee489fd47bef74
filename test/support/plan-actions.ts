import { screen } from '@testing-library/react-native';
import { buildItem, buildRail } from '@dev/samples/builders';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX } from '@dev/samples/venues';

import { renderVenue } from './render-app';
import { pressButton, pressControl } from './user-actions';

/** Builds a venue whose cards cost 1.1% and were all surcharged, with one menu of `items`. */
export function buildPlanVenue(items, fields = {}) {
  return {
    details: CAFE_DETAILS,
    paymentMix: {
      ...CAFE_PAYMENT_MIX,
      rails: [buildRail('EFTPOS', 40, 0.5), buildRail('CREDIT', 60, 1.5)],
    },
    menus: [{ name: 'Lunch', items: items.map(buildItem) }],
    ...fields,
  };
}

/** Launches the app with `venue` and opens a new plan for its only menu. */
export async function renderPlan(venue, options = {}) {
  const app = await renderVenue({ venue, ...options });
  await pressButton('Plan new prices');
  await screen.findByRole('button', { name: 'Save plan' });
  return app;
}

export function selectRule(label) {
  return pressControl('radio', new RegExp(`^${label}`));
}

/** Finds a price row by the start of its label, such as `Burger, $20.00 to $20.22`. */
export function findPriceRow(labelStart) {
  return screen.findByLabelText(new RegExp(`^${labelStart.replace(/[$.+]/g, '\\$&')}`));
}
