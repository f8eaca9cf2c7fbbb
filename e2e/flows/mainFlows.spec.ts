import { expect } from '@playwright/test';

import { CROWDED_STATEMENT, GYM_STATEMENT } from '../../test/statementSamples';
import { test } from '../previewPage';

test.beforeEach(({ app }) => app.completeOnboarding());

test('an imported statement is still there after a reload', async ({ app, page }) => {
  await app.importStatement(GYM_STATEMENT);
  await expect(app.getText('River Gym')).toBeVisible();

  await page.reload();

  await expect(app.getButton('River Gym, R299.00, Monthly, In 5 days')).toBeVisible();
});

test('the sample statement gives a watchlist with flags', async ({ app }) => {
  await app.importStatement();
  await expect(app.getText('3 debits need a look')).toBeVisible();
});

test('back from the review returns to the file choice', async ({ app }) => {
  await app.pressButton('Import');
  await app.chooseFile(GYM_STATEMENT);
  await expect(app.getButton('Import 3 new transactions')).toBeVisible();

  await app.goBack();

  await expect(app.getText('Choose a CSV statement')).toBeVisible();
});

test('a swipe locks a debit, and another unlocks it', async ({ app }) => {
  await app.importStatement(GYM_STATEMENT);

  await app.swipeDebit('River Gym');
  await expect(app.getText('Locked 1')).toBeVisible();
  await app.openTab('Vault');
  await app.swipeDebit('River Gym');

  await expect(app.getText('Your vault is empty')).toBeVisible();
});

test('a form stays reachable in the space above a keyboard', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.pressButton(/^Account holder,/);
  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeFocused();

  await page.setViewportSize({ width: 390, height: 300 });

  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeInViewport();
});

test('a long watchlist mounts only the rows near the viewport', async ({ app, page }) => {
  await app.importStatement(CROWDED_STATEMENT);
  // In a browser, a covered screen has no height, so its list measures every row as visible.
  await page.reload();
  await expect(app.getText('All 60')).toBeVisible();
  expect(await page.getByLabel(/, Monthly, /).count()).toBeLessThan(30);
});

test('a dispute reaches the mail app', async ({ app, page }) => {
  await app.importStatement(GYM_STATEMENT);
  await app.openDebit('River Gym');
  await app.pressButton('Dispute');

  await app.pressButton('Open in Mail');
  await expect(app.getText('Dispute sent')).toBeVisible();

  await app.pressButton('Stand-ins');
  await expect(page.getByRole('region', { name: 'Mail' })).toContainText('To: care@fnb.co.za');
});

test('an export restores the data after Delete Account', async ({ app }) => {
  await app.importStatement(GYM_STATEMENT);
  await app.openTab('Settings');
  await app.pressButton('Export JSON');
  const exportBytes = await app.downloadExport();
  await app.pressButton('Done');
  await app.pressButton('Delete Account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete everything');

  await app.pressButton('Restore from an export');
  await app.answerFileChooser(exportBytes);
  await app.pressButton('Restore');

  await expect(app.getText('River Gym')).toBeVisible();
});
