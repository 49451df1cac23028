import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { useSnackbarHeight } from '@/components/overlays/OverlayHost';
import { RADIUS, SPACING } from '@/constants/tokens';

/** The space that a list leaves below its last row, so that the button covers nothing. */
export const CREATE_BUTTON_CLEARANCE = 88;

export function CreateFolderButton({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const bottom = SPACING.lg + useSnackbarHeight();
  return (
    <FAB
      icon="plus"
      label="Create"
      onPress={onPress}
      color={colors.onPrimary}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: SPACING.lg, borderRadius: RADIUS.card },
});
