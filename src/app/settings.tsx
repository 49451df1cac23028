import type { ReactElement } from 'react';

import { useGoBack } from '@/navigation/useGoBack';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export default function SettingsRoute(): ReactElement {
  const goBack = useGoBack();
  return <SettingsScreen onClose={goBack} />;
}
