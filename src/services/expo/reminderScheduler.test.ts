import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const GRANTED_REPLY = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED_REPLY = { status: 'denied', granted: false, canAskAgain: false };

const TAP = { debitIds: ['debit-1', 'debit-2'], date: '2027-01-15' };
const REMINDER = {
  ...TAP,
  triggerAt: new Date(2027, 0, 15, 7, 0),
  title: '2 debits due today',
  body: 'River Gym R299.00, Showmax R99.00',
};

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue(GRANTED_REPLY);
  library.requestPermissionsAsync.mockResolvedValue(GRANTED_REPLY);
  library.scheduleNotificationAsync.mockResolvedValue('notification-1');
});

describe('permission', () => {
  it.each([
    ['allowed', GRANTED_REPLY, 'granted'],
    ['never asked on iOS', { status: 'undetermined', canAskAgain: true }, 'requestable'],
    ['never asked on Android 13', { status: 'denied', canAskAgain: true }, 'requestable'],
    ['refused for good', BLOCKED_REPLY, 'blocked'],
    ['allowed but switched off', { ...GRANTED_REPLY, status: 'denied' }, 'blocked'],
  ])('maps %s', async (_state, reply, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, ...reply });

    expect(await createReminderScheduler().permission()).toBe(expectedPermission);
  });

  it("returns the user's answer to the prompt", async () => {
    library.requestPermissionsAsync.mockResolvedValue(BLOCKED_REPLY);

    expect(await createReminderScheduler().requestPermission()).toBe('blocked');
  });
});

describe('schedule', () => {
  it('returns the notification id', async () => {
    expect(await createReminderScheduler().schedule(REMINDER)).toBe('notification-1');
  });

  it('schedules the text and the tap data for the trigger instant', async () => {
    await createReminderScheduler().schedule(REMINDER);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: REMINDER.title, body: REMINDER.body, sound: true, data: TAP },
      trigger: { type: 'date', date: REMINDER.triggerAt, channelId: 'debit-reminders' },
    });
  });

  it('schedules nothing without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue(BLOCKED_REPLY);

    expect(await createReminderScheduler().schedule(REMINDER)).toBeNull();
    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('rejects when the library rejects', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(createReminderScheduler().schedule(REMINDER)).rejects.toThrow(
      'Failed to schedule',
    );
  });
});

describe('channel', () => {
  const expectedChannelIds = Platform.OS === 'android' ? ['debit-reminders'] : [];

  function captureChannelIdsAt(libraryFunction, reply) {
    const channelIds = [];
    libraryFunction.mockImplementation(async () => {
      channelIds.push(...library.setNotificationChannelAsync.mock.calls.map(([id]) => id));
      return reply;
    });
    return channelIds;
  }

  it('exists before the prompt, on Android only', async () => {
    const channelIds = captureChannelIdsAt(library.requestPermissionsAsync, GRANTED_REPLY);

    await createReminderScheduler().requestPermission();

    expect(channelIds).toEqual(expectedChannelIds);
  });

  it('exists before a reminder is scheduled, on Android only', async () => {
    const channelIds = captureChannelIdsAt(library.scheduleNotificationAsync, 'notification-1');

    await createReminderScheduler().schedule(REMINDER);

    expect(channelIds).toEqual(expectedChannelIds);
  });
});

it('shows a reminder that falls due while the app is open', async () => {
  createReminderScheduler();
  const [handler] = library.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it.each([
  ['cancel', 'cancelScheduledNotificationAsync', ['notification-1']],
  ['cancelAll', 'cancelAllScheduledNotificationsAsync', []],
  ['dismissDelivered', 'dismissAllNotificationsAsync', []],
])('%s calls %s', async (methodName, libraryFunctionName, parameters) => {
  await createReminderScheduler()[methodName](...parameters);

  expect(library[libraryFunctionName]).toHaveBeenCalledWith(...parameters);
});

describe('subscribeToTaps', () => {
  const eventListeners = new Set();
  const listener = jest.fn();
  let storedResponse;

  function storeResponse(data) {
    storedResponse = { notification: { request: { content: { data } } } };
    return storedResponse;
  }

  function emitResponse(response) {
    eventListeners.forEach((eventListener) => eventListener(response));
  }

  beforeEach(() => {
    storedResponse = null;
    eventListeners.clear();
    library.getLastNotificationResponse.mockImplementation(() => storedResponse);
    library.clearLastNotificationResponse.mockImplementation(() => (storedResponse = null));
    library.addNotificationResponseReceivedListener.mockImplementation((eventListener) => {
      eventListeners.add(eventListener);
      return { remove: () => eventListeners.delete(eventListener) };
    });
  });

  it('reports a tap while the app runs', () => {
    createReminderScheduler().subscribeToTaps(listener);

    emitResponse(storeResponse(TAP));

    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  it('reports the launch tap once when its event arrives too', () => {
    const launchResponse = storeResponse(TAP);

    createReminderScheduler().subscribeToTaps(listener);
    emitResponse(launchResponse);

    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  it('does not repeat the launch tap for a later subscriber', () => {
    const scheduler = createReminderScheduler();
    storeResponse(TAP);
    const unsubscribe = scheduler.subscribeToTaps(jest.fn());
    unsubscribe();

    scheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification that is not a reminder', () => {
    createReminderScheduler().subscribeToTaps(listener);

    emitResponse(storeResponse({ url: 'unrelated' }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const unsubscribe = createReminderScheduler().subscribeToTaps(listener);

    unsubscribe();
    emitResponse(storeResponse(TAP));

    expect(listener).not.toHaveBeenCalled();
  });
});
