import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/controls/ActionRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SecondaryText } from '@/components/SecondaryText';
import { APP_VERSION } from '@/constants/appVersion';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useAppActions, useAppStore } from '@/store/useAppStore';

import { ManualPinSheet } from '../pinning/ManualPinSheet';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { BackupSection } from './BackupSection';
import { PrivacySheet } from './PrivacySheet';
import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ onClose }: { onClose: () => void }): ReactElement {
  const theme = useAppStore((state) => state.prefs.theme);
  const { setTheme } = useAppActions();
  const [openSheet, setOpenSheet] = useState<'manualPin' | 'privacy' | null>(null);
  const runAction = useExclusiveAction();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <TopBar title="Settings" onNavigate={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title="Theme">
          <View style={styles.themeControl}>
            <SegmentedControl
              label="Theme"
              role="radio"
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => runAction(() => setTheme(value))}
            />
            <SecondaryText>Widgets keep the colors you give them.</SecondaryText>
          </View>
        </SettingsSection>
        <BackupSection />
        <SettingsSection title="About">
          <ActionRow
            leading="shield-check-outline"
            title="Privacy"
            description="Everything stays on your device."
            onPress={() => setOpenSheet('privacy')}
          />
          <ActionRow
            leading="home-plus-outline"
            title="Add a widget by hand"
            description="For when Place doesn’t work."
            onPress={() => setOpenSheet('manualPin')}
          />
        </SettingsSection>
        <SecondaryText style={styles.version}>Foldlet {APP_VERSION}</SecondaryText>
      </ScrollView>
      {openSheet === 'privacy' && <PrivacySheet onDismiss={closeSheet} />}
      {openSheet === 'manualPin' && <ManualPinSheet onDismiss={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  themeControl: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  version: { textAlign: 'center' },
});
