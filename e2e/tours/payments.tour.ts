import { test } from '../support/app-driver';

test('one rate for all cards', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Kōwhai Kitchen/);
  await app.expectText('What do cards cost you?');
  await app.capture('payments-empty');
  await app.press('One rate for all cards');
  await app.capture('payments-one-rate-sheet');
  await app.press('Save payment mix');
  await app.expectText('Enter the rate you pay on cards.');
  await app.capture('payments-one-rate-invalid');
  await app.fill('Card rate', '1.6');
  await app.fill('Cash share', '12');
  await app.fill('Average sale', '24');
  await app.setFault('database-write');
  await app.press('Save payment mix');
  await app.expectText('could not be saved');
  await app.capture('payments-one-rate-failed');
  await app.setFault('');
  await app.press('Save payment mix');
  await app.expectText('Three steps to new prices');
  await app.press('Payments', 'tab');
  await app.expectText('A typical split');
  await app.capture('payments-estimate');
});

test('a first mix, entered by card type', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Kōwhai Kitchen/);
  await app.press('Enter each card type');
  await app.capture('payments-blank');
  await app.fill('eftpos share of sales', '40');
  await app.fill('Debit share of sales', '60');
  await app.fill('Debit rate', '12');
  await app.fill('Debit fee per sale', 'x');
  await app.press('Save');
  await app.expectText('Enter a rate.');
  await app.capture('payments-invalid');
});

test('editing a saved mix', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.press('Payments', 'tab');
  await app.expectText('Cards cost 1.14% of all sales');
  await app.capture('payments');
  await app.fill('Credit share of sales', '17');
  await app.expectText('Add 10% more to save');
  await app.capture('payments-total-off');
  await app.press('Menus', 'tab');
  await app.press('Back');
  await app.expectText('Discard your changes?');
  await app.capture('payments-discard');
  await app.press('Keep editing');
  await app.fill('Cash share of sales', '19');
  await app.scrollTo('Use one rate instead');
  await app.capture('payments-details');
  await app.setFault('database-write');
  await app.press('Save');
  await app.expectText('could not be saved');
  await app.capture('payments-failed');
  await app.setFault('');
  await app.press('Save');
  await app.expectText('Payment mix saved');
  await app.capture('payments-saved');
});

test('a mix with long figures @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await app.press('Payments', 'tab');
  await app.fill('eftpos share of sales', '41.86');
  await app.fill('eftpos rate', '1.3209');
  await app.fill('eftpos fee per sale', '10.25');
  await app.expectText('Take off 23.86% to save');
  await app.capture('payments-extreme');
});
