import type { ReactElement, ReactNode } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { LoadingState } from '@/components/layout/LoadingState';
import { Notice } from '@/components/layout/Notice';
import { useAppActions, useAppStore } from '@/store/useAppStore';

/** Renders `children` once the installed apps are known, and explains an empty list. */
export function AppListGate({ children }: { children: ReactNode }): ReactNode {
  const appListStatus = useAppStore((state) => state.appListStatus);
  const { refreshApps } = useAppActions();

  if (appListStatus === 'ready') return children;
  if (appListStatus === 'loading') return <LoadingState message="Finding your apps…" />;
  return (
    <EmptyState
      graphic="eye-off-outline"
      title="Foldlet can’t see your apps"
      message="Some phones hide the list of installed apps. In your phone’s settings, open Apps, Foldlet, Permissions, and allow the app list. Your folders are unchanged."
    >
      <PillButton icon="refresh" label="Try again" onPress={refreshApps} />
    </EmptyState>
  );
}

/** The short form of the explanation, for screens that stay useful without the app list. */
export function AppListNotice(): ReactElement | null {
  const isUnavailable = useAppStore((state) => state.appListStatus === 'unavailable');
  const { refreshApps } = useAppActions();

  if (!isUnavailable) return null;
  return (
    <Notice
      message="Foldlet can’t see your apps. Allow the app list in your phone’s settings."
      action={{ label: 'Retry', onPress: refreshApps }}
    />
  );
}
