import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';

import { createExpoServices } from './expoServices';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('leaves the database closed until the app can show a failure', () => {
  createExpoServices();

  expect(openDatabaseSync).not.toHaveBeenCalled();
});

it('opens the database in the default directory, which is excluded from backups', () => {
  const database = {};
  jest.mocked(openDatabaseSync).mockReturnValue(database);

  expect(createExpoServices().openDatabase()).toBe(database);
  expect(openDatabaseSync).toHaveBeenCalledWith('wagter.db');
});

it('takes ids from expo-crypto', () => {
  jest.mocked(randomUUID).mockReturnValue('3b241101-e2bb-4255-8caf-4136c566a962');

  expect(createExpoServices().createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
