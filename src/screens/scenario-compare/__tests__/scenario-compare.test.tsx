import { screen, within } from '@testing-library/react-native';
import {
  CAFE_DETAILS,
  CAFE_PAYMENT_MIX,
  SAMPLE_CAFE,
  SAMPLE_KITCHEN,
  SAMPLE_WINE_BAR,
} from '@dev/samples/venues';
import { renderVenue } from '@test/support/render-app';
import { pressButton, pressControl } from '@test/support/user-actions';

import { DISCLAIMER_TEXT } from '@/components/Disclaimer';
import { insertAppliedSamplePlan } from '@dev/samples/sample-plan';

const GENERAL_CAFE = {
  ...SAMPLE_CAFE,
  details: { ...CAFE_DETAILS, mode: 'GENERAL', currency: 'EUR' },
};

function createCafeWithRails(railFields) {
  const rails = CAFE_PAYMENT_MIX.rails.map((rail) => ({ ...rail, ...railFields }));
  return { ...SAMPLE_CAFE, paymentMix: { ...CAFE_PAYMENT_MIX, rails } };
}

async function renderComparison(venue = SAMPLE_CAFE, seed = undefined) {
  await renderVenue({ venue, seed });
  await pressControl('tab', 'Menus');
  await pressButton(/Compare scenarios/);
}

const getScenarioCard = (scenario) => screen.getByTestId(`scenario-${scenario}`);

test('shows the uplift and the net take without a surcharge', async () => {
  await renderComparison();

  expect(getScenarioCard('NO_SURCHARGE')).toHaveTextContent(/\+1\.15%.*\$100\.00.*\$18\.50/);
});

test('labels the surcharge scenario as a comparison for an Australian venue', async () => {
  await renderComparison();

  expect(within(getScenarioCard('SURCHARGE')).getByText('Comparison only')).toBeOnTheScreen();
});

test('shows the cost of changing nothing', async () => {
  await renderComparison();

  expect(screen.getByText(/\$98\.86 per \$100, or \$18\.29 a sale.*\$1,979/)).toBeOnTheScreen();
});

test('shows what a card customer pays in each scenario', async () => {
  await renderComparison();

  expect(
    screen.getByLabelText('Credit, Was $18.80, No surcharge $18.71, Keep surcharge $18.80'),
  ).toBeOnTheScreen();
});

test('charts the cost of each card type', async () => {
  await renderComparison();

  const amounts = screen.getAllByText(/^\$0\.\d\d$/).map((text) => text.props.children);
  expect(amounts).toEqual(['$0.53', '$0.43', '$0.11', '$0.08']);
});

test('shows the disclaimer', async () => {
  await renderComparison();

  expect(screen.getByText(DISCLAIMER_TEXT)).toBeOnTheScreen();
});

test('treats both scenarios as choices for a General venue, in its currency', async () => {
  await renderComparison(GENERAL_CAFE);

  expect(getScenarioCard('SURCHARGE')).toHaveTextContent(/Same prices.*€100\.00/);
  expect(screen.queryByText('Comparison only')).toBeNull();
});

test('names the card type that makes the scenarios differ', async () => {
  await renderComparison(SAMPLE_WINE_BAR);

  expect(screen.getByText(/You didn’t surcharge eftpos.*\$99\.93/)).toBeOnTheScreen();
});

test('tells a venue that never surcharged that no rise is needed', async () => {
  await renderComparison(createCafeWithRails({ surchargeable: false }));

  expect(screen.getByText(/You never surcharged, so no rise is needed/)).toBeOnTheScreen();
  expect(getScenarioCard('NO_SURCHARGE')).toHaveTextContent(/Same prices.*\$98\.86/);
});

test('has nothing to compare when cards cost nothing', async () => {
  await renderComparison(createCafeWithRails({ ratePct: 0 }));

  expect(screen.getByText('Cards cost you nothing')).toBeOnTheScreen();
});

test('replaces the loss with a notice once a plan is applied', async () => {
  await renderComparison(SAMPLE_CAFE, (transaction, { menuIds }) =>
    insertAppliedSamplePlan(transaction, menuIds[0]),
  );

  expect(screen.getByText(/You have already repriced/)).toBeOnTheScreen();
  expect(screen.queryByText('If you change nothing')).toBeNull();
});

test('links to Payments when there is no mix', async () => {
  await renderComparison(SAMPLE_KITCHEN);

  await pressButton('Add your payment mix');

  expect(screen.getByRole('button', { name: 'One rate for all cards' })).toBeOnTheScreen();
});

describe('the average sale sheet', () => {
  test('marks the venue’s own average among the others', async () => {
    await renderComparison(SAMPLE_WINE_BAR);

    await pressButton(/^Average sale/);

    expect(screen.getByLabelText('$5.00, Card cost 3.06%, Price rise +2.90%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^\$62\.00, Yours, Card cost 1\.44%/)).toBeOnTheScreen();
  });

  test('says that nothing moves without a fixed fee', async () => {
    await renderComparison();

    await pressButton(/^Average sale/);

    expect(screen.getByText(/You pay no fee per sale/)).toBeOnTheScreen();
  });
});

describe('the pricing plan sheet', () => {
  async function renderPricingPlanSheet(venue) {
    await renderComparison(venue);
    await pressButton(/^Pricing plan/);
  }

  test('estimates the cap cut from the margin', async () => {
    await renderPricingPlanSheet(SAMPLE_WINE_BAR);

    expect(screen.getByLabelText(/Your rates 1\.44%, With the cut 1\.07%/)).toBeOnTheScreen();
  });

  test('says when the caps would save nothing', async () => {
    await renderPricingPlanSheet({ ...SAMPLE_CAFE, routingSettings: { acquirerMarginPct: 2 } });

    expect(screen.getByText(/None of your rates is above a cap/)).toBeOnTheScreen();
  });

  test('links to Routing and caps when there is no margin', async () => {
    await renderPricingPlanSheet(SAMPLE_CAFE);

    await pressButton('Add the margin');

    expect(await screen.findByRole('heading', { name: 'Routing and caps' })).toBeOnTheScreen();
  });

  test('tells a General venue that the caps are Australian', async () => {
    await renderPricingPlanSheet(GENERAL_CAFE);

    expect(screen.getByText(/caps in Tillmark are Australian/)).toBeOnTheScreen();
  });
});
