import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Share } from 'react-native';

import { deviceService } from './deviceService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('copies text to the clipboard', async () => {
  await deviceService.copyText('Letter');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Letter');
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceService.shareText('Letter');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Letter' });
});

it('opens the system settings', async () => {
  await deviceService.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('hides the splash screen', () => {
  deviceService.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

describe('playHaptic', () => {
  it('plays the selection feedback', () => {
    deviceService.playHaptic('selection');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('plays the success feedback', () => {
    deviceService.playHaptic('success');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('handles the rejection of a device without haptics', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    jest.spyOn(rejection, 'catch');
    jest.mocked(Haptics.selectionAsync).mockReturnValueOnce(rejection);

    deviceService.playHaptic('selection');

    expect(rejection.catch).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToForeground', () => {
  const addEventListener = jest.mocked(AppState.addEventListener);

  it('reports only the return to the active state', () => {
    const listener = jest.fn();
    deviceService.subscribeToForeground(listener);
    const [, emitAppState] = addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((appState) => emitAppState(appState));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes its subscription on unsubscribe', () => {
    const unsubscribe = deviceService.subscribeToForeground(jest.fn());

    unsubscribe();

    expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});
