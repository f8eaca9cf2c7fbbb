import { test } from '../previewPage';
import { createMonthlyRows, createStatement } from '../../test/statementSamples';

test.beforeEach(({ app }) => app.completeOnboarding());

test('without debits', async ({ app }) => {
  await app.pressButton('How to get a CSV from FNB');
  await app.captureScreenshot('watchlist-csv-instructions');
  await app.closeSheet();
  await app.importStatement(createStatement('2027-01-04,POS PURCHASE CORNER SHOP,-45.00'));
  await app.captureScreenshot('watchlist-nothing-found');
  for (const tabName of ['Forecast', 'Vault', 'Seals']) {
    await app.openTab(tabName);
    await app.captureScreenshot(`${tabName.toLowerCase()}-empty`);
  }
});

test('old statements and empty filters', async ({ app }) => {
  await app.importStatement(
    createStatement(...createMonthlyRows('RIVER GYM 40021877', '-299.00', '02')),
  );
  await app.captureScreenshot('watchlist-old-statements');
  await app.selectOption('Flagged 0');
  await app.captureScreenshot('watchlist-none-flagged');
  await app.selectOption('Locked 0');
  await app.captureScreenshot('watchlist-none-locked');
});

test('an empty forecast window', async ({ app }) => {
  await app.importStatement(
    createStatement(
      '2025-06-10,TV LICENCE 7712093,-265.00',
      '2026-06-10,TV LICENCE 7712093,-265.00',
    ),
  );
  await app.openTab('Forecast');
  await app.captureScreenshot('forecast-empty-window');
});

test('swiping and the vault', async ({ app, page }) => {
  await app.importStatement();
  await app.pressButton(/^Protection score/);
  await app.captureScreenshot('watchlist-score-breakdown');
  await app.closeSheet();
  await app.swipeDebit('Outsurance', true);
  await app.captureScreenshot('watchlist-swipe');
  await page.mouse.up();
  await app.captureScreenshot('watchlist-undo-and-seal', 1500);
  await app.swipeDebit('Netflix');
  await app.waitForToastTimeout();
  await app.openTab('Vault');
  await app.captureScreenshot('vault-changed-debit');
  await app.swipeDebit('Netflix', true);
  await app.captureScreenshot('vault-swipe');
  await page.mouse.up();
  await app.openTab('Forecast');
  await app.selectOption('90 days');
  await app.pressButton('Next month');
  await app.captureScreenshot('forecast-next-month');
});

test('debit actions', async ({ app }) => {
  await app.importStatement();
  await app.openDebit('Virgin Active');
  await app.pressButton('Dismiss Charged twice');
  await app.captureScreenshot('debit-flag-dismissed');
  await app.pressButton('Lock in vault');
  await app.captureScreenshot('debit-locked', 4000);
  await app.waitForToastTimeout();
  await app.pressButton('Rename Virgin Active');
  await app.captureScreenshot('debit-rename');
  await app.closeSheet();
  await app.pressButton('More actions');
  await app.captureScreenshot('debit-actions');
  await app.pressButton(/^Delete/);
  await app.captureScreenshot('debit-delete', 1000);
  await app.closeSheet();
  await app.pressButton('More actions');
  await app.pressButton(/^Mark as cancelled/);
  await app.captureScreenshot('debit-cancelled');
  await app.goBack();
  await app.openDebit('Cartrack');
  await app.waitForToastTimeout();
  await app.scrollBy(400);
  await app.captureScreenshot('debit-returned-charge');
  await app.goBack();
  await app.scrollBy(5000);
  await app.captureScreenshot('watchlist-ended-collapsed');
  await app.pressButton('Show 2');
  await app.scrollBy(5000);
  await app.captureScreenshot('watchlist-ended-expanded');
  await app.openDebit('DStv');
  await app.captureScreenshot('debit-stopped');
});
