import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UNASSIGNED_APPS_HREF } from '@/navigation/folderHrefs';
import { useGoBack } from '@/navigation/useGoBack';
import { SuggestionsScreen } from '@/screens/suggestions/SuggestionsScreen';

export default function SuggestionsRoute(): ReactElement {
  const goBack = useGoBack();
  return (
    <SuggestionsScreen
      onPickUnassignedApps={() => router.navigate(UNASSIGNED_APPS_HREF, { withAnchor: true })}
      onClose={goBack}
    />
  );
}
