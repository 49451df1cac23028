import { countUninstalledApps, type AppIndex } from '@/domain/appResolution';
import { formatCount } from '@/domain/formatCount';

/** Returns "13 apps", followed by `separator` and "1 not installed" when that applies. */
export function describeAppCount(appIds: string[], appIndex: AppIndex, separator: string): string {
  const uninstalledCount = countUninstalledApps(appIds, appIndex);
  const installedText = formatCount(appIds.length - uninstalledCount, 'app');
  return uninstalledCount === 0
    ? installedText
    : `${installedText}${separator}${uninstalledCount} not installed`;
}

export function describeDroppedApps(droppedAppCount: number): string {
  return droppedAppCount === 1
    ? '1 app isn’t installed and was left out.'
    : `${droppedAppCount} apps aren’t installed and were left out.`;
}
