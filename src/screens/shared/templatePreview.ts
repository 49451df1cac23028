import { getInstalledApps } from '@/domain/appResolution';
import type { AppEntry } from '@/domain/apps';
import { formatCount } from '@/domain/formatCount';
import type { Template } from '@/domain/template';
import { useAppStore } from '@/store/useAppStore';

export function describeTemplateKind(template: Template): string {
  return template.kind === 'design'
    ? 'Design only'
    : `Full · ${formatCount(template.appIds.length, 'app')}`;
}

/** A design template has no apps, so the user's own fill its cells. */
export function useTemplatePreviewApps({ appIds, style }: Template): AppEntry[] {
  const apps = useAppStore((state) => state.apps);
  const appIndex = useAppStore((state) => state.appIndex);
  return appIds ? getInstalledApps(appIds, appIndex) : apps.slice(0, style.columns * style.rows);
}
