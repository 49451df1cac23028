import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { MainProviders } from './MainProviders';
import type { RootProps } from './RootProviders';

const routeContext = require.context('../app');

export function MainRoot(rootProps: RootProps): ReactElement {
  return (
    <MainProviders {...rootProps}>
      <ExpoRoot context={routeContext} />
    </MainProviders>
  );
}
