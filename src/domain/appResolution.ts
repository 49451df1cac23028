import { getPackageName, type AppEntry } from './apps';

export interface ResolvedApp {
  /** The stored key. Resolution never rewrites it. */
  appId: string;
  /** Null when the app is not installed. */
  app: AppEntry | null;
}

/** Lookup tables over the installed apps, for resolving many folders against one app list. */
export interface AppIndex {
  appsByKey: Map<string, AppEntry>;
  /** A package's only launcher activity, or null when it has several. */
  soleAppsByPackage: Map<string, AppEntry | null>;
}

export function createAppIndex(installedApps: AppEntry[]): AppIndex {
  const appsByKey = new Map<string, AppEntry>();
  const soleAppsByPackage = new Map<string, AppEntry | null>();
  for (const app of installedApps) {
    const packageName = getPackageName(app.key);
    appsByKey.set(app.key, app);
    soleAppsByPackage.set(packageName, soleAppsByPackage.has(packageName) ? null : app);
  }
  return { appsByKey, soleAppsByPackage };
}

/**
 * Matches each of `appIds` exactly. An unmatched key takes its package's only launcher activity
 * unless another entry has it, because apps rename that activity on update and on icon change.
 */
export function resolveIndexedApps(appIds: string[], appIndex: AppIndex): ResolvedApp[] {
  const claimedKeys = new Set(appIds);
  return appIds.map((appId) => {
    const exactMatch = appIndex.appsByKey.get(appId);
    if (exactMatch) return { appId, app: exactMatch };

    const soleApp = appIndex.soleAppsByPackage.get(getPackageName(appId));
    if (!soleApp || claimedKeys.has(soleApp.key)) return { appId, app: null };
    claimedKeys.add(soleApp.key);
    return { appId, app: soleApp };
  });
}

/** The Kotlin module implements the same function; both pass one table of cases. */
export function resolveApps(appIds: string[], installedApps: AppEntry[]): ResolvedApp[] {
  return resolveIndexedApps(appIds, createAppIndex(installedApps));
}

/** Returns the installed apps among `appIds`, in the same order. */
export function getInstalledApps(appIds: string[], appIndex: AppIndex): AppEntry[] {
  return resolveIndexedApps(appIds, appIndex)
    .map(({ app }) => app)
    .filter((app) => app !== null);
}

/** Returns the keys of the installed apps that any of `appIdLists` resolves to. */
export function collectInstalledKeys(appIdLists: string[][], appIndex: AppIndex): Set<string> {
  return new Set(
    appIdLists.flatMap((appIds) => getInstalledApps(appIds, appIndex).map((app) => app.key)),
  );
}

/** An empty index means that apps are invisible to us, so nothing counts as uninstalled. */
export function countUninstalledApps(appIds: string[], appIndex: AppIndex): number {
  if (appIndex.appsByKey.size === 0) return 0;
  return appIds.length - getInstalledApps(appIds, appIndex).length;
}
