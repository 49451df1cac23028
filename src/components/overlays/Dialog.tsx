import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

import { PillButton, type PillButtonProps } from '../controls/PillButton';
import { SecondaryText } from '../SecondaryText';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message?: string;
  dismissLabel?: string;
  onDismiss: () => void;
  confirmButton?: PillButtonProps;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  dismissLabel = 'Cancel',
  onDismiss,
  confirmButton,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalLayer presentation="dialog" onDismiss={onDismiss}>
      <ScrollView
        role="dialog"
        aria-label={title}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text variant="titleLarge" role="heading">
          {title}
        </Text>
        {message && <SecondaryText selectable>{message}</SecondaryText>}
        {children}
        <View style={styles.buttons}>
          <PillButton variant="text" label={dismissLabel} onPress={onDismiss} />
          {confirmButton && <PillButton style={styles.confirmButton} {...confirmButton} />}
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  confirmButton: { minWidth: 96 },
});
