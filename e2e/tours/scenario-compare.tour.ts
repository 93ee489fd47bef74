import { test, type AppDriver } from '../support/app-driver';

async function openComparison(app: AppDriver, venueName: RegExp) {
  await app.press(venueName);
  await app.press('Menus', 'tab');
  await app.press(/Compare scenarios/);
}

async function saveOneRate(app: AppDriver, rate: string, hasSurcharged: boolean) {
  await app.press('One rate for all cards');
  await app.fill('Card rate', rate);
  await app.fill('Cash share', '12');
  await app.fill('Average sale', '24');
  if (!hasSurcharged) await app.press('We surcharged cards', 'switch');
  await app.press('Save payment mix');
  await app.press(/Compare scenarios/);
}

test('a venue that surcharged every card', async ({ app }) => {
  await app.launchWithSamples();
  await openComparison(app, /Wattle Street Café/);
  await app.expectText('$98.86');
  await app.capture('compare');
  await app.scrollTo('What moves the result');
  await app.capture('compare-scrolled');
  await app.press(/^Average sale/);
  await app.capture('compare-average-sale-no-fee');
  await app.press('Close');
  await app.press(/^Pricing plan/);
  await app.capture('compare-pricing-plan-no-margin');
});

test('a venue with fixed fees and a card type without a surcharge', async ({ app }) => {
  await app.launchWithSamples();
  await openComparison(app, /Harbour Wine Bar/);
  await app.expectText('Why they differ.');
  await app.capture('compare-absorbed');
  await app.press(/^Average sale/);
  await app.capture('compare-average-sale');
  await app.press('Close');
  await app.press(/^Pricing plan/);
  await app.capture('compare-pricing-plan');
});

test('a General venue, before and after it has a mix', async ({ app }) => {
  await app.launchWithSamples();
  await openComparison(app, /Kōwhai Kitchen/);
  await app.expectText('Nothing to compare yet');
  await app.capture('compare-empty');
  await app.press('Add your payment mix');
  await saveOneRate(app, '1.6', true);
  await app.expectText('If you only drop the surcharge');
  await app.capture('compare-general');
  await app.press(/^Pricing plan/);
  await app.capture('compare-pricing-plan-general');
});

for (const [name, rate, text] of [
  ['never-surcharged', '1.6', 'You never surcharged'],
  ['no-cost', '0', 'Cards cost you nothing'],
]) {
  test(`the state ${name}`, async ({ app }) => {
    await app.launchWithSamples();
    await app.press(/Kōwhai Kitchen/);
    await saveOneRate(app, rate, false);
    await app.expectText(text);
    await app.capture(`compare-${name}`);
  });
}

test('a comparison that loads slowly, then fails', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.expectText('$1,979');
  await app.setFault('database-stall');
  await app.press(/Compare scenarios/);
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('compare-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('compare-failed');
});

test('a comparison with large amounts @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await app.press(/The Grand Esplanade/);
  await app.press('Payments', 'tab');
  await app.fill('Average sale', '9999.99');
  await app.press('Save');
  await app.expectText('Payment mix saved');
  await app.page.getByText('Payment mix saved').waitFor({ state: 'hidden' });
  await app.press('Menus', 'tab');
  await app.press(/Compare scenarios/);
  await app.expectText('Per average sale');
  await app.capture('compare-extreme');
  await app.scrollTo('What customers pay');
  await app.capture('compare-extreme-scrolled');
});
