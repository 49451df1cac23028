import type { ReactElement } from 'react';

import { OpenFolderScreen } from '@/screens/openFolder/OpenFolderScreen';

import { RootProviders, type RootProps } from './RootProviders';

/** Has no gesture root and no router, which would load Reanimated and slow every opening. */
export function OpenFolderRoot({
  folderId,
  ...rootProps
}: RootProps & { folderId: string }): ReactElement {
  return (
    <RootProviders {...rootProps}>
      <OpenFolderScreen folderId={folderId} />
    </RootProviders>
  );
}
