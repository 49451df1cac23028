import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/tokens';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Text variant="titleSmall" role="heading" style={[styles.title, { color: colors.primary }]}>
        {title}
      </Text>
      <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  card: { paddingVertical: SPACING.xs, borderRadius: RADIUS.card, overflow: 'hidden' },
});
