import { test } from '../previewPage';
import { CROWDED_STATEMENT } from '../../test/statementSamples';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('main screens', async ({ app }) => {
      await app.captureScreenshot('onboarding-promise');
      await app.pressButton('Get started');
      await app.selectOption('FNB');
      await app.captureScreenshot('onboarding-bank');
      await app.pressButton('Continue');
      await app.captureScreenshot('onboarding-payday');
      await app.pressButton('Continue');
      await app.captureScreenshot('onboarding-reminders');
      await app.pressButton('Turn on reminders');
      await app.captureScreenshot('watchlist-empty');
      await app.pressButton('Import');
      await app.captureScreenshot('import-choose');
      await app.chooseFile();
      await app.captureScreenshot('import-review');
      await app.confirmImport();
      await app.captureScreenshot('import-summary', 1200);
      await app.pressButton('See my watchlist');

      await app.openDebit('Outsurance');
      await app.captureScreenshot('debit-active');
      await app.goBack();
      await app.openDebit('Xprs Benef');
      await app.captureScreenshot('debit-seen-once');
      await app.pressButton('Dispute');
      await app.pressButton('Add name');
      await app.fillField('Full name', 'A Holder');
      await app.pressButton('Save');
      await app.captureScreenshot('dispute');
      await app.goBack();
      await app.goBack();

      for (const merchantName of ['Nedbank Home Loan', 'Discovery Health', 'Cartrack']) {
        await app.openDebit(merchantName);
        await app.pressButton('Lock in vault');
        await app.goBack();
      }
      await app.scrollBy(-5000);
      await app.waitForToastTimeout();
      await app.captureScreenshot('watchlist');
      for (const tabName of ['Vault', 'Seals', 'Settings', 'Forecast']) {
        await app.openTab(tabName);
        await app.captureScreenshot(tabName.toLowerCase());
      }
      await app.pressButton(/^15 January 2027/);
      await app.captureScreenshot('forecast-day');
    });

    test('60 debits, a long name and a seven-figure amount', async ({ app }) => {
      await app.completeOnboarding();
      await app.importStatement(CROWDED_STATEMENT);
      await app.captureScreenshot('crowded-watchlist');
      await app.openTab('Forecast');
      await app.selectOption('90 days');
      await app.captureScreenshot('crowded-forecast');
      await app.openTab('Watchlist');
      await app.openDebit('Greater.*');
      await app.captureScreenshot('crowded-debit');
      await app.pressButton('Dispute');
      await app.captureScreenshot('crowded-dispute');
      await app.goBack();
      await app.pressButton('Lock in vault');
      await app.goBack();
      await app.openTab('Vault');
      await app.waitForToastTimeout();
      await app.captureScreenshot('crowded-vault');
    });
  });
}
