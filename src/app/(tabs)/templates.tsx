import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createNewFolderHref } from '@/navigation/folderHrefs';
import { TemplatesScreen } from '@/screens/templates/TemplatesScreen';

export default function TemplatesRoute(): ReactElement {
  return (
    <TemplatesScreen
      onCreateFolder={(templateId) => {
        // Closing the editor then shows the new folder, on the Folders tab.
        router.navigate('/');
        router.navigate(createNewFolderHref(templateId));
      }}
      onRestyleFolders={(id) => router.navigate({ pathname: '/restyle/[id]', params: { id } })}
      onShowFolders={() => router.navigate('/')}
      onOpenSettings={() => router.navigate('/settings')}
    />
  );
}
