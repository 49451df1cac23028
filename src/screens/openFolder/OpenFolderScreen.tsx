import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useServices } from '@/services/Services';
import { useFolder } from '@/store/useAppStore';

import { OpenFolderContent } from './OpenFolderContent';
import { OpenFolderFrame } from './OpenFolderFrame';

export function OpenFolderScreen({ folderId }: { folderId: string }): ReactElement {
  const { homeFolders } = useServices();
  const folder = useFolder(folderId);
  const insets = useSafeAreaInsets();
  const displayWidth = useWindowDimensions().width - insets.left - insets.right;
  const windowWidth =
    folder?.styleJson.openMode === 'fullscreen'
      ? null
      : Math.min(displayWidth - 2 * SPACING.xl, MAX_CONTENT_WIDTH);

  const closeFolder = (): Promise<void> => homeFolders.closeOpenFolder();

  return (
    <OpenFolderFrame windowWidth={windowWidth} onClose={closeFolder}>
      {folder ? (
        <OpenFolderContent folder={folder} width={windowWidth ?? displayWidth} />
      ) : (
        <EmptyState
          graphic="folder-remove-outline"
          title="Folder deleted"
          message="Tap its widget to choose another folder."
        >
          <PillButton label="Close" onPress={closeFolder} />
        </EmptyState>
      )}
    </OpenFolderFrame>
  );
}
