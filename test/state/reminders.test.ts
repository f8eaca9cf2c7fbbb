import { addCalendarDays } from '../../src/domain/calendarDate';
import { deleteDebit, setDebitState } from '../../src/state/debitThunks';
import { launchApp, refreshForToday } from '../../src/state/launchThunks';
import { updateSettings } from '../../src/state/settingsThunks';
import { createMonthlyRows, createStatement, GYM_STATEMENT } from '../statementSamples';
import { createTestAccount, flushPromises, silenceWarnings } from '../testAccount';

async function listReminders(account) {
  await flushPromises();
  return account.services.reminderScheduler.scheduledReminders;
}

const listReminderDates = async (account) => (await listReminders(account)).map(({ date }) => date);

afterEach(() => jest.restoreAllMocks());

test('an import schedules each expected date within 90 days', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  expect(await listReminderDates(account)).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
});

test('a reminder fires at the reminder time, in local time', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(updateSettings({ reminderTime: '18:30' }));
  expect((await listReminders(account))[0].triggerAt).toEqual(new Date(2027, 0, 15, 18, 30));
});

test('debits on one date share a notification', async () => {
  const account = await createTestAccount(
    createStatement(
      ...createMonthlyRows('RIVER GYM 40021877', '-299.00'),
      ...createMonthlyRows('ACME LIFE 5512093', '-99.00'),
    ),
  );

  const [reminder] = await listReminders(account);

  expect(reminder).toMatchObject({
    title: '2 debits are due today',
    body: 'About R398.00: River Gym, Acme Life.',
  });
  expect(
    account
      .readTables()
      .scheduledReminders.filter(
        ({ notificationId }) => notificationId === reminder.notificationId,
      ),
  ).toHaveLength(2);
});

test('with more than 64 dates, only the nearest 64 are handed to the scheduler', async () => {
  const names = ['ALPHA', 'BRAVO', 'CEDAR', 'DELTA', 'EAGLE', 'FOXTROT', 'GRANITE'];
  const rows = names.flatMap((name, dayIndex) =>
    [0, 1, 2, 3, 4, 5].map(
      (week) =>
        `${addCalendarDays('2026-11-29', week * 7 + dayIndex)},DEBIT ORDER ${name} 55120${dayIndex},-${50 + dayIndex * 20}.00`,
    ),
  );
  const account = await createTestAccount();
  const schedule = jest.spyOn(account.services.reminderScheduler, 'schedule');

  await account.importStatement(createStatement(...rows));

  const dates = await listReminderDates(account);
  expect(schedule).toHaveBeenCalledTimes(64);
  expect(dates).toEqual([...dates].sort());
  expect(dates[0]).toBe('2027-01-11');
});

test.each([
  ['before', 6, '2027-01-15'],
  ['after', 8, '2027-02-15'],
])(
  'for a debit due today, %s the reminder time, at %i:00, the first reminder is on %s',
  async (_position, hour, expectedDate) => {
    const account = await createTestAccount(GYM_STATEMENT);
    account.services.now = new Date(2027, 0, 15, hour);
    account.dispatch(refreshForToday());
    expect((await listReminderDates(account))[0]).toBe(expectedDate);
  },
);

test('time passing without an import moves the next date and the reminders', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.services.now = new Date(2027, 4, 1);

  account.dispatch(refreshForToday());

  expect(account.getDebit().nextDate).toBe('2027-05-17');
  expect(await listReminderDates(account)).toEqual(['2027-05-17', '2027-06-15', '2027-07-15']);
});

test.each([
  ['cancelling the debit', (debit) => setDebitState(debit.id, 'cancelled')],
  ['deleting the debit', deleteDebit],
  ['turning notifications off', () => updateSettings({ notificationsEnabled: false })],
])('%s cancels the reminders', async (_name, createChange) => {
  const account = await createTestAccount(GYM_STATEMENT);
  await flushPromises();
  account.dispatch(createChange(account.getDebit()));
  expect(await listReminders(account)).toEqual([]);
  expect(account.readTables().scheduledReminders).toEqual([]);
});

test('a disputed debit keeps its reminders', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  account.dispatch(setDebitState(account.getDebit().id, 'disputed'));
  expect(await listReminders(account)).toHaveLength(3);
});

test('changes in quick succession schedule each date once', async () => {
  const account = await createTestAccount(GYM_STATEMENT);
  for (const reminderTime of ['06:00', '08:00', '09:00']) {
    account.dispatch(updateSettings({ reminderTime }));
    await Promise.resolve();
  }
  expect((await listReminders(account)).map(({ triggerAt }) => triggerAt.getHours())).toEqual([
    9, 9, 9,
  ]);
});

describe('when the scheduler throws', () => {
  async function importWithFailingScheduler() {
    silenceWarnings();
    const account = await createTestAccount();
    account.services.reminderScheduler.scheduleError = new Error('scheduler unavailable');
    await account.importStatement(GYM_STATEMENT);
    await flushPromises();
    return account;
  }

  test('the data change stays', async () => {
    const account = await importWithFailingScheduler();
    expect(account.readTables().recurringDebits).toHaveLength(1);
  });

  test('the next launch schedules the reminders', async () => {
    const account = await importWithFailingScheduler();
    account.services.reminderScheduler.scheduleError = null;
    account.dispatch(launchApp());
    expect(await listReminders(account)).toHaveLength(3);
  });
});
