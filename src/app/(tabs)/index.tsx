import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createEditorHref, createNewFolderHref } from '@/navigation/folderHrefs';
import { FoldersScreen } from '@/screens/folders/FoldersScreen';

export default function FoldersRoute(): ReactElement {
  return (
    <FoldersScreen
      onCreateFolder={(templateId) => router.navigate(createNewFolderHref(templateId))}
      onEditFolder={(folderId) => router.navigate(createEditorHref(folderId))}
      onSuggestFolders={() => router.navigate('/suggestions')}
      onOpenSettings={() => router.navigate('/settings')}
    />
  );
}
