import { expect } from '@playwright/test';

import { test, type AppDriver } from '../support/app-driver';

async function openBrief(app: AppDriver, venueName: RegExp) {
  await app.press(venueName);
  await app.press('Menus', 'tab');
  await app.press(/Negotiation brief/);
  await app.expectText('Dear Merchant Services team');
}

async function openCafeBrief(app: AppDriver) {
  await app.launchWithSamples();
  await openBrief(app, /Wattle Street Café/);
}

async function sendToPolish(app: AppDriver) {
  await app.press('Polish');
  await app.press('Send and polish');
}

test('editing a brief', async ({ app }) => {
  await openCafeBrief(app);
  await app.capture('brief');
  await app.scrollTo('Kind regards');
  await app.capture('brief-letter');
  await app.page.getByText('Kind regards').click();
  await app.capture('brief-editor');
  await app.setFault('database-write');
  await app.page.getByLabel('Letter text').press('Control+End');
  await app.page.keyboard.type('\nMerchant number 4471 0092');
  await app.expectText('Not saved.');
  await app.page.getByRole('status').waitFor({ state: 'hidden' });
  await app.capture('brief-editor-failed');
  await app.setFault('');
  await app.press('Retry');
  await app.press('Done');
  await app.expectText('Merchant number 4471 0092');
  await app.press('Requests', 'switch');
  await app.capture('brief-replace-dialog');
  await app.press('Keep my edits');
  await app.press('Back');
  await app.press('Edit venue');
  await app.fill('Monthly card turnover', '170,000');
  await app.press('Save venue');
  await app.press(/Negotiation brief/);
  await app.expectText('Your figures have changed');
  await app.capture('brief-outdated');
  await app.press('Edit letter');
  await app.fill('Letter text', '');
  await app.press('Done');
  await app.press('Keep my letter');
  await app.capture('brief-blank');
});

test('polishing a brief', async ({ app }) => {
  await openCafeBrief(app);
  await app.setFault('polish-unavailable');
  await app.press('Polish');
  await app.expectText('isn’t available');
  await app.capture('brief-polish-unavailable');
  await app.setFault('polish-stall');
  await app.press('Polish');
  await app.capture('brief-polish-consent');
  await app.press('Send and polish');
  await app.capture('brief-polish-running');
  await app.expectText('longer than usual');
  await app.capture('brief-polish-slow');
  await app.press('Cancel');
  await app.setFault('polish-figure');
  await sendToPolish(app);
  await app.expectText('altered your figures');
  await app.capture('brief-polish-rejected');
  await app.setFault('');
  await sendToPolish(app);
  await app.expectText('Read it through');
  await app.capture('brief-polished');
});

test('polishing a brief without a connection', async ({ app, context }) => {
  await openCafeBrief(app);
  await context.setOffline(true);
  await sendToPolish(app);
  await app.expectText('You’re offline');
  await app.capture('brief-polish-offline');
});

test('the PDF of a brief', async ({ app, context }) => {
  await openCafeBrief(app);
  const [pdfPage] = await Promise.all([context.waitForEvent('page'), app.press('Export PDF')]);
  await expect(pdfPage.getByRole('heading', { name: 'Review of card fees' })).toBeVisible();
});

test('a brief without figures', async ({ app }) => {
  await app.launchWithSamples();
  await openBrief(app, /Kōwhai Kitchen/);
  await app.capture('brief-empty');
});

test('a brief that loads slowly, then fails', async ({ app }) => {
  await app.launchWithSamples();
  await app.press(/Wattle Street Café/);
  await app.expectText('Ask for a better rate');
  await app.setFault('database-stall');
  await app.press(/Negotiation brief/);
  await app.page.getByRole('progressbar').waitFor();
  await app.capture('brief-loading');
  await app.setFault('database-read');
  await app.expectText('This didn’t load');
  await app.capture('brief-failed');
});

test('a brief with long names and large amounts @extreme', async ({ app }) => {
  await app.launchWithSamples('extreme');
  await openBrief(app, /The Grand Esplanade/);
  await app.capture('brief-extreme');
  await app.scrollTo('Kind regards');
  await app.capture('brief-letter-extreme');
  await app.press('Polish');
  await app.capture('brief-polish-consent-extreme');
  await app.press('Don’t send');
  await app.press('Edit letter');
  await app.capture('brief-editor-extreme');
});
