import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { PillButton } from '@/components/controls/PillButton';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { RADIUS, SHEET_PADDING, SPACING } from '@/constants/tokens';

const STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets and find Foldlet.',
  'Drag the widget to where you want it.',
  'Choose your folder. If nothing opens, tap the widget.',
];

export function ManualPinSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheet
      title="Add the widget by hand"
      description="Some home screens only take widgets from their own list."
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
              <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
                {index + 1}
              </Text>
            </View>
            <Text variant="bodyLarge" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
        <PillButton label="Got it" onPress={onDismiss} style={styles.button} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  stepText: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
