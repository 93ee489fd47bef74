// Prints how long the main actions take through the screens. It is a benchmark and asserts no time.
import type { Locator } from '@playwright/test';

import { test, type AppDriver } from './support/app-driver';

const RUN_COUNT = 3;
const MENU_NAMES = ['Menu of 300', 'Menu of 10,000'];

/** Runs in the page: clicks `element`, and resolves in the frame that shows one more `text`. */
function measureClickMs(element: HTMLElement, text: string): Promise<number> {
  const countMatches = () => document.body.textContent.split(text).length;
  const initialCount = countMatches();
  const startMs = performance.now();
  element.click();
  return new Promise((resolve) => {
    const checkFrame = () => {
      if (countMatches() > initialCount) resolve(performance.now() - startMs);
      else requestAnimationFrame(checkFrame);
    };
    requestAnimationFrame(checkFrame);
  });
}

async function measureJob(app: AppDriver, menuName: string) {
  const { page } = app;
  const findButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last();
  const durationsMs: Record<string, number> = {};
  async function measure(action: string, control: Locator, expectedText: string) {
    durationsMs[action] = await control.evaluate(measureClickMs, expectedText);
  }

  await measure('open the editor', findButton(new RegExp(`^${menuName}`)), 'Filled in for');
  await measure('open the plan', findButton('Plan new prices'), 'Show working');
  await measure(
    'change the rule',
    page.getByRole('radio', { name: /^End in/ }),
    'more than you need',
  );
  await measure('balance', page.getByRole('switch', { name: 'Balance prices' }), 'what is needed:');
  await measure('save the plan', findButton('Save plan'), 'Send to your till');
  await measure('open Export', findButton('Export'), 'Till CSV');

  const startMs = performance.now();
  await Promise.all([
    page.waitForEvent('download'),
    findButton('Share till CSV').dispatchEvent('click'),
  ]);
  durationsMs['share the till CSV'] = performance.now() - startMs;

  for (let screenIndex = 0; screenIndex < 3; screenIndex++) await app.press('Back');
  return durationsMs;
}

test('the main actions, with 50 venues and 100 saved plans', async ({ app }) => {
  await app.launchWithSamples('large');
  await app.press(/^Venue 1 /);

  const mediansMs: Record<string, Record<string, number>> = {};
  for (const menuName of MENU_NAMES) {
    const runs = [];
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++)
      runs.push(await measureJob(app, menuName));
    for (const action of Object.keys(runs[0])) {
      const sortedMs = runs.map((run) => run[action]).sort((left, right) => left - right);
      mediansMs[action] = {
        ...mediansMs[action],
        [menuName]: Math.round(sortedMs[Math.floor(RUN_COUNT / 2)]),
      };
    }
  }
  console.table(mediansMs);
});
