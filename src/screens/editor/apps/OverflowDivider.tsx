import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SecondaryText } from '@/components/SecondaryText';
import { SPACING } from '@/constants/tokens';

interface OverflowDividerProps {
  overflowCount: number;
  /** Keeps the divider's space, so that rows do not jump when a drag begins. */
  isHidden: boolean;
}

export function OverflowDivider({ overflowCount, isHidden }: OverflowDividerProps): ReactElement {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />;
  return (
    <View style={[styles.divider, isHidden && styles.hidden]}>
      {line}
      <SecondaryText variant="labelMedium">Behind the +{overflowCount} tile</SecondaryText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  hidden: { opacity: 0 },
  line: { flex: 1, height: 1 },
});
