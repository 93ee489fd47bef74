import { screen } from '@testing-library/react-native';
import { buildRail } from '@dev/samples/builders';
import { CAFE_DETAILS, CAFE_PAYMENT_MIX, SAMPLE_KITCHEN } from '@dev/samples/venues';
import { renderVenue } from '@test/support/render-app';
import { fillField, pressButton, pressControl, selectOption } from '@test/support/user-actions';

import { listCapRates, saveCapRates } from '@/database/cap.repository';
import { getVenue } from '@/database/venue.repository';
import { DEFAULT_CAP_RATES } from '@/domain/routing/cap';

const MARGIN_LABEL = 'Margin, of card sales';
const CAP_LABEL = 'Cap, of each sale';

/** Opens the sample café, which at the default margin of 0.30% saves $11,183. */
async function openRouting({ details, mix, settings, seed } = {}) {
  const venue = {
    details: { ...CAFE_DETAILS, ...details },
    paymentMix: { ...CAFE_PAYMENT_MIX, ...mix },
    routingSettings: { acquirerMarginPct: 0.3, ...settings },
  };
  const app = await renderVenue({ venue, seed });
  await pressButton(/Routing and caps/);
  await screen.findByText('Your figures');
  return app;
}

async function openCapTable(capRates) {
  const seed = capRates && ((transaction) => saveCapRates(transaction, capRates));
  const app = await openRouting({ seed });
  await pressButton(/Edit the caps/);
  return { ...app, loadCaps: () => app.database.runTransaction(listCapRates) };
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Routing', () => {
  test('shows the total and its split', async () => {
    await openRouting();

    await expectText('$11,183');
    await expectText('$10,141.75');
    await expectText('$1,041.68');
  });

  test('shows a rate now and modelled', async () => {
    await openRouting();

    await expectText('1.25%');
    await expectText('0.73%');
    await expectText('$4,523 a year');
  });

  test('shows the working', async () => {
    await openRouting();

    await pressButton('Show working');

    await expectText('$786,572 × (0.7324% − 0.60%)');
  });

  test('asks for a missing margin in the result, then estimates the caps', async () => {
    await openRouting({ settings: { acquirerMarginPct: null } });

    await pressButton('Add your margin');
    await fillField(MARGIN_LABEL, '0,3');
    await pressButton('Save');

    await expectText('$11,183');
  });

  test('stores a blank margin as unknown, not as 0', async () => {
    const { database, venueId } = await openRouting();

    await pressButton(/Provider’s margin/);
    await fillField(MARGIN_LABEL, '');
    await pressButton('Save');

    const venue = await database.runTransaction((transaction) => getVenue(transaction, venueId));
    expect(venue.acquirerMarginPct).toBeNull();
  });

  test('refuses a margin above 10%', async () => {
    await openRouting();

    await pressButton(/Provider’s margin/);
    await fillField(MARGIN_LABEL, '30');
    await pressButton('Save');

    await expectText('Enter a rate from 0 to 10%.');
  });

  test('keeps the typed margin when the save fails', async () => {
    const { connection } = await openRouting();
    await pressButton(/Provider’s margin/);
    await fillField(MARGIN_LABEL, '0.5');
    connection.failNextWrite(/UPDATE venues/);

    await pressButton('Save');

    await expectText(/could not be saved/);
    expect(screen.getByLabelText(MARGIN_LABEL)).toHaveDisplayValue('0.5');
  });

  test('scales the routing saving by the dual-network share', async () => {
    await openRouting();

    await pressButton(/Dual-network cards/);
    await fillField('Share of debit card sales', '45');
    await pressButton('Save');

    await expectText('$520.84');
  });

  test('drops the routing saving once routing is on', async () => {
    await openRouting();

    await pressControl('switch', 'Least-cost routing is already on');

    await expectText('$10,142');
    await expectText(/Routing is already on, so/);
  });

  test('counts the caps for a General venue only after it opts in', async () => {
    await openRouting({ details: { mode: 'GENERAL' } });
    await expectText(/not counted for this venue/);

    await pressControl('switch', 'Count the caps');

    await expectText('$11,183');
  });

  test.each([
    [/on a blended plan/, { mix: { pricingPlan: 'BLENDED' } }],
    [/on a flat rate/, { mix: { pricingPlan: 'FLAT' } }],
    [/should have come off/, { mix: { pricingPlan: 'IC_PLUS' } }],
    [/its saving reaches you/, { details: { mode: 'GENERAL' }, mix: { pricingPlan: 'IC_PLUS' } }],
    [/card split is an estimate/, { mix: { isEstimate: true } }],
    [/so routing adds nothing/, { settings: { acquirerMarginPct: 0.1 } }],
    [/No saving found/, { settings: { acquirerMarginPct: 2, isRoutingEnabled: true } }],
    [/for both eftpos and debit/, { mix: { rails: [buildRail('CREDIT', 100, 1.5)] } }],
  ])('says %s for %j', async (expectedText, options) => {
    await openRouting(options);

    await expectText(expectedText);
  });

  test('links to the venue form without a card turnover', async () => {
    await openRouting({ details: { monthlyCardTurnoverCents: 0 } });

    await pressButton('Add your card turnover');

    expect(await screen.findByLabelText('Monthly card turnover')).toBeOnTheScreen();
  });

  test('links to Payments without a payment mix', async () => {
    await renderVenue({ venue: SAMPLE_KITCHEN });
    await pressControl('tab', 'Menus');
    await pressButton(/Routing and caps/);

    await pressButton('Add your payment mix');

    expect(await screen.findByRole('tab', { name: 'Payments' })).toBeSelected();
  });
});

