import { fireEvent, screen } from '@testing-library/react-native';
import { CAFE_PAYMENT_MIX, SAMPLE_CAFE, SAMPLE_KITCHEN } from '@dev/samples/venues';
import { renderVenue } from '@test/support/render-app';
import { fillField, pressButton, pressControl, selectOption } from '@test/support/user-actions';

import { savePaymentMix } from '@/database/payment-mix.repository';
import { getVenue, updateRoutingSettings } from '@/database/venue.repository';

const ESTIMATED_CAFE = { ...SAMPLE_CAFE, paymentMix: { ...CAFE_PAYMENT_MIX, isEstimate: true } };

async function renderPayments(venue = SAMPLE_CAFE) {
  const app = await renderVenue({ venue });
  await pressControl('tab', 'Payments');
  const loadVenue = () =>
    app.database.runTransaction((transaction) => getVenue(transaction, app.venueId));
  return { ...app, loadVenue };
}

async function fillOneRate() {
  await fillField('Card rate', '1,6');
  await fillField('Cash share', '10');
  await fillField('Average sale', '24');
}

/** Runs `write` as another screen would. Saving the venue form then reloads every query. */
async function writeExternally({ database }, write) {
  await database.runTransaction(write);
  await pressButton('Edit venue');
  await pressButton('Save venue');
}

const getTab = (name) => screen.getByRole('tab', { name });

describe('without a mix', () => {
  async function renderOneRateSheet() {
    const app = await renderPayments(SAMPLE_KITCHEN);
    await pressButton('One rate for all cards');
    return app;
  }

  test('saves one rate as an estimated mix', async () => {
    const { loadVenue } = await renderOneRateSheet();
    await fillOneRate();

    await pressButton('Save payment mix');

    const { paymentMix } = await loadVenue();
    expect(paymentMix).toMatchObject({ averageTransactionCents: 2400, isEstimate: true });
    expect(paymentMix.rails[1]).toMatchObject({
      sharePct: 41.4,
      ratePct: 1.6,
      surchargeable: true,
    });
  });

  test('shows the Menus tab after one rate is saved', async () => {
    await renderOneRateSheet();
    await fillOneRate();

    await pressButton('Save payment mix');

    expect(getTab('Menus')).toBeSelected();
  });

  test('shows a message at each invalid one-rate field', async () => {
    await renderOneRateSheet();
    await fillField('Cash share', '100');

    await pressButton('Save payment mix');

    expect(screen.getByText('Enter the rate you pay on cards.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a share from 0 to 99%.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your average sale.')).toBeOnTheScreen();
  });

  test('saves nothing and keeps the one-rate sheet when the write fails partway', async () => {
    const { connection, countRows } = await renderOneRateSheet();
    await fillOneRate();
    connection.failNextWrite(/payment_rails/);

    await pressButton('Save payment mix');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Card rate')).toHaveDisplayValue('1,6');
    expect(await countRows('payment_mixes')).toBe(0);
  });

  test('saves a first mix entered by card type, then shows the Menus tab', async () => {
    const { loadVenue } = await renderPayments(SAMPLE_KITCHEN);
    await pressButton('Enter each card type');
    await fillField('Credit share of sales', '100');
    await fillField('Credit rate', '1.5');
    await fillField('Average sale', '20');

    await pressButton('Save');

    const { rails } = (await loadVenue()).paymentMix;
    expect(rails.map((rail) => rail.sharePct)).toEqual([0, 0, 100, 0, 0, 0]);
    expect(getTab('Menus')).toBeSelected();
  });
});

