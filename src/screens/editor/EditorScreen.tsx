import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { LARGE_FONT_SCALE, SPACING } from '@/constants/tokens';

import { useDraftStore } from '../draft/useDraft';
import { useExclusiveAction } from '../shared/useExclusiveAction';
import { AppearanceSection } from './appearance/AppearanceSection';
import { AppsSection } from './apps/AppsSection';
import { ConflictNotice } from './ConflictNotice';
import { EditorBody } from './EditorBody';
import { LayoutSection } from './layout/LayoutSection';
import { NameButton } from './NameButton';
import { TemplateMenu } from './TemplateMenu';
import { useSaveDraft } from './useSaveDraft';

const SECTIONS = [
  { value: 'apps', label: 'Apps' },
  { value: 'layout', label: 'Layout' },
  { value: 'appearance', label: 'Look' },
] as const;

type SavedFolderHandler = (folderId: string) => void | Promise<void>;

interface EditorScreenProps {
  onBack: () => void;
  onAddApps: () => void;
  onSaved: SavedFolderHandler;
  /** Called after a save. Without it, the Place button is hidden. */
  onRequestPin?: SavedFolderHandler;
}

export function EditorScreen({
  onBack,
  onAddApps,
  onSaved,
  onRequestPin,
}: EditorScreenProps): ReactElement {
  const draft = useDraftStore();
  const { fontScale } = useWindowDimensions();
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('apps');
  // Remounts the section after a rejected save, which scrolls it back to the hex field.
  const [rejectedSaveCount, setRejectedSaveCount] = useState(0);

  const saveDraft = useSaveDraft();
  const showSnackbar = useShowSnackbar();
  const runAction = useExclusiveAction();
  const submitDraft = (onSuccess: SavedFolderHandler): void => {
    Keyboard.dismiss();
    if (draft.state.getState().invalidColorText === null) {
      void runAction(async () => onSuccess(await saveDraft()));
    } else {
      setSection('appearance');
      setRejectedSaveCount(rejectedSaveCount + 1);
      showSnackbar({ message: 'Finish the hex color before saving' });
    }
  };

  const bottomActions = (
    <>
      {onRequestPin && (
        <PillButton
          variant="tonal"
          icon="home-plus-outline"
          label={fontScale < LARGE_FONT_SCALE ? 'Place on home screen' : 'Place'}
          onPress={() => submitDraft(onRequestPin)}
          style={styles.pinButton}
        />
      )}
      <PillButton label="Save" onPress={() => submitDraft(onSaved)} style={styles.saveButton} />
    </>
  );

  return (
    <Screen bottomActions={bottomActions}>
      <TopBar title={<NameButton />} onNavigate={onBack}>
        <TemplateMenu />
      </TopBar>
      <ConflictNotice />
      <EditorBody>
        <View style={styles.sectionTabs}>
          <SegmentedControl
            label="Editor sections"
            role="tab"
            options={SECTIONS}
            value={section}
            onChange={setSection}
          />
        </View>
        {section === 'apps' && <AppsSection onAddApps={onAddApps} />}
        {section === 'layout' && <LayoutSection />}
        {section === 'appearance' && <AppearanceSection key={rejectedSaveCount} />}
      </EditorBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  pinButton: { flexGrow: 1 },
  saveButton: { flexGrow: 2, flexShrink: 0 },
});
