import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SHEET_PADDING, SPACING } from '@/constants/tokens';

import { SecondaryText } from '../SecondaryText';
import { ModalLayer } from './ModalLayer';

interface BottomSheetProps {
  title: string;
  description?: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({
  title,
  description,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  return (
    <ModalLayer presentation="sheet" onDismiss={onDismiss}>
      <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading">
            {title}
          </Text>
          {description && <SecondaryText>{description}</SecondaryText>}
        </View>
        {children}
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SHEET_PADDING,
    paddingBottom: SPACING.md,
  },
});
