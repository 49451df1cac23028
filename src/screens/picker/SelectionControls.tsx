import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PillButton } from '@/components/controls/PillButton';
import { SelectAllRow } from '@/components/controls/SelectAllRow';
import { SPACING } from '@/constants/tokens';
import { formatCount } from '@/domain/formatCount';

import type { SelectionStore } from './selectionStore';

// These controls subscribe to the selection themselves, so that a tick does not re-render the list.

interface DoneButtonProps {
  selection: SelectionStore;
  onPress: () => void;
}

export function DoneButton({ selection, onPress }: DoneButtonProps): ReactElement {
  const selectedCount = useStore(selection, (keys) => keys.size);
  const label = selectedCount === 0 ? 'Done' : `Done · ${selectedCount}`;
  return <PillButton label={label} onPress={onPress} style={styles.doneButton} />;
}

interface SelectShownRowProps {
  selection: SelectionStore;
  shownCount: number;
  /** The keys of the rows shown that the folder does not hold yet. */
  selectableKeys: string[];
  /** How many more apps the folder can take. */
  capacity: number;
  onChangeSelection: (keys: string[], isSelected: boolean) => void;
}

export function SelectShownRow({
  selection,
  shownCount,
  selectableKeys,
  capacity,
  onChangeSelection,
}: SelectShownRowProps): ReactElement {
  const isAllSelected = useStore(selection, (keys) => {
    const isSelected = (key: string): boolean => keys.has(key);
    const isFull = keys.size >= capacity;
    return selectableKeys.some(isSelected) && (isFull || selectableKeys.every(isSelected));
  });
  return (
    <SelectAllRow
      summary={formatCount(shownCount, 'app')}
      isAllSelected={isAllSelected}
      isDisabled={selectableKeys.length === 0}
      onChange={(isSelected) => onChangeSelection(selectableKeys, isSelected)}
    />
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: 96, marginEnd: SPACING.md },
});
