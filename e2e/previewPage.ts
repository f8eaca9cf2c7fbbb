import { test as baseTest, expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

const NOW = new Date('2027-01-10T09:41:00+02:00');
const SHEET_ANIMATION_MS = 900;
const TOAST_DURATION_MS = 6500;

/** Drives the browser preview as a user does. */
class PreviewPage {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  async closeSheet() {
    await this.pressButton('Close');
    await expect(this.getButton('Close')).toBeHidden();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  async setStandIn(name: string, choice: string) {
    await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [name, choice]);
  }

  async completeOnboarding(bankName = 'FNB') {
    await this.pressButton('Get started');
    await this.selectOption(bankName);
    await this.pressButton('Continue');
    await this.pressButton('Continue');
    await this.pressButton('Turn on reminders');
    await expect(this.getText('No statements yet')).toBeVisible();
  }

  /** Answers the open file chooser: with the sample statement when `content` is omitted. */
  async answerFileChooser(content?: string | Buffer, name = 'statement.csv') {
    if (content === undefined) return this.pressButton('Use the sample statement');
    const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
    await this.page.getByLabel('File', { exact: true }).setInputFiles(file);
  }

  async chooseFile(content?: string | Buffer) {
    await this.pressButton(/^Choose (a|another) file$/);
    await this.answerFileChooser(content);
  }

  async confirmImport() {
    await this.pressButton(/^(Import [\d,]+ new|Continue with nothing new)/);
  }

  async importStatement(content?: string | Buffer) {
    await this.pressButton('Import');
    await this.chooseFile(content);
    await this.confirmImport();
    await this.pressButton('See my watchlist');
  }

  async scrollBy(distance: number) {
    const { width, height } = this.page.viewportSize()!;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
    await this.page.waitForTimeout(200);
  }

  /** Scrolls from the top until the list has mounted the debit's row. */
  async findDebitRow(merchantName: string) {
    const row = this.getButton(new RegExp(`^${merchantName}, R`));
    await this.scrollBy(-5000);
    for (let attempt = 0; attempt < 20 && !(await row.isVisible()); attempt += 1) {
      await this.scrollBy(250);
    }
    return row;
  }

  async openDebit(merchantName: string) {
    await (await this.findDebitRow(merchantName)).click();
  }

  /** Drags a row to the left and, unless `isHeld`, releases it. */
  async swipeDebit(merchantName: string, isHeld = false) {
    const row = await this.findDebitRow(merchantName);
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 60, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
    if (!isHeld) await this.page.mouse.up();
  }

  async waitForToastTimeout() {
    await this.page.waitForTimeout(TOAST_DURATION_MS);
  }

  async downloadExport() {
    const downloadPromise = this.page.waitForEvent('download');
    await this.pressButton('Stand-ins');
    await this.pressButton(/^Download wagter-.*\.json$/);
    await this.pressButton('Stand-ins');
    return readFile(await (await downloadPromise).path());
  }

  async captureScreenshot(name: string, delayMs = SHEET_ANIMATION_MS) {
    await this.page.waitForTimeout(delayMs);
    const { width, height } = this.page.viewportSize()!;
    await this.page.screenshot({
      path: `screenshots/${width}x${height}/${name}.png`,
      style: '#stand-ins { display: none }',
    });
  }
}

/** Opens the preview on a fixed date, and fails any test in which a request leaves its server. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, baseURL }, runTest) => {
    const foreignUrls: string[] = [];
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(baseURL!) && !/^(data|blob):/.test(url)) foreignUrls.push(url);
    });
    await page.clock.setSystemTime(NOW);
    await page.goto('/');
    await runTest(new PreviewPage(page));
    expect(foreignUrls).toEqual([]);
  },
});
