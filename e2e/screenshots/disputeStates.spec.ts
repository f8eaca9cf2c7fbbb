import { test } from '../previewPage';

test('from draft to withdrawal', async ({ app }) => {
  await app.completeOnboarding();
  await app.importStatement();
  await app.openDebit('Netflix');
  await app.pressButton('Dispute');
  await app.captureScreenshot('dispute-card-charge-no-name');
  await app.goBack();
  await app.goBack();
  await app.openDebit('Virgin Active');
  await app.pressButton('Dispute');
  await app.pressButton(/^Charge,/);
  await app.captureScreenshot('dispute-choose-charge');
  await app.selectOption('R599.00 on 15 Oct 2026');
  await app.captureScreenshot('dispute-past-60-days');
  await app.scrollBy(5000);
  await app.captureScreenshot('dispute-letter');
  await app.fillField('Your letter', 'Dear FNB\n\nPlease reverse this debit.');
  await app.pressButton(/^Reason,/);
  await app.captureScreenshot('dispute-choose-reason');
  await app.selectOption('I cancelled the contract');
  await app.captureScreenshot('dispute-rewrite', 1000);
  await app.pressButton('Rewrite letter');
  await app.setStandIn('mail', 'unavailable');
  await app.pressButton('Open in Mail');
  await app.captureScreenshot('dispute-no-mail-account');
  await app.closeSheet();
  await app.setStandIn('mail', 'unconfirmed');
  await app.pressButton('Open in Mail');
  await app.captureScreenshot('dispute-did-you-send-it');
  await app.pressButton('Yes, I sent it');
  await app.captureScreenshot('dispute-sent', 4000);
  await app.pressButton('Done');
  await app.captureScreenshot('debit-disputed');
  await app.goBack();
  await app.findDebitRow('Virgin Active');
  await app.scrollBy(5000);
  await app.captureScreenshot('watchlist-disputed');
  await app.openDebit('Virgin Active');
  await app.pressButton(/^Disputed on/);
  await app.pressButton('Withdraw dispute');
  await app.captureScreenshot('dispute-withdraw');
  await app.pressButton('Withdraw');
  await app.captureScreenshot('dispute-withdrawn');
});

for (const [bankName, screenshotName] of [
  ['Absa', 'dispute-unconfirmed-address'],
  ['Investec', 'dispute-no-address'],
]) {
  test(screenshotName, async ({ app }) => {
    await app.completeOnboarding(bankName);
    await app.importStatement();
    await app.openDebit('Outsurance');
    await app.pressButton('Dispute');
    await app.pressButton('Open in Mail');
    await app.captureScreenshot(screenshotName);
  });
}
