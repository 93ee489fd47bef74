import { test, type AppDriver } from '../support/app-driver';

async function openPlan(app: AppDriver, venueName: RegExp, menuName?: RegExp) {
  await app.press(venueName);
  await app.press('Plan new prices');
  if (menuName) await app.press(menuName);
  await app.expectText('Show working');
}

test('planning the sample café', async ({ app }) => {
  await app.launchWithSamples();
  await openPlan(app, /Wattle Street Café/);
  await app.expectText('+1.15%');
  await app.capture('plan');
  await app.press('Show working');
  await app.capture('plan-working');
  await app.press('Close');
  await app.press(/^Up to 50c/, 'radio');
  await app.expectText('Covers 399%');
  await app.press('Hide the others');
  await app.scrollTo('Price rise needed');
  await app.capture('plan-overshoot');
  await app.scrollTo('New prices');
  await app.capture('plan-prices');
  await app.press('Balance');
  await app.press('Compare all six');
  await app.scrollTo('Price rise needed');
  await app.capture('plan-balanced');
  await app.press(/^Suggestions/, 'radio');
  await app.press('Hold Smashed avo');
  await app.capture('plan-suggestions');
  await app.press('Search prices');
  await app.press(/^All/, 'radio');
  await app.fill('Search by name or category', 'eggs');
  await app.expectText('Eggs Benedict');
  await app.capture('plan-search');
  await app.press('Eggs Benedict');
  await app.capture('plan-item-sheet');
  await app.press('Close');
  await app.press(/^Eggs Benedict, Ham, \$/);
  await app.fill('Or type a price', '10000');
  await app.press('Use this price');
  await app.expectText('Enter a price between');
  await app.capture('plan-line-sheet');
  await app.fill('Or type a price', '27');
  await app.press('Use this price');
  await app.expectText('Size prices swapped');
  await app.capture('plan-marks');
  await app.fill('Search by name or category', 'pizza');
  await app.expectText('No prices match');
  await app.capture('plan-search-empty');
  await app.press('Close search');
  await app.press('Hold or reset');
  await app.capture('plan-bulk-sheet');
});

test('saving and applying a plan', async ({ app }) => {
  await app.launchWithSamples();
  await openPlan(app, /Wattle Street Café/);
  await app.press(/^Keep surcharge/, 'radio');
  await app.capture('plan-no-rise');
  await app.setFault('database-write');
  await app.press('Save plan');
  await app.expectText('could not be saved');
  await app.capture('plan-failed');
  await app.setFault('');
  await app.press('Save plan');
  await app.expectText('can’t be exported');
  await app.capture('saved-plan-comparison');
  await app.press('Start a new plan from this');
  await app.press('No surcharge', 'radio');
  await app.press(/^Up to 50c/, 'radio');
  await app.press('Balance prices', 'switch');
  await app.press('Save plan');
  await app.expectText('Send to your till');
  await app.capture('saved-plan');
  await app.press('I’ve changed my prices');
  await app.capture('saved-plan-apply');
  await app.press('Update my menu');
  await app.expectText('Copied to your menu');
  await app.scrollTo('New prices');
  await app.capture('saved-plan-applied');
  await app.press('Delete plan');
  await app.capture('saved-plan-delete');
  await app.press('Cancel');
  await app.press('Back');
  await app.capture('venue-menus-repriced');
  await app.press('Plan new prices');
  await app.expectText('would add a second rise');
  await app.capture('plan-second-rise');
  await app.press('See saved plans');
  await app.expectText('On your menu');
  await app.capture('saved-plans');
});

test('plans with missing volumes and a margin', async ({ app }) => {
  await app.launchWithSamples();
  await openPlan(app, /Harbour Wine Bar/, /^Drinks/);
  await app.scrollTo(/^Rounding$/);
  await app.capture('plan-no-volumes');
  await app.press('Back');
  await app.press('Plan new prices');
  await app.press(/^Bar snacks/);
  await app.press('Include interchange caps', 'switch');
  await app.scrollTo('no volume.');
  await app.capture('plan-caps');
});

test('a plan with long names and large amounts @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await openPlan(app, /The Grand Esplanade/);
  await app.capture('plan-extreme');
  await app.scrollTo(/^Banquet packages/);
  await app.capture('plan-prices-extreme');
  await app.press('Save plan');
  await app.expectText('Send to your till');
  await app.capture('saved-plan-extreme');
});
