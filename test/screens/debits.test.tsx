import { fireEvent, screen } from '@testing-library/react-native';

import {
  goBack,
  openDebit,
  openTab,
  pressButton,
  renderAccount,
  selectOption,
  flushUpdates,
  typeText,
} from '../renderApp';
import {
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';
import { silenceWarnings } from '../testAccount';

async function openGym() {
  const account = await renderAccount(GYM_STATEMENT);
  await openDebit('River Gym');
  return account;
}

async function runSwipeAction() {
  fireEvent(screen.getByLabelText(/^River Gym, R/), 'accessibilityAction', {
    nativeEvent: { actionName: 'swipeAction' },
  });
  await flushUpdates();
}

const readState = (account) => account.readTables().recurringDebits[0].state;

afterEach(() => jest.restoreAllMocks());

test('the Flagged filter hides unflagged debits', async () => {
  await renderAccount(GYM_STATEMENT, NAEDO_STATEMENT);
  await selectOption('Flagged 1');
  expect(screen.getByText('Quickloan')).toBeOnTheScreen();
  expect(screen.queryByText('River Gym')).toBeNull();
});

test('the score breakdown names what costs points', async () => {
  await renderAccount(GYM_STATEMENT, NAEDO_STATEMENT);
  await pressButton(/^Protection score 80/);
  expect(await screen.findByText('−15')).toBeOnTheScreen();
  expect(screen.getByText('−5')).toBeOnTheScreen();
});

test('a seen-once debit shows its days left to dispute', async () => {
  await renderAccount(createStatement('2026-12-28,NAEDO XPRS BENEF 88231904,-99.00'));
  expect(screen.getByText('47 days to dispute')).toBeOnTheScreen();
});

test('a statement without recurring debits says so', async () => {
  await renderAccount(createStatement('2027-01-04,POS PURCHASE CORNER SHOP,-45.00'));
  expect(screen.getByText('No recurring debits found')).toBeOnTheScreen();
});

test('a screen reader can lock a row, and undo it', async () => {
  const account = await renderAccount(GYM_STATEMENT);
  await runSwipeAction();
  expect(readState(account)).toBe('locked');

  await pressButton('Undo');

  expect(readState(account)).toBe('active');
});

test('earning a seal plays a haptic', async () => {
  const { services } = await openGym();
  await pressButton('Lock in vault');
  expect(services.device.playedHaptics).toContain('success');
});

test('the Vault lists a locked debit with its lock date', async () => {
  await openGym();
  await pressButton('Lock in vault');
  await goBack();

  await openTab('Vault');

  expect(screen.getByText('Locked 10 Jan 2027')).toBeOnTheScreen();
});

test('unlocking the last debit empties the Vault', async () => {
  await renderAccount(GYM_STATEMENT);
  await runSwipeAction();
  await openTab('Vault');

  await runSwipeAction();

  expect(screen.getByText('Your vault is empty')).toBeOnTheScreen();
});

test('a new name shows in the Watchlist', async () => {
  await openGym();
  await pressButton('Rename River Gym');

  await typeText('Name', '  My gym ');
  await pressButton('Save');
  await goBack();

  expect(screen.getByLabelText(/^My gym, R299/)).toBeOnTheScreen();
});

test('dismissing the only flag gives back 10 points', async () => {
  await renderAccount(NAEDO_STATEMENT);
  await openDebit('Quickloan');

  await pressButton('Dismiss NAEDO collection');
  await goBack();

  expect(screen.getByLabelText(/^Protection score 95/)).toBeOnTheScreen();
});

test('a cancelled debit is collapsed in the Watchlist', async () => {
  await openGym();
  await pressButton('More actions');

  await pressButton(/^Mark as cancelled, This cancels nothing at your bank/);
  await goBack();

  expect(screen.getByText('Show 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^River Gym, R/)).toBeNull();
});

test('deleting asks first, then returns to the Watchlist', async () => {
  await openGym();
  await pressButton('More actions');
  await pressButton(/^Delete/);

  await pressButton('Delete debit');

  expect(screen.getByText('No recurring debits found')).toBeOnTheScreen();
});

test('a failed save is shown and changes nothing', async () => {
  silenceWarnings();
  const account = await openGym();
  account.failWrites('DELETE FROM flags');

  await pressButton('Lock in vault');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(readState(account)).toBe('active');
});

test('a day in Forecast leads to its debit', async () => {
  await renderAccount(GYM_STATEMENT);
  await openTab('Forecast');

  await pressButton('15 January 2027, 1 debit, R299.00');
  await pressButton('River Gym, R299.00, Monthly');

  expect(screen.getByLabelText('Rename River Gym')).toBeOnTheScreen();
});

test('Forecast totals what leaves before payday', async () => {
  await renderAccount(
    createStatement(
      ...createMonthlyRows('RIVER GYM 40021877', '-299.00'),
      ...createMonthlyRows('ACME LIFE 5512093', '-99.00', '02'),
    ),
  );
  await openTab('Forecast');
  expect(screen.getByText('Before payday · R299.00')).toBeOnTheScreen();
});

test('an empty forecast window names the next debit', async () => {
  await renderAccount(
    createStatement(
      '2025-06-10,DEBIT ORDER ACME CLUB 7712093,-265.00',
      '2026-06-10,DEBIT ORDER ACME CLUB 7712093,-265.00',
    ),
  );
  await openTab('Forecast');
  expect(screen.getByText('Next is Acme Club, about R265.00 on 10 Jun 2027.')).toBeOnTheScreen();
});
