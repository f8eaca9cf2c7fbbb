import { screen } from '@testing-library/react-native';

import {
  completeOnboarding,
  goBack,
  importStatement,
  openDebit,
  openTab,
  pressButton,
  renderAccount,
  renderFreshInstall,
  selectOption,
} from '../renderApp';
import { GYM_STATEMENT, NAEDO_STATEMENT } from '../statementSamples';

describe('6: locking a flagged debit', () => {
  async function lockFlaggedDebit() {
    const { services } = await renderAccount(NAEDO_STATEMENT);
    expect(services.reminderScheduler.scheduledReminders).toHaveLength(3);
    await openDebit('Quickloan');
    await pressButton('Lock in vault');
    await goBack();
    return services;
  }

  test('raises the score', async () => {
    await lockFlaggedDebit();
    expect(screen.getByLabelText(/^Protection score 100 of 100/)).toBeOnTheScreen();
  });

  test('takes it out of the forecast', async () => {
    await lockFlaggedDebit();
    await openTab('Forecast');
    expect(screen.getByTestId('forecast-outflow')).toHaveTextContent('R0.00');
    expect(screen.queryAllByTestId('forecast-dot')).toHaveLength(0);
  });

  test('cancels its reminders', async () => {
    const services = await lockFlaggedDebit();
    expect(services.reminderScheduler.scheduledReminders).toEqual([]);
  });

  test('earns First Lock', async () => {
    await lockFlaggedDebit();
    await openTab('Seals');
    expect(screen.getByLabelText(/^First Lock.*Earned 10 Jan 2027$/)).toBeOnTheScreen();
  });
});

describe('7: the forecast of one monthly debit', () => {
  async function countDotsInAllMonths(): Promise<number> {
    const dotCount = screen.queryAllByTestId('forecast-dot').length;
    if (screen.queryByRole('button', { name: 'Next month', disabled: true })) return dotCount;
    await pressButton('Next month');
    return dotCount + (await countDotsInAllMonths());
  }

  test('has three dots and three times the amount over 90 days', async () => {
    await renderAccount(GYM_STATEMENT);
    await openTab('Forecast');

    await selectOption('90 days');

    expect(await countDotsInAllMonths()).toBe(3);
    expect(screen.getByTestId('forecast-outflow')).toHaveTextContent('R897.00');
  });

  test('has one dot over 30 days', async () => {
    await renderAccount(GYM_STATEMENT);
    await openTab('Forecast');
    await selectOption('90 days');

    await selectOption('30 days');

    expect(await countDotsInAllMonths()).toBe(1);
  });
});

test('9: with permission denied, Settings shows the banner and nothing is scheduled', async () => {
  const services = await renderFreshInstall();
  services.reminderScheduler.permissionValue = 'requestable';
  services.reminderScheduler.promptAnswer = 'blocked';
  await completeOnboarding();
  await importStatement(services, GYM_STATEMENT);

  await openTab('Settings');

  expect(screen.getByText('Reminders are blocked')).toBeOnTheScreen();
  expect(services.reminderScheduler.scheduledReminders).toEqual([]);
});
