import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { BottomNavigation, useTheme } from 'react-native-paper';

const TABS = [
  {
    key: 'index',
    title: 'Folders',
    accessibilityLabel: 'Folders',
    focusedIcon: 'view-grid',
    unfocusedIcon: 'view-grid-outline',
  },
  {
    key: 'templates',
    title: 'Templates',
    accessibilityLabel: 'Templates',
    focusedIcon: 'palette-swatch',
    unfocusedIcon: 'palette-swatch-outline',
  },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes: TABS }}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      theme={{
        colors: {
          secondaryContainer: colors.primaryContainer,
          onSecondaryContainer: colors.onPrimaryContainer,
        },
      }}
    />
  );
}
