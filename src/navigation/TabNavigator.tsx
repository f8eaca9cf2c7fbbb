import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AwardIcon,
  CalendarDaysIcon,
  EyeIcon,
  SettingsIcon,
  VaultIcon,
  type LucideIcon,
} from '../components/icons';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { SealsScreen } from '../screens/seals/SealsScreen';
import { SettingsTabScreen } from '../screens/settings/SettingsTabScreen';
import { VaultScreen } from '../screens/vault/VaultScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { colors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Watchlist: EyeIcon,
  Forecast: CalendarDaysIcon,
  Vault: VaultIcon,
  Seals: AwardIcon,
  Settings: SettingsIcon,
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const getTabOptions = (routeName: keyof TabRoutes): BottomTabNavigationOptions => {
    const Icon = TAB_ICONS[routeName];
    return {
      headerShown: false,
      tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
      tabBarAccessibilityLabel: routeName,
      tabBarActiveTintColor: colors.gold,
      tabBarInactiveTintColor: colors.textSecondary,
      // Five labels do not fit at a larger size; iOS enlarges the pressed one instead.
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    };
  };
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Forecast" component={ForecastScreen} />
      <Tab.Screen name="Vault" component={VaultScreen} />
      <Tab.Screen name="Seals" component={SealsScreen} />
      <Tab.Screen name="Settings" component={SettingsTabScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { backgroundColor: colors.card, paddingTop: 2 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15, marginHorizontal: -5 },
});
