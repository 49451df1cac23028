import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { PillButton } from '@/components/controls/PillButton';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SecondaryText } from '@/components/SecondaryText';
import { SHEET_PADDING, SPACING } from '@/constants/tokens';

const STATEMENTS = [
  {
    title: 'No network',
    text: 'Foldlet has no internet permission. There is no account, no analytics and no ads.',
  },
  {
    title: 'What it reads',
    text: 'The names, icons and categories of your installed apps, to show them to you.',
  },
  {
    title: 'What it stores',
    text: 'Your folders, templates and theme, and the names and icons of your apps. Android’s automatic backup is off, and uninstalling Foldlet deletes it all.',
  },
  {
    title: 'What leaves your phone',
    text: 'Only a backup that you export yourself. It lists the apps in your folders and isn’t encrypted.',
  },
];

export function PrivacySheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <BottomSheet title="Privacy" onDismiss={onDismiss}>
      <View style={styles.content}>
        {STATEMENTS.map(({ title, text }) => (
          <View key={title}>
            <Text variant="titleMedium">{title}</Text>
            <SecondaryText>{text}</SecondaryText>
          </View>
        ))}
        <PillButton variant="tonal" label="Close" onPress={onDismiss} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SHEET_PADDING },
});
