import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { NativeTimePicker } from './src/components/NativeTimePicker';
import { createExpoServices } from './src/services/expo/expoServices';
import { installTextDecoder } from './src/services/expo/textDecoder';

installTextDecoder();

// `App` calls `device.hideSplashScreen` once the fonts and the data are ready.
void SplashScreen.preventAutoHideAsync();

const services = createExpoServices();

registerRootComponent(() => createElement(App, { services, TimePicker: NativeTimePicker }));
