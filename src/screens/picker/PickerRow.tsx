import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppSummary } from '@/components/AppSummary';
import { CheckIndicator } from '@/components/controls/CheckIndicator';
import { SPACING } from '@/constants/tokens';
import type { AppEntry } from '@/domain/apps';

import type { SelectionStore } from './selectionStore';

interface PickerRowProps {
  app: AppEntry;
  /** Tells the app apart from others with the same label. */
  qualifier: string | undefined;
  isInFolder: boolean;
  selection: SelectionStore;
  onChangeSelection: (keys: string[], isSelected: boolean) => void;
}

export const PickerRow = memo(function PickerRow({
  app,
  qualifier,
  isInFolder,
  selection,
  onChangeSelection,
}: PickerRowProps): ReactElement {
  const isChecked = useStore(selection, (keys) => keys.has(app.key)) || isInFolder;
  const notes = [isInFolder && 'Already in this folder', qualifier].filter(Boolean);

  return (
    <TouchableRipple
      role="checkbox"
      aria-label={[app.label, ...notes].join(', ')}
      aria-checked={isChecked}
      disabled={isInFolder}
      onPress={() => onChangeSelection([app.key], !isChecked)}
    >
      <View style={styles.row}>
        <AppSummary
          app={app}
          label={app.label.trim()}
          description={notes.length > 0 ? notes.join(' · ') : undefined}
          iconShape="system"
        />
        <CheckIndicator isChecked={isChecked} isDisabled={isInFolder} />
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
