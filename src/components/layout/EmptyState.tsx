import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/tokens';

import { SecondaryText } from '../SecondaryText';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  /** An icon name, or an illustration. */
  graphic?: string | ReactElement;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ graphic, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const graphicElement =
    typeof graphic === 'string' ? (
      <View aria-hidden style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
        <Icon source={graphic} size={32} color={colors.onPrimaryContainer} />
      </View>
    ) : (
      graphic
    );

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isShortWindow && graphicElement}
      <Text variant="titleLarge" role="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <SecondaryText style={styles.text}>{message}</SecondaryText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconTile: { padding: SPACING.lg, borderRadius: RADIUS.popup },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: SPACING.sm, fontWeight: '500' },
  actions: { marginTop: SPACING.md, gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});