describe('Cap table', () => {
  async function fillCreditCap(startDate) {
    await pressButton('Add cap');
    await selectOption('Card type', 'Credit');
    await fillField(CAP_LABEL, '0.2');
    await fillField('Starts on', startDate);
  }

  test('uses an edited cap in the estimate', async () => {
    await openCapTable();

    await pressButton(/Credit/);
    await fillField(CAP_LABEL, '0.8');
    await pressButton('Save cap');
    await pressButton('Back');

    await expectText('$2,809 a year');
  });

  test('stores every field of a new cap', async () => {
    const { loadCaps } = await openCapTable();
    await fillCreditCap('1/4/2027');
    await fillField('Or cents (optional)', '6');
    await fillField('Note (optional)', ' Announced ');

    await pressButton('Save cap');

    expect((await loadCaps()).at(-1)).toMatchObject({
      rail: 'CREDIT',
      capPct: 0.2,
      capFixedCents: 6,
      effectiveFrom: '2027-04-01',
      note: 'Announced',
    });
  });

  test('shows a future cap and does not apply it', async () => {
    await openCapTable();
    await fillCreditCap('9/1/2027');

    await pressButton('Save cap');

    await expectText('Starting later');
    await pressButton('Back');
    await expectText('$11,183');
  });

  test('refuses a second cap for the same card type and date', async () => {
    await openCapTable();
    await fillCreditCap('1 Oct 2026');

    await pressButton('Save cap');

    await expectText('This card type already has a cap from that date.');
  });

  test('clears the date’s error once the card type changes', async () => {
    await openCapTable();
    await fillCreditCap('1 Oct 2026');
    await pressButton('Save cap');

    await selectOption('Card type', 'Amex');

    await expectText('Thu 1 October 2026');
  });

  test('keeps the table and the typed cap when the save fails partway', async () => {
    const storedCaps = DEFAULT_CAP_RATES.slice(0, 1);
    const { connection, loadCaps } = await openCapTable(storedCaps);
    await fillCreditCap('1/4/2027');
    connection.failNextWrite(/INSERT INTO cap_rates/);

    await pressButton('Save cap');

    await expectText(/could not be saved/);
    expect(screen.getByLabelText(CAP_LABEL)).toHaveDisplayValue('0.2');
    expect(await loadCaps()).toEqual(storedCaps);
  });

  test('stays empty after the last cap is deleted', async () => {
    await openCapTable(DEFAULT_CAP_RATES.slice(0, 1));

    await pressButton(/eftpos/);
    await pressButton('Delete cap');
    await pressButton('Delete');

    await expectText('No caps');
  });

  test('keeps every cap when a deletion fails partway', async () => {
    const { connection, loadCaps } = await openCapTable();
    await pressButton(/Credit/);
    await pressButton('Delete cap');
    connection.failNextWrite(/INSERT INTO cap_rates/);

    await pressButton('Delete');

    await expectText(/could not be deleted/);
    expect(await loadCaps()).toEqual(DEFAULT_CAP_RATES);
  });

  test('restores the defaults', async () => {
    await openCapTable([]);

    await pressButton('Restore default caps');
    await pressButton('Restore');

    await expectText(/Commercial cards stay at 0.80%/);
    expect(screen.queryByText('Restore default caps')).toBeNull();
  });

  test('keeps the edited table when the restore fails', async () => {
    const { connection, loadCaps } = await openCapTable([]);
    await pressButton('Restore default caps');
    connection.failNextWrite(/DELETE FROM edited_cap_table/);

    await pressButton('Restore');

    await expectText(/could not be restored/);
    expect(await loadCaps()).toEqual([]);
  });
});
