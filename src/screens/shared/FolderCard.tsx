import type { ReactElement } from 'react';

import { PreviewCard, type PreviewCardProps } from '@/components/PreviewCard';
import { getInstalledApps } from '@/domain/appResolution';
import type { FolderContent } from '@/domain/folder';
import { useAppStore } from '@/store/useAppStore';

import { describeAppCount } from './appCounts';

type FolderCardProps = Omit<PreviewCardProps, 'title' | 'description' | 'folderStyle' | 'apps'> & {
  folder: FolderContent;
};

export function FolderCard({ folder, ...cardProps }: FolderCardProps): ReactElement {
  const appIndex = useAppStore((state) => state.appIndex);
  return (
    <PreviewCard
      {...cardProps}
      title={folder.name}
      description={describeAppCount(folder.appIds, appIndex, '\n')}
      folderStyle={folder.styleJson}
      apps={getInstalledApps(folder.appIds, appIndex)}
    />
  );
}
