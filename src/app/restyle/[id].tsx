import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/navigation/useGoBack';
import { RestyleScreen } from '@/screens/restyle/RestyleScreen';

export default function RestyleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack();
  return <RestyleScreen templateId={id} onClose={goBack} />;
}
