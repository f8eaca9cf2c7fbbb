import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  openDebit,
  openTab,
  pressButton,
  renderAccount,
  typeText,
} from '../renderApp';
import { createMonthlyRows, createStatement, GYM_STATEMENT } from '../statementSamples';

describe('8: opening a dispute in Mail', () => {
  async function sendDispute() {
    const account = await renderAccount(GYM_STATEMENT);
    await openDebit('River Gym');
    await pressButton('Dispute');
    await pressButton('Open in Mail');
    return account;
  }

  test('addresses the bank and names the merchant, reference, amount and date', async () => {
    const { services } = await sendDispute();

    const [message] = services.mail.composedMessages;
    expect(message.recipient).toBe('care@fnb.co.za');
    expect(message.body).toContain(
      'Collector: River Gym\nReference: 40021877\nAmount: R299.00\nDebit date: 15 December 2026',
    );
  });

  test('marks the debit as disputed', async () => {
    const account = await sendDispute();
    expect(account.readTables().recurringDebits).toMatchObject([{ state: 'disputed' }]);
  });

  test('earns Disputer', async () => {
    await sendDispute();
    expect(screen.getByText('Seal earned: Disputer')).toBeOnTheScreen();
  });
});

test('10: Export shares a .json file that holds every debit', async () => {
  const { services } = await renderAccount(
    createStatement(
      ...createMonthlyRows('RIVER GYM 40021877', '-299.00'),
      ...createMonthlyRows('ACME LIFE 5512093', '-99.00'),
    ),
  );
  await openTab('Settings');

  await pressButton('Export JSON');
  await screen.findByText('Your export is ready');

  const { fileName, jsonText } = services.files.cachedExport!;
  expect(fileName).toBe('wagter-2027-01-10.json');
  expect(
    JSON.parse(jsonText)
      .recurringDebits.map(({ merchantName }) => merchantName)
      .sort(),
  ).toEqual(['Acme Life', 'River Gym']);
});

test('11: Delete Account shows Onboarding and leaves an empty Watchlist', async () => {
  await renderAccount(GYM_STATEMENT);
  await openTab('Settings');
  await pressButton('Delete Account');

  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await completeOnboarding();

  expect(screen.getByText('Import a statement to find recurring debits')).toBeOnTheScreen();
});
