import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { SearchField } from '@/components/controls/SearchField';
import { playSelectionHaptic } from '@/components/haptics';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import type { AppEntry } from '@/domain/apps';
import { MAX_APP_COUNT } from '@/domain/folder';

import { useDraft, useDraftActions } from '../draft/useDraft';
import { AppListGuard } from '../shared/AppListGuard';
import { FilterChips, type AppFilter } from './FilterChips';
import { PickerRow } from './PickerRow';
import { DoneButton, SelectShownRow } from './SelectionControls';
import { createSelectionStore, deselectKeys, selectKeys } from './selectionStore';
import { usePickerApps } from './usePickerApps';

interface PickerScreenProps {
  initialFilter?: AppFilter;
  onClose: () => void;
}

export function PickerScreen({ initialFilter = 'all', onClose }: PickerScreenProps): ReactElement {
  const capacity = useDraft((draft) => MAX_APP_COUNT - draft.content.appIds.length);
  const { updateAppIds } = useDraftActions();

  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const [selection] = useState(createSelectionStore);
  const { shownApps, categories, qualifiers, draftKeys } = usePickerApps(filter, query);

  const listRef = useRef<FlashListRef<AppEntry>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  const showSnackbar = useShowSnackbar();
  const changeSelection = useCallback(
    (keys: string[], isSelected: boolean): void => {
      playSelectionHaptic();
      if (!isSelected) deselectKeys(selection, keys);
      else if (!selectKeys(selection, keys, capacity)) {
        showSnackbar({ message: `A folder holds up to ${MAX_APP_COUNT} apps` });
      }
    },
    [capacity, selection, showSnackbar],
  );
  const addSelectedApps = (): void => {
    updateAppIds((appIds) => [...appIds, ...selection.getState()]);
    onClose();
  };
  const showAllApps = (): void => {
    setQuery('');
    setFilter('all');
  };

  return (
    <Screen>
      <TopBar title="Add apps" navigationIcon="close" onNavigate={onClose}>
        <DoneButton selection={selection} onPress={addSelectedApps} />
      </TopBar>
      <AppListGuard>
        <SearchField label="Search apps" query={query} onChangeQuery={setQuery} />
        <FilterChips categories={categories} value={filter} onChange={setFilter} />
        {shownApps.length === 0 ? (
          <EmptyState
            graphic="magnify"
            title="No apps found"
            message={
              query.trim() === ''
                ? 'Every app is already in a folder.'
                : `Nothing here matches “${query.trim()}”.`
            }
          >
            <PillButton variant="tonal" label="Show all apps" onPress={showAllApps} />
          </EmptyState>
        ) : (
          <FlashList
            ref={listRef}
            data={shownApps}
            keyExtractor={(app) => app.key}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <SelectShownRow
                selection={selection}
                shownCount={shownApps.length}
                selectableKeys={shownApps
                  .map(({ key }) => key)
                  .filter((key) => !draftKeys.has(key))}
                capacity={capacity}
                onChangeSelection={changeSelection}
              />
            }
            renderItem={({ item: app }) => (
              <PickerRow
                app={app}
                qualifier={qualifiers.get(app.key)}
                isInFolder={draftKeys.has(app.key)}
                selection={selection}
                onChangeSelection={changeSelection}
              />
            )}
          />
        )}
      </AppListGuard>
    </Screen>
  );
}
