import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/tokens';

import { interpolateProgress, useTransitionProgress } from '../useTransitionProgress';
import { useBackPress } from './backPress';
import { useLayerRegistration } from './OverlayHost';

const SHEET_SLIDE_DISTANCE = 240;

interface ModalLayerProps {
  presentation: 'sheet' | 'dialog';
  /** Called after the scrim or the back action has dismissed the layer. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A surface over a scrim. It is visible while it is mounted. */
export function ModalLayer({ presentation, onDismiss, children }: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  const progress = useTransitionProgress(!isDismissed, { onExit: onDismiss });

  const dismiss = (): void => setIsDismissed(true);
  useBackPress(dismiss);
  useLayerRegistration('modal');

  const isSheet = presentation === 'sheet';
  const presentationStyle = isSheet
    ? {
        ...styles.sheet,
        paddingBottom: insets.bottom,
        transform: [{ translateY: interpolateProgress(progress, SHEET_SLIDE_DISTANCE, 0) }],
      }
    : { ...styles.dialog, transform: [{ scale: interpolateProgress(progress, 0.94, 1) }] };

  return (
    <Portal>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity: progress }]}
      />
      <Modal
        visible
        onDismiss={dismiss}
        overlayAccessibilityLabel="Dismiss"
        style={isSheet ? styles.sheetWrapper : styles.dialogWrapper}
        contentContainerStyle={[
          styles.surface,
          { backgroundColor: colors.elevation.level2, opacity: progress },
          presentationStyle,
        ]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheetWrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xxl },
  dialogWrapper: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  surface: { width: '100%', flexShrink: 1, alignSelf: 'center', overflow: 'hidden' },
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { maxWidth: 360, borderRadius: RADIUS.sheet },
});
