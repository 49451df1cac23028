import { useMemo } from 'react';

import { sortByLabel } from '@/domain/appOrder';
import { createAppQualifiers } from '@/domain/appQualifiers';
import { collectInstalledKeys } from '@/domain/appResolution';
import { APP_CATEGORIES, type AppCategory, type AppEntry } from '@/domain/apps';
import { useAppStore } from '@/store/useAppStore';

import { useDraft } from '../draft/useDraft';
import { useAppSearch } from '../shared/useAppSearch';
import type { AppFilter } from './FilterChips';

interface PickerApps {
  /** The apps that pass the filter and the search, in display order. */
  shownApps: AppEntry[];
  /** The categories that at least one installed app has. */
  categories: AppCategory[];
  qualifiers: Map<string, string>;
  /** The keys of the installed apps that the draft already holds. */
  draftKeys: Set<string>;
}

export function usePickerApps(filter: AppFilter, query: string): PickerApps {
  const apps = useAppStore((state) => state.apps);
  const appIndex = useAppStore((state) => state.appIndex);
  const folders = useAppStore((state) => state.folders);
  const folderId = useDraft((draft) => draft.folderId);
  const draftAppIds = useDraft((draft) => draft.content.appIds);

  const { sortedApps, categories, qualifiers } = useMemo(
    () => ({
      sortedApps: sortByLabel(apps),
      categories: APP_CATEGORIES.filter((category) =>
        apps.some((app) => app.category === category),
      ),
      qualifiers: createAppQualifiers(apps),
    }),
    [apps],
  );
  const draftKeys = useMemo(
    () => collectInstalledKeys([draftAppIds], appIndex),
    [appIndex, draftAppIds],
  );
  const assignedKeys = useMemo(() => {
    const otherFolders = folders.filter((folder) => folder.id !== folderId);
    return collectInstalledKeys(
      [draftAppIds, ...otherFolders.map((folder) => folder.appIds)],
      appIndex,
    );
  }, [appIndex, draftAppIds, folderId, folders]);

  const matchingApps = useAppSearch(sortedApps, query);
  const shownApps = useMemo(() => {
    if (filter === 'all') return matchingApps;
    if (filter === 'unassigned') return matchingApps.filter((app) => !assignedKeys.has(app.key));
    return matchingApps.filter((app) => app.category === filter);
  }, [assignedKeys, filter, matchingApps]);

  return { shownApps, categories, qualifiers, draftKeys };
}
