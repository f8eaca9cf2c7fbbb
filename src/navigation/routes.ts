import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '../domain/calendarDate';

export type TabRoutes = {
  Watchlist: undefined;
  /** `date` opens that day's sheet. */
  Forecast: { date?: CalendarDate } | undefined;
  Vault: undefined;
  Seals: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Import: undefined;
  DebitDetail: { debitId: string };
  Dispute: { debitId: string };
  SentDispute: { debitId: string; disputeId: string };
  ImportedStatements: undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
