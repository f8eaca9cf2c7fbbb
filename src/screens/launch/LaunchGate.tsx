import { useFonts } from 'expo-font';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { DatabaseIcon } from '../../components/icons';
import { HeaderlessScreen } from '../../components/Screen';
import { ShieldMark } from '../../components/ShieldMark';
import { Column } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { launchApp, refreshForToday } from '../../state/launchThunks';
import { FONT_ASSETS } from '../../theme/fontAssets';
import { FailureScreen } from './FailureScreen';

/** Holds the splash until the fonts and the data are ready, and refreshes on each foreground. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const launchStatus = useAppSelector((state) => state.launchStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launchStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => dispatch(launchApp()), [dispatch]);

  useEffect(() => {
    if (!isLoading) device.hideSplashScreen();
  }, [isLoading, device]);

  useEffect(() => {
    if (launchStatus === 'ready')
      return device.subscribeToForeground(() => dispatch(refreshForToday()));
  }, [launchStatus, device, dispatch]);

  if (isLoading) {
    return (
      <HeaderlessScreen>
        <Column fill align="center" justify="center" aria-label="Wagter is starting">
          <ShieldMark size={120} />
        </Column>
      </HeaderlessScreen>
    );
  }
  if (launchStatus === 'failed') {
    return (
      <FailureScreen
        icon={DatabaseIcon}
        title="Wagter couldn’t open your data"
        message="Nothing was deleted. Check that your phone has free space and that Wagter is up to date, then try again."
        onRetry={() => dispatch(launchApp())}
      />
    );
  }
  return <>{children}</>;
}
