import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/navigation/useGoBack';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { useRequestPin } from '@/screens/pinning/PinProvider';

export default function EditorRoute(): ReactElement {
  const goBack = useGoBack();
  const requestPin = useRequestPin();
  return (
    <EditorScreen
      onBack={goBack}
      onAddApps={() => router.navigate('./apps', { relativeToDirectory: true })}
      onSaved={goBack}
      onRequestPin={requestPin}
    />
  );
}
