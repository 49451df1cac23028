import type { ReactElement } from 'react';

import { useGoBack } from '@/navigation/useGoBack';
import { useRouteParams } from '@/navigation/useRouteParams';
import { RestyleScreen } from '@/screens/restyle/RestyleScreen';

export default function RestyleRoute(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  const goBack = useGoBack();
  return <RestyleScreen templateId={id} onClose={goBack} />;
}
