import { mkdir, writeFile } from 'node:fs/promises';

import { test } from '../previewPage';

test('launch failures', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.setStandIn('timePicker', 'failsToRender');
  await app.openTab('Settings');
  await app.captureScreenshot('launch-render-error');
  await app.setStandIn('database', 'failsToOpen');
  await page.reload();
  await app.captureScreenshot('launch-database-failed', 2000);
});

test('the splash', async ({ page }) => {
  // The splash stays while the fonts are pending. Playwright's own screenshot would wait for them.
  await page.route('**/*.ttf', () => undefined);
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await page.getByLabel('Wagter is starting').waitFor();
  const session = await page.context().newCDPSession(page);
  const { data } = await session.send('Page.captureScreenshot');
  await mkdir('screenshots/390x844', { recursive: true });
  await writeFile('screenshots/390x844/launch-splash.png', data, 'base64');
});

test('permission and editors', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Settings');
  await app.setStandIn('permission', 'requestable');
  await app.pressButton(/^Disputes email,/);
  await app.fillField('Email address', 'not an address');
  await app.pressButton('Save');
  await app.captureScreenshot('settings-email-invalid');
  await app.fillField('Email address', 'branch@bank.example');
  await app.pressButton('Save');
  await app.captureScreenshot('settings-permission-requestable');
  await app.setStandIn('permission', 'blocked');
  await app.pressButton(/^Payday,/);
  await app.captureScreenshot('settings-payday');
  await app.selectOption('28th');
  await app.captureScreenshot('settings-permission-blocked');
  await app.pressButton(/^Account holder,/);
  await app.fillField('Account number', '12');
  await app.pressButton('Save');
  await app.captureScreenshot('settings-holder-invalid');
  await app.pressButton('Close');
  await app.captureScreenshot('settings-discard-changes');
  await app.pressButton('Discard');
  await app.pressButton(/^Bank,/);
  await app.captureScreenshot('settings-bank');
  await app.selectOption('Capitec');
  await app.captureScreenshot('settings-keep-email', 1000);
});

test('the user’s data', async ({ app }) => {
  await app.completeOnboarding();
  await app.importStatement();
  await app.openTab('Settings');
  await app.pressButton('Export JSON');
  await app.captureScreenshot('settings-export');
  await app.pressButton('Done');
  await app.setStandIn('sharing', 'unavailable');
  await app.pressButton('Export JSON');
  await app.captureScreenshot('settings-sharing-unavailable');
  const exportBytes = await app.downloadExport();
  await app.pressButton('Done');
  await app.pressButton('Restore from an export');
  await app.answerFileChooser('{"app":"wagter","schemaVersion":99}');
  await app.captureScreenshot('settings-restore-refused');
  await app.pressButton('Choose another file');
  await app.answerFileChooser(exportBytes);
  await app.captureScreenshot('settings-restore-confirm');
  await app.closeSheet();
  await app.pressButton('Delete Account');
  await app.captureScreenshot('settings-delete-account');
  await app.closeSheet();
  await app.pressButton('Imported statements');
  await app.captureScreenshot('statements');
  await app.pressButton(/^Undo /);
  await app.captureScreenshot('statements-undo');
  await app.pressButton('Undo import');
  await app.captureScreenshot('statements-empty', 1000);
});
