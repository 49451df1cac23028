import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="Page" onClose={() => router.dismissTo('/')} />;
}
