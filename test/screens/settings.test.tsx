import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  selectOption,
  setNextPick,
  flushUpdates,
  typeText,
} from '../renderApp';
import { GYM_STATEMENT } from '../statementSamples';
import { createTestAccount } from '../testAccount';

async function openSettings(permission = 'granted') {
  const account = await createTestAccount(GYM_STATEMENT);
  account.services.reminderScheduler.permissionValue = permission;
  await renderApp(account.services);
  await openTab('Settings');
  return account;
}

async function saveDisputesEmail(text) {
  await pressButton(/^Disputes email,/);
  await typeText('Email address', text);
  await pressButton('Save');
}

async function selectBank(name) {
  await pressButton(/^Bank,/);
  await selectOption(name);
}

const readSettingsRow = (account) => account.readTables().settings;

test('a bad email gets a message and is not saved', async () => {
  const account = await openSettings();
  await saveDisputesEmail('not an address');
  expect(screen.getByText(/^Enter one email address/)).toBeOnTheScreen();
  expect(readSettingsRow(account).disputesEmail).toBe('care@fnb.co.za');
});

test('closing an edited form asks before it discards the text', async () => {
  await openSettings();
  await pressButton(/^Account holder,/);
  await typeText('Full name', 'A Hol');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A Hol')).toBeOnTheScreen();
});

test('changing bank replaces a prefilled address', async () => {
  const account = await openSettings();
  await selectBank('Capitec');
  expect(readSettingsRow(account)).toMatchObject({
    bankId: 'capitec',
    disputesEmail: 'ClientCare@capitecbank.co.za',
  });
});

test.each([
  ['Keep my address', 'branch@bank.example'],
  ['Use ClientCare@capitecbank.co.za', 'ClientCare@capitecbank.co.za'],
])('changing bank asks about a typed address: %s', async (answer, disputesEmail) => {
  const account = await openSettings();
  await saveDisputesEmail('branch@bank.example');

  await selectBank('Capitec');
  await pressButton(answer);

  expect(readSettingsRow(account)).toMatchObject({ bankId: 'capitec', disputesEmail });
});

test('turning notifications off cancels the reminders', async () => {
  const { services } = await openSettings();
  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);
  await flushUpdates();
  expect(services.reminderScheduler.scheduledReminders).toEqual([]);
});

test('a new reminder time moves the reminders', async () => {
  const { services } = await openSettings();
  await typeText('Reminder time', '18:30');
  await flushUpdates();
  expect(services.reminderScheduler.scheduledReminders[0].triggerAt).toEqual(
    new Date(2027, 0, 15, 18, 30),
  );
});

test('the blocked banner opens the system settings', async () => {
  const { services } = await openSettings('blocked');
  await pressButton('Open settings');
  expect(services.device.systemSettingsOpenCount).toBe(1);
});

test('permission granted in the system settings takes effect on return', async () => {
  const { services } = await openSettings('blocked');

  services.reminderScheduler.permissionValue = 'granted';
  act(() => services.device.emitForeground());
  await flushUpdates();

  expect(screen.queryByText('Reminders are blocked')).toBeNull();
  expect(services.reminderScheduler.scheduledReminders).toHaveLength(3);
});

test('the requestable banner asks for permission', async () => {
  const { services } = await openSettings('requestable');
  await pressButton('Allow');
  expect(services.reminderScheduler.scheduledReminders).toHaveLength(3);
});

test('an export says when sharing is unavailable', async () => {
  const { services } = await openSettings();
  services.files.isSharingAvailable = false;
  await pressButton('Export JSON');
  expect(await screen.findByText('Sharing isn’t available')).toBeOnTheScreen();
});

test('the export file can be deleted', async () => {
  const { services } = await openSettings();
  await pressButton('Export JSON');
  await pressButton('Delete the export');
  expect(services.files.cachedExport).toBeNull();
});

test('restoring a file that is no export names the cause', async () => {
  const { services } = await openSettings();
  setNextPick(services, GYM_STATEMENT);
  await pressButton('Restore from an export');
  expect(await screen.findByText('This file isn’t a Wagter export.')).toBeOnTheScreen();
});

test('Delete Account does nothing until DELETE is typed', async () => {
  const account = await openSettings();
  await pressButton('Delete Account');

  await typeText('Type DELETE to confirm', 'yes');
  await pressButton('Delete everything');

  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  expect(account.readTables().transactions).toHaveLength(3);
});
