import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PinProvider } from '@/screens/pinning/PinProvider';

import { RootProviders, type RootProps } from './RootProviders';

export function MainProviders({
  children,
  ...rootProps
}: RootProps & { children: ReactNode }): ReactElement {
  return (
    <RootProviders {...rootProps}>
      <GestureHandlerRootView>
        <PinProvider>{children}</PinProvider>
      </GestureHandlerRootView>
    </RootProviders>
  );
}
