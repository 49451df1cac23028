import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

import { PillButton } from '../controls/PillButton';

interface NoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message about a condition that lasts. */
export function Notice({ message, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.elevation.level3 }]}>
      <Icon source="information-outline" size={20} color={colors.primary} />
      <Text variant="bodySmall" style={styles.message}>
        {message}
      </Text>
      {action && <PillButton variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
