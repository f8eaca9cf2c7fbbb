import { DarkTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colors } from '../theme/colors';
import { fontFamilies } from '../theme/typography';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.link,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

export const STACK_HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTintColor: colors.link,
  headerTitleStyle: { fontFamily: fontFamilies.bold, fontSize: 16, color: colors.text },
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};
