import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from 'react-native-paper';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, animation } = useTheme();
  return {
    headerShown: false,
    animation: animation.scale === 0 ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
