import { expect } from '@playwright/test';

import { test } from '../previewPage';
import {
  createCsv,
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
} from '../../test/statementSamples';

const createShopRows = (prefix: string, rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.UTC(2026, 9, 1 + (index % 90))).toISOString().slice(0, 10);
    return `${date},${prefix} ${index},-${prefix.length * 7 + (index % 900)}.${10 + (index % 89)}`;
  });

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding();
  await app.pressButton('Import');
});

test('refused files', async ({ app }) => {
  await app.chooseFile('%PDF-1.7\n');
  await app.captureScreenshot('import-unreadable-file');
  await app.chooseFile(Buffer.alloc(11 * 1024 * 1024, 'a'));
  await app.captureScreenshot('import-too-large');
});

test('files that need the user', async ({ app }) => {
  const files = {
    'import-no-date-column': createCsv(
      'When,Description,Amount',
      'Week 1,GYM,-299.00',
      'Week 2,SHOP,-45.00',
    ),
    'import-no-amount-column': createCsv('Date,Description', '2026-12-01,GYM', '2026-12-02,SHOP'),
    'import-direction-unknown': createStatement(
      '2026-12-01,RIVER GYM,299.00',
      '2026-12-02,CORNER SHOP,45.00',
    ),
    'import-unreadable-rows': createStatement(
      ...createMonthlyRows('RIVER GYM', '-299.00'),
      '2026-13-45,SHOP,-10.00',
      '2026-12-20,CAFE,12..5x',
    ),
    'import-balance-disagrees': createCsv(
      'Date,Description,Amount,Balance',
      '2026-12-01,GYM,-299.00,701.00',
      '2026-12-02,SHOP,-50.00,651.00',
      '2026-12-03,CAFE,-40.00,500.00',
      '2026-12-04,FUEL,-100.00,400.00',
    ),
  };
  for (const [name, content] of Object.entries(files)) {
    await app.chooseFile(content);
    await app.captureScreenshot(name);
    await app.goBack();
  }
});

test('choosing columns', async ({ app }) => {
  await app.chooseFile();
  await app.pressButton('More columns');
  await app.captureScreenshot('import-all-columns');
  await app.pressButton('Amount, Amount');
  await app.captureScreenshot('import-choose-column');
});

test('reading and saving', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 3 });
  await app.chooseFile(createStatement(createShopRows('SHOP', 95_000).join('\n')));
  await expect(app.getText('Reading your statement')).toBeVisible();
  await app.captureScreenshot('import-reading', 0);
  await app.confirmImport();
  await app.captureScreenshot('import-saving', 0);
});

test('a failed save, then a repeated file', async ({ app }) => {
  await app.chooseFile(GYM_STATEMENT);
  await app.setStandIn('database', 'failsToWrite');
  await app.confirmImport();
  await app.captureScreenshot('import-save-failed');
  await app.setStandIn('database', 'works');
  await app.confirmImport();
  await app.pressButton('Import another statement');
  await app.chooseFile(GYM_STATEMENT);
  await app.confirmImport();
  await app.captureScreenshot('import-nothing-new');
});

test('another account', async ({ app }) => {
  await app.chooseFile(createStatement(...createShopRows('SHOP', 90)));
  await app.confirmImport();
  await app.pressButton('Import another statement');
  await app.chooseFile(createStatement(...createShopRows('OTHER MARKET', 90)));
  await app.confirmImport();
  await app.captureScreenshot('import-other-account');
});
