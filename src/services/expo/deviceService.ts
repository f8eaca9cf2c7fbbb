import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking, Share } from 'react-native';

import type { DeviceService } from '../types';

export const deviceService: DeviceService = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  openSystemSettings: () => Linking.openSettings(),

  playHaptic(kind) {
    const feedback =
      kind === 'success'
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.selectionAsync();
    feedback.catch(() => {
      // The device has no haptic engine.
    });
  },

  hideSplashScreen: () => SplashScreen.hide(),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
