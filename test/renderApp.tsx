import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import type { TimePickerProps } from '../src/components/timePickerProps';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { openSqlJsDatabase } from './fakes/sqlJsDatabase';
import { createTestAccount, encodeText, flushPromises, TEST_NOW } from './testAccount';

const FakeTimePicker = ({ time, onChangeTime }: TimePickerProps) => (
  <TextInput aria-label="Reminder time" value={time} onChangeText={onChangeTime} />
);

export const flushUpdates = () => act(flushPromises);

export async function renderApp(services: FakeServices) {
  render(<App services={services} TimePicker={FakeTimePicker} />);
  await flushUpdates();
  return services;
}

export async function renderFreshInstall() {
  return renderApp(createFakeServices(await openSqlJsDatabase(), TEST_NOW));
}

/** Opens the app of an onboarded user who has imported `statements`. */
export async function renderAccount(...statements: string[]) {
  const account = await createTestAccount(...statements);
  await renderApp(account.services);
  return account;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(services);
}

async function pressElement(role: string | RegExp, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);
export const selectOption = (name: string | RegExp) => pressElement(/^(radio|checkbox)$/, name);
export const openTab = (name: string) => pressElement(/^(tab|button)$/, name);
export const openDebit = (merchantName: string) => pressButton(new RegExp(`^${merchantName}, R`));

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Reports the top screen as dismissed, as the native back button and gesture do. */
export async function goBack() {
  const nativeScreens = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onDismissed !== undefined,
  );
  fireEvent(nativeScreens.at(-1)!, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}

export async function completeOnboarding(bankName = 'FNB') {
  await pressButton('Get started');
  await selectOption(bankName);
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Turn on reminders');
}

export function setNextPick(services: FakeServices, text: string) {
  services.files.nextPick = { fileName: 'statement.csv', bytes: encodeText(text) };
}

export async function reviewStatement(services: FakeServices, text: string) {
  setNextPick(services, text);
  await pressButton('Import');
  await pressButton('Choose a file');
}

export const confirmImport = () => pressButton(/^(Import \d+ new|Continue with nothing new)/);

export async function importStatement(services: FakeServices, text: string) {
  await reviewStatement(services, text);
  await confirmImport();
  await pressButton('See my watchlist');
}
