import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoBack } from '@/navigation/useGoBack';
import { PickerScreen } from '@/screens/picker/PickerScreen';

export default function PickerRoute(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const goBack = useGoBack();
  return <PickerScreen initialFilter={filter === 'unassigned' ? filter : 'all'} onClose={goBack} />;
}
