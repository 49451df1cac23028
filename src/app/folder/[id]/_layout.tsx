import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { parseDraftSource, type FolderRouteParams } from '@/navigation/folderHrefs';
import { UnsavedChangesGuard } from '@/navigation/UnsavedChangesGuard';
import { useGoBack } from '@/navigation/useGoBack';
import { useRouteParams } from '@/navigation/useRouteParams';
import { useStackOptions } from '@/navigation/useStackOptions';
import { DraftProvider } from '@/screens/draft/DraftProvider';

/** Puts the editor beneath a picker that is opened directly. */
export const unstable_settings = { anchor: 'index' };

export default function FolderLayout(): ReactElement {
  const params = useRouteParams<FolderRouteParams>();
  const stackOptions = useStackOptions();
  const goBack = useGoBack();
  return (
    <DraftProvider source={parseDraftSource(params)} onClose={goBack}>
      <Stack screenOptions={stackOptions} />
      <UnsavedChangesGuard />
    </DraftProvider>
  );
}
