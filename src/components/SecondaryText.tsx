import type { ComponentProps, ReactElement } from 'react';
import { Text, useTheme } from 'react-native-paper';

/** Supporting text in the theme's lower-emphasis color. */
export function SecondaryText({ style, ...props }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useTheme();
  return (
    <Text variant="bodyMedium" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />
  );
}
