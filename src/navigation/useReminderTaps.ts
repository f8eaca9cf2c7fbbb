import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import type { ReminderTap } from '../services/types';
import { selectDebits, selectSettings } from '../state/selectors';
import type { StackRoutes } from './routes';

/** Opens the debit of a tapped reminder, or its day in Forecast when it names several or none. */
export function useReminderTaps(
  navigation: NavigationContainerRef<StackRoutes>,
  isNavigationReady: boolean,
): void {
  const { reminderScheduler } = useServices();
  const debits = useAppSelector(selectDebits);
  const { onboarded } = useAppSelector(selectSettings);

  const handleTap = useEffectEvent(({ debitIds, date }: ReminderTap) => {
    if (!onboarded) return;
    const [debit, ...otherDebits] = debits.filter(({ id }) => debitIds.includes(id));
    if (debit && otherDebits.length === 0) {
      navigation.navigate('DebitDetail', { debitId: debit.id }, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Forecast', params: { date } }, { pop: true });
    }
  });

  useEffect(() => {
    if (isNavigationReady) return reminderScheduler.subscribeToTaps((tap) => handleTap(tap));
  }, [isNavigationReady, reminderScheduler]);
}
