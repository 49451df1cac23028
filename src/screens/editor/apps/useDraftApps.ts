import { useEffect, useMemo, useState } from 'react';

import { resolveIndexedApps, type ResolvedApp } from '@/domain/appResolution';
import { getPackageName } from '@/domain/apps';
import { useServices } from '@/services/Services';
import { useAppStore } from '@/store/useAppStore';

import { useDraft } from '../../draft/useDraft';

export interface DraftApp extends ResolvedApp {
  /** For an app that is not installed: its last known label, or its package name. */
  label: string;
}

/** Returns the draft's apps in order, including those that are not installed. */
export function useDraftApps(): DraftApp[] {
  const { homeFolders } = useServices();
  const appIds = useDraft((draft) => draft.content.appIds);
  const appIndex = useAppStore((state) => state.appIndex);
  const resolvedApps = useMemo(() => resolveIndexedApps(appIds, appIndex), [appIds, appIndex]);
  const [knownLabels, setKnownLabels] = useState<Record<string, string>>({});

  useEffect(() => {
    const missingIds = resolvedApps.filter(({ app }) => !app).map(({ appId }) => appId);
    if (missingIds.length === 0) return;
    homeFolders.getLastKnownLabels(missingIds).then(
      (labels) => setKnownLabels((previousLabels) => ({ ...previousLabels, ...labels })),
      (error: unknown) => console.warn('getLastKnownLabels failed.', error),
    );
  }, [homeFolders, resolvedApps]);

  return useMemo(
    () =>
      resolvedApps.map(({ appId, app }) => ({
        appId,
        app,
        label: app?.label ?? knownLabels[appId] ?? getPackageName(appId),
      })),
    [knownLabels, resolvedApps],
  );
}
