import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest, type Page } from '@playwright/test';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const RENDER_DELAY_MS = 250;
const SAMPLE_LOAD_TIMEOUT_MS = 120_000;

type Name = string | RegExp;

/** Drives the browser preview as a user would. Names match exactly unless they are patterns. */
export class AppDriver {
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly projectName: string,
  ) {}

  async launch() {
    await this.page.goto('/');
    await expect(this.page.getByRole('heading', { name: 'Venues', exact: true })).toBeVisible();
  }

  async launchWithSamples(sampleSet: 'default' | 'extreme' | 'large' = 'default') {
    await this.launch();
    await this.page.evaluate((name) => localStorage.setItem('preview.samples', name), sampleSet);
    await this.press('Load sample venues');
    await this.page
      .getByText('No venues yet')
      .waitFor({ state: 'hidden', timeout: SAMPLE_LOAD_TIMEOUT_MS });
  }

  /** Makes a stand-in in `dev/stand-ins` fail or stall; an empty string ends the fault. */
  async setFault(fault: string) {
    await this.page.evaluate((value) => localStorage.setItem('preview.fault', value), fault);
  }

  /** Of several matches, the last is the one in an open overlay. */
  async press(name: Name, role: Parameters<Page['getByRole']>[0] = 'button') {
    this.tapCount++;
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async fill(label: Name, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async select(label: Name, optionLabel: string) {
    const select = this.page.getByRole('combobox', { name: label, exact: true }).last();
    await select.selectOption({ label: optionLabel });
  }

  async expectText(text: Name) {
    await expect(this.findText(text)).toBeVisible();
  }

  /** Scrolls until `text` is near the top of its list. */
  async scrollTo(text: Name) {
    await this.findText(text).evaluate((element) => {
      element.style.scrollMarginTop = '56px';
      element.scrollIntoView({ block: 'start' });
    });
  }

  /** Records the current screen: as light and dark screenshots, or as an accessibility check. */
  async capture(name: string) {
    if (this.projectName === 'e2e') return this.checkAccessibility(name);
    const directory = this.projectName === 'screenshots' ? '390x844' : '360x640';
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(RENDER_DELAY_MS);
      await this.page.screenshot({ path: `screenshots/${directory}/${name}.${colorScheme}.png` });
    }
  }

  private findText(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  private async checkAccessibility(name: string) {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const blockingViolations = violations
      .filter((violation) => BLOCKING_IMPACTS.includes(violation.impact))
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
    expect.soft(blockingViolations, `accessibility of ${name}`).toEqual([]);
  }
}

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture, testInfo) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(new AppDriver(page, testInfo.project.name));
    expect(pageErrors).toEqual([]);
  },
});
