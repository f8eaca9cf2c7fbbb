import { fireEvent, screen } from '@testing-library/react-native';

import { getBankDefaults } from '../../src/domain/settings';
import { updateSettings } from '../../src/state/settingsThunks';
import {
  flushUpdates,
  goBack,
  openDebit,
  pressButton,
  renderApp,
  selectOption,
  typeText,
} from '../renderApp';
import { GYM_STATEMENT } from '../statementSamples';
import { createTestAccount } from '../testAccount';

async function openDispute({ bankId = 'fnb', mailOutcome = 'sent' } = {}) {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(updateSettings(getBankDefaults(bankId)));
  account.services.mail.outcome = mailOutcome;
  await renderApp(account.services);
  await openDebit('River Gym');
  await pressButton('Dispute');
  return account;
}

async function changeReason() {
  await pressButton(/^Reason,/);
  await selectOption('I cancelled the contract');
}

const readLetter = () => screen.getByLabelText('Your letter').props.value;
const readState = (account) => account.readTables().recurringDebits[0].state;

test('the days left of the 60 are shown', async () => {
  await openDispute();
  expect(screen.getByText('34 days left to dispute')).toBeOnTheScreen();
});

test('choosing an old charge says that the bank probably cannot reverse it', async () => {
  await openDispute();
  await pressButton(/^Charge,/);
  await selectOption('R299.00 on 15 Oct 2026');
  expect(screen.getByText(/over 60 days old/)).toBeOnTheScreen();
});

test('an unedited letter follows the reason', async () => {
  await openDispute();
  await changeReason();
  expect(readLetter()).toContain('I had already cancelled the contract.');
});

test('the letter can ask to stop future debits', async () => {
  await openDispute();
  fireEvent(screen.getByLabelText('Also stop future debits'), 'valueChange', true);
  expect(readLetter()).toContain('stop future debits');
});

test('a name added on the screen goes into the letter', async () => {
  await openDispute();
  await pressButton('Add name');
  await typeText('Full name', 'A Holder');
  await pressButton('Save');
  expect(readLetter()).toContain('Account holder: A Holder');
});

test.each([
  ['Keep my letter', /^My own words$/],
  ['Rewrite letter', /already cancelled the contract/],
])('changing the reason of an edited letter asks first: %s', async (answer, expectedPattern) => {
  await openDispute();
  await typeText('Your letter', 'My own words');

  await changeReason();
  await pressButton(answer);

  expect(readLetter()).toMatch(expectedPattern);
});

test('an edited draft survives leaving the screen', async () => {
  await openDispute();
  await typeText('Your letter', 'My own words');

  await goBack();
  await pressButton(/^Draft dispute/);

  expect(readLetter()).toBe('My own words');
});

test('a draft can be discarded', async () => {
  const account = await openDispute();
  await changeReason();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(account.readTables().disputes).toEqual([]);
});

test('a second tap on a closing sheet sends no second dispute', async () => {
  const account = await openDispute({ mailOutcome: 'unconfirmed' });
  await pressButton('Open in Mail');
  const confirmButton = await screen.findByRole('button', { name: 'Yes, I sent it' });

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await flushUpdates();

  expect(account.readTables().disputes).toHaveLength(1);
});

test('sending an edited letter leaves no draft', async () => {
  const account = await openDispute();
  await typeText('Your letter', 'My own words');
  await pressButton('Open in Mail');
  expect(account.readTables().disputes).toMatchObject([{ sent: true, body: 'My own words' }]);
});

test('a card number typed into the letter is masked on the way out', async () => {
  const { services } = await openDispute();
  await typeText('Your letter', 'My card is 4111 1111 1111 1111.');
  await pressButton('Open in Mail');
  expect(services.mail.composedMessages[0].body).toMatch(/^My card is \D*1111\.$/);
});

test('a cancelled composer leaves the debit active', async () => {
  const account = await openDispute({ mailOutcome: 'cancelled' });
  await pressButton('Open in Mail');
  expect(readState(account)).toBe('active');
});

test.each([
  ['Not yet', 'active'],
  ['Yes, I sent it', 'disputed'],
])('when the composer cannot tell, "%s" leaves the debit %s', async (answer, expectedState) => {
  const account = await openDispute({ mailOutcome: 'unconfirmed' });
  await pressButton('Open in Mail');
  await pressButton(answer);
  expect(readState(account)).toBe(expectedState);
});

test('without a mail account, the letter can be copied', async () => {
  const { services } = await openDispute({ mailOutcome: 'unavailable' });
  await pressButton('Open in Mail');
  await screen.findByText('No mail account on this phone');

  await pressButton('Copy letter');

  expect(services.device.clipboardText).toContain('Reference: 40021877');
});

test('sharing hands over the letter and does not mark it as sent', async () => {
  const account = await openDispute();
  await pressButton('Share');
  expect(account.services.device.sharedText).toContain('Reference: 40021877');
  expect(readState(account)).toBe('active');
});

test('an unconfirmed address is checked once', async () => {
  const account = await openDispute({ bankId: 'absa', mailOutcome: 'cancelled' });
  await pressButton('Open in Mail');
  await pressButton('Use this address');

  await pressButton('Open in Mail');

  expect(account.services.mail.composedMessages.map(({ recipient }) => recipient)).toEqual([
    'actionline@absa.co.za',
    'actionline@absa.co.za',
  ]);
});

test('a missing address is asked for and saved', async () => {
  const account = await openDispute({ bankId: 'investec' });
  await pressButton('Open in Mail');

  await typeText('Email address', 'care@bank.example');
  await pressButton('Use this address');

  expect(account.services.mail.composedMessages).toMatchObject([
    { recipient: 'care@bank.example' },
  ]);
  expect(account.readTables().settings.disputesEmail).toBe('care@bank.example');
});

test('a sent dispute can be withdrawn', async () => {
  const account = await openDispute();
  await pressButton('Open in Mail');

  await pressButton('Withdraw dispute');
  await pressButton('Withdraw');

  expect(readState(account)).toBe('active');
});
