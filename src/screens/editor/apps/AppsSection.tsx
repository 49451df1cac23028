import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconAction } from '@/components/controls/IconAction';
import { PillButton } from '@/components/controls/PillButton';
import { SecondaryText } from '@/components/SecondaryText';
import { LARGE_FONT_SCALE, SPACING } from '@/constants/tokens';
import { useAppStore } from '@/store/useAppStore';

import { useDraft } from '../../draft/useDraft';
import { describeAppCounts } from '../../shared/appCounts';
import { AppListGuard } from '../../shared/AppListGuard';
import { DraftAppList } from './DraftAppList';
import { useAppListEdits } from './useAppListEdits';
import { useDraftApps } from './useDraftApps';

export function AppsSection({ onAddApps }: { onAddApps: () => void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const apps = useDraftApps();
  const appIds = useDraft((draft) => draft.content.appIds);
  const appIndex = useAppStore((state) => state.appIndex);
  const { installedText, uninstalledText } = describeAppCounts(appIds, appIndex);
  const { runRowAction, sortApps } = useAppListEdits();

  return (
    <AppListGuard isCompact>
      {apps.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <SecondaryText variant="bodyLarge" style={styles.emptyText}>
            No apps yet. Choose the ones you use together.
          </SecondaryText>
          <PillButton icon="plus" label="Add apps" onPress={onAddApps} />
        </ScrollView>
      ) : (
        <>
          <View style={styles.toolbar}>
            <View style={styles.count}>
              <SecondaryText>{installedText}</SecondaryText>
              {uninstalledText && (
                <SecondaryText variant="bodySmall">{uninstalledText}</SecondaryText>
              )}
            </View>
            <IconAction
              icon="sort-alphabetical-ascending"
              label="Sort A–Z"
              isDisabled={apps.length < 2}
              onPress={() => sortApps(apps)}
            />
            {fontScale < LARGE_FONT_SCALE ? (
              <PillButton variant="tonal" icon="plus" label="Add apps" onPress={onAddApps} />
            ) : (
              <IconAction isTonal icon="plus" label="Add apps" onPress={onAddApps} />
            )}
          </View>
          <DraftAppList apps={apps} onRowAction={runRowAction} />
        </>
      )}
    </AppListGuard>
  );
}

const styles = StyleSheet.create({
  emptyContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  emptyText: { maxWidth: 240, textAlign: 'center' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  count: { flex: 1 },
});
