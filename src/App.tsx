import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { SealAnnouncement } from './components/SealAnnouncement';
import { SheetHost } from './components/sheets/SheetHost';
import { Column } from './components/Stack';
import type { TimePickerProps } from './components/timePickerProps';
import { ToastProvider } from './components/ToastProvider';
import { ServicesContext } from './hooks/useServices';
import { AppNavigator } from './navigation/AppNavigator';
import { LaunchGate } from './screens/launch/LaunchGate';
import { RenderErrorBoundary } from './screens/launch/RenderErrorBoundary';
import type { Services } from './services/types';
import { createAppStore } from './state/store';
import { colors } from './theme/colors';

interface AppProps {
  services: Services;
  TimePicker: ComponentType<TimePickerProps>;
}

export function App({ services, TimePicker }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const injectedServices = useMemo(() => ({ ...services, TimePicker }), [services, TimePicker]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={injectedServices}>
          <Provider store={store}>
            <RenderErrorBoundary onError={services.device.hideSplashScreen}>
              <LaunchGate>
                {/* One view lifts every screen and sheet above the keyboard. */}
                <KeyboardAvoidingView behavior="padding" style={styles.root}>
                  <Column fill collapsable={false}>
                    <ToastProvider>
                      <SheetHost>
                        <AppNavigator />
                      </SheetHost>
                    </ToastProvider>
                    <SealAnnouncement />
                  </Column>
                </KeyboardAvoidingView>
              </LaunchGate>
            </RenderErrorBoundary>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
