import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { DebitDetailScreen } from '../screens/debit/DebitDetailScreen';
import { DisputeScreen } from '../screens/dispute/DisputeScreen';
import { SentDisputeScreen } from '../screens/dispute/SentDisputeScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ImportedStatementsScreen } from '../screens/settings/ImportedStatementsScreen';
import { NAVIGATION_THEME, STACK_HEADER_OPTIONS } from './navigationOptions';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useReminderTaps } from './useReminderTaps';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppNavigator(): ReactElement {
  const isOnboarded = useAppSelector((state) => state.snapshot.settings.onboarded);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useReminderTaps(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_HEADER_OPTIONS}>
        {isOnboarded ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, title: 'Wagter' }}
            />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen
              name="DebitDetail"
              component={DebitDetailScreen}
              getId={({ params }) => params.debitId}
              options={{ title: 'Debit', headerTitle: '' }}
            />
            <Stack.Screen name="Dispute" component={DisputeScreen} />
            <Stack.Screen
              name="SentDispute"
              component={SentDisputeScreen}
              options={{ title: 'Dispute' }}
            />
            <Stack.Screen
              name="ImportedStatements"
              component={ImportedStatementsScreen}
              options={{ title: 'Imported statements' }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
