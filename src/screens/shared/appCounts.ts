import { countUninstalledApps, type AppIndex } from '@/domain/appResolution';
import { formatCount } from '@/domain/formatCount';

export interface AppCountTexts {
  installedText: string;
  /** Undefined when every app is installed. */
  uninstalledText?: string;
}

export function describeAppCounts(appIds: string[], appIndex: AppIndex): AppCountTexts {
  const uninstalledCount = countUninstalledApps(appIds, appIndex);
  return {
    installedText: formatCount(appIds.length - uninstalledCount, 'app'),
    uninstalledText: uninstalledCount > 0 ? `${uninstalledCount} not installed` : undefined,
  };
}

export function describeDroppedApps(droppedAppCount: number): string {
  return droppedAppCount === 1
    ? '1 app isn’t installed and was left out.'
    : `${droppedAppCount} apps aren’t installed and were left out.`;
}
