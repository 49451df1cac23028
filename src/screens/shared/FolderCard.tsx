import type { ReactElement } from 'react';

import { PreviewCard, type PreviewCardProps } from '@/components/PreviewCard';
import { getInstalledApps } from '@/domain/appResolution';
import type { FolderContent } from '@/domain/folder';
import { useAppStore } from '@/store/useAppStore';

import { describeAppCounts } from './appCounts';

type FolderCardProps = Omit<
  PreviewCardProps,
  'title' | 'description' | 'note' | 'folderStyle' | 'apps'
> & {
  folder: FolderContent;
};

export function FolderCard({ folder, ...cardProps }: FolderCardProps): ReactElement {
  const appIndex = useAppStore((state) => state.appIndex);
  const { installedText, uninstalledText } = describeAppCounts(folder.appIds, appIndex);
  return (
    <PreviewCard
      {...cardProps}
      title={folder.name}
      description={installedText}
      note={uninstalledText}
      folderStyle={folder.styleJson}
      apps={getInstalledApps(folder.appIds, appIndex)}
    />
  );
}
