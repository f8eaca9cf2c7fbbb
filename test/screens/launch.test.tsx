import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { deleteDebit } from '../../src/state/debitThunks';
import {
  completeOnboarding,
  importStatement,
  openDebit,
  openTab,
  reviewStatement,
  pressButton,
  renderAccount,
  renderApp,
  renderFreshInstall,
  restartApp,
  selectOption,
  setNextPick,
  flushUpdates,
} from '../renderApp';
import { exportAllData } from '../../src/state/accountThunks';
import {
  createMonthlyRows,
  createStatement,
  GYM_STATEMENT,
  NAEDO_STATEMENT,
} from '../statementSamples';
import { createTestAccount, silenceWarnings } from '../testAccount';

afterEach(() => jest.restoreAllMocks());

test('the debits are still there after a restart', async () => {
  const services = await renderFreshInstall();
  await completeOnboarding();
  await importStatement(services, GYM_STATEMENT);

  await restartApp(services);

  expect(screen.getByText('River Gym')).toBeOnTheScreen();
});

test('onboarding saves the bank and payday, and can skip the permission prompt', async () => {
  const services = await renderFreshInstall();
  services.reminderScheduler.permissionValue = 'requestable';

  await pressButton('Get started');
  await selectOption('Capitec');
  await pressButton('Continue');
  await selectOption('15th');
  await pressButton('Continue');
  await pressButton('Not now');
  await openTab('Settings');

  expect(screen.getByLabelText('Disputes email, ClientCare@capitecbank.co.za')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payday, 15th')).toBeOnTheScreen();
  expect(screen.getByText('Reminders need permission')).toBeOnTheScreen();
});

test('onboarding can restore an export', async () => {
  const oldPhone = await createTestAccount(GYM_STATEMENT);
  await oldPhone.dispatch(exportAllData());
  setNextPick(await renderFreshInstall(), oldPhone.services.files.cachedExport.jsonText);

  await pressButton('Restore from an export');
  await pressButton('Restore');

  expect(await screen.findByText('River Gym')).toBeOnTheScreen();
});

test('a database that fails to open can be retried, with nothing wiped', async () => {
  silenceWarnings();
  const { services } = await createTestAccount(GYM_STATEMENT);
  jest.spyOn(services, 'openDatabase').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await renderApp(services);

  await pressButton('Try again');

  expect(screen.getByText('River Gym')).toBeOnTheScreen();
});

test('a render error shows a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { services } = await createTestAccount(GYM_STATEMENT);
  const FailingTimePicker = () => {
    throw new Error('render failed');
  };
  render(<App services={services} TimePicker={FailingTimePicker} />);
  await openTab('Settings');

  await pressButton('Try again');

  expect(screen.getByText('River Gym')).toBeOnTheScreen();
});

test('returning to the foreground weeks later asks for a newer statement', async () => {
  const { services } = await renderAccount(GYM_STATEMENT);
  services.now = new Date(2027, 0, 25);

  act(() => services.device.emitForeground());
  await flushUpdates();

  expect(screen.getByText('Your statements are 41 days old')).toBeOnTheScreen();
});

describe('tapping a reminder', () => {
  async function launchFromReminder(account) {
    const debitIds = account.readTables().recurringDebits.map(({ id }) => id);
    account.services.reminderScheduler.emitTap({ debitIds, date: '2027-01-15' });
    await renderApp(account.services);
  }

  test('of one debit opens that debit', async () => {
    await launchFromReminder(await createTestAccount(GYM_STATEMENT));
    expect(await screen.findByLabelText('Rename River Gym')).toBeOnTheScreen();
  });

  test('of several debits opens their day in Forecast', async () => {
    await launchFromReminder(
      await createTestAccount(
        GYM_STATEMENT,
        createStatement(...createMonthlyRows('ACME LIFE 5512093', '-99.00')),
      ),
    );
    expect(await screen.findByText('2 debits · R398.00')).toBeOnTheScreen();
  });

  test('closes a sheet that is open on another debit', async () => {
    const account = await renderAccount(GYM_STATEMENT, NAEDO_STATEMENT);
    await openDebit('River Gym');
    await pressButton('Rename River Gym');
    await screen.findByText('Rename debit');

    const debitIds = [account.getSnapshot().debits[1].id];
    act(() => account.services.reminderScheduler.emitTap({ debitIds, date: '2027-01-15' }));

    expect(await screen.findByLabelText('Rename Quickloan')).toBeOnTheScreen();
    expect(screen.queryByText('Rename debit')).toBeNull();
  });

  test('during an import review opens Forecast', async () => {
    const { services } = await renderAccount(GYM_STATEMENT);
    await reviewStatement(services, NAEDO_STATEMENT);
    await screen.findByText('Import 3 new transactions');

    act(() => services.reminderScheduler.emitTap({ debitIds: [], date: '2027-01-15' }));

    expect(await screen.findByText('1 debit · R299.00')).toBeOnTheScreen();
  });

  test('of a deleted debit opens its day in Forecast', async () => {
    const account = await createTestAccount(GYM_STATEMENT);
    account.dispatch(deleteDebit(account.getDebit()));
    await launchFromReminder(account);
    expect(await screen.findByText('No debits are expected on this day.')).toBeOnTheScreen();
  });
});