describe('the editor', () => {
  test('updates the cost as a rate is typed', async () => {
    await renderPayments();

    await fillField('Debit rate', '2.25');

    expect(screen.getByText('Cards cost 1.56% of all sales')).toBeOnTheScreen();
  });

  test('says how far the shares exceed 100', async () => {
    await renderPayments();

    await fillField('Cash share of sales', '11.5');

    expect(screen.getByText('Take off 2.5% to save')).toBeOnTheScreen();
  });

  test('saves every kind of field', async () => {
    const { loadVenue } = await renderPayments();
    await fillField('eftpos fee per sale', '0.10');
    await pressControl('switch', 'eftpos: Was surcharged');
    await fillField('Average sale', '21');
    await selectOption('Pricing plan', 'Interchange-plus');
    await fillField('Provider’s margin (optional)', '0.65');

    await pressButton('Save');

    const { paymentMix, acquirerMarginPct } = await loadVenue();
    expect(paymentMix.rails[0]).toMatchObject({ fixedFeeCents: 10, surchargeable: false });
    expect(paymentMix).toMatchObject({ averageTransactionCents: 2100, pricingPlan: 'IC_PLUS' });
    expect(acquirerMarginPct).toBe(0.65);
  });

  test('shows a message at an invalid field', async () => {
    await renderPayments();
    await fillField('Amex fee per sale', '30');

    await pressButton('Save');

    expect(screen.getByText('Over half your average sale.')).toBeOnTheScreen();
  });

  test('clears a fee’s message when the average sale is corrected', async () => {
    await renderPayments();
    await fillField('Amex fee per sale', '30');
    await pressButton('Save');

    await fillField('Average sale', '185');

    expect(screen.queryByText('Over half your average sale.')).toBeNull();
  });

  test('saves once on a double tap', async () => {
    const { connection } = await renderPayments();
    const statementCount = connection.statements.length;
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Payment mix saved');
    const statements = connection.statements.slice(statementCount);
    expect(statements.filter((sql) => /INTO payment_mixes/.test(sql))).toHaveLength(1);
  });

  test('keeps the stored mix and the typed text when the write fails partway', async () => {
    const { connection, loadVenue } = await renderPayments();
    await fillField('Debit rate', '2');
    connection.failNextWrite(/UPDATE venues/);

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Debit rate')).toHaveDisplayValue('2');
    expect((await loadVenue()).paymentMix).toEqual(CAFE_PAYMENT_MIX);
  });

  test('fills the card types from one rate without saving them', async () => {
    const { loadVenue } = await renderPayments();
    await pressButton(/Use one rate instead/);
    await fillField('Card rate', '1.6');
    await fillField('Cash share', '10');

    await pressButton('Fill in card types');

    expect(screen.getByText('Cards cost 1.44% of all sales')).toBeOnTheScreen();
    expect((await loadVenue()).paymentMix).toEqual(CAFE_PAYMENT_MIX);
  });
});

describe('an estimated split', () => {
  test('stays labelled when a rate is edited', async () => {
    await renderPayments(ESTIMATED_CAFE);

    await fillField('Debit rate', '1.3');

    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });

  test('is no longer an estimate once a share is edited', async () => {
    const { loadVenue } = await renderPayments(ESTIMATED_CAFE);
    await fillField('Debit share of sales', '40');
    await fillField('Credit share of sales', '29');

    await pressButton('Save');

    expect(screen.queryByText('Estimate')).toBeNull();
    expect((await loadVenue()).paymentMix.isEstimate).toBe(false);
  });
});

describe('unsaved changes', () => {
  async function renderEditedPayments() {
    const app = await renderPayments();
    await fillField('Debit rate', '2');
    return app;
  }

  test('are shown with the question when the venue is left from another tab', async () => {
    await renderEditedPayments();
    await pressControl('tab', 'Menus');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Debit rate')).toHaveDisplayValue('2');
  });

  test('can be discarded', async () => {
    await renderEditedPayments();
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
  });

  test('are gone after a save', async () => {
    await renderEditedPayments();
    await fillField('Credit rate', '1.6');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
  });

  test('do not block the deletion of the venue', async () => {
    await renderEditedPayments();
    await pressButton('Edit venue');
    await pressButton('Delete venue');

    await pressButton('Delete');

    expect(await screen.findByText('No venues yet')).toBeOnTheScreen();
  });
});

describe('a change made on another screen', () => {
  const writeAverageTransaction = (app) =>
    writeExternally(app, (transaction) =>
      savePaymentMix(transaction, app.venueId, {
        ...CAFE_PAYMENT_MIX,
        averageTransactionCents: 2200,
      }),
    );

  test('appears in the editor', async () => {
    await writeAverageTransaction(await renderPayments());

    expect(screen.getByLabelText('Average sale')).toHaveDisplayValue('22.00');
  });

  test('does not count as an unsaved change', async () => {
    await writeAverageTransaction(await renderPayments());

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Venues' })).toBeOnTheScreen();
  });

  test('leaves an earlier edit guarded', async () => {
    const app = await renderPayments();
    await fillField('Debit rate', '2');
    await writeAverageTransaction(app);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is kept when an earlier edit is saved', async () => {
    const app = await renderPayments();
    const routingSettings = { acquirerMarginPct: 0.5, isRoutingEnabled: true };
    const changedVenue = { ...(await app.loadVenue()), ...routingSettings };
    await fillField('Debit rate', '2');
    await writeExternally(app, (transaction) =>
      updateRoutingSettings(transaction, app.venueId, changedVenue),
    );

    await pressButton('Save');

    const venue = await app.loadVenue();
    expect(venue).toMatchObject(routingSettings);
    expect(venue.paymentMix.rails[1].ratePct).toBe(2);
  });
});
