import type { ReactElement, ReactNode } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { LoadingState } from '@/components/layout/LoadingState';
import { Notice } from '@/components/layout/Notice';
import { useServices } from '@/services/Services';
import { useAppActions, useAppStore } from '@/store/useAppStore';

interface AppListGuardProps {
  /** Leaves out the icon, where the guard has only part of a screen. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Renders `children` once the installed apps are known, and explains an empty list. */
export function AppListGuard({ isCompact, children }: AppListGuardProps): ReactNode {
  const { openAppSettings } = useServices();
  const appListStatus = useAppStore((state) => state.appListStatus);
  const { refreshApps } = useAppActions();

  if (appListStatus === 'ready') return children;
  if (appListStatus === 'loading') return <LoadingState message="Finding your apps…" />;
  return (
    <EmptyState
      graphic={isCompact ? undefined : 'eye-off-outline'}
      title="Foldlet can’t see your apps"
      message="Your phone may be hiding them. Allow the app list in Foldlet’s permissions."
    >
      <PillButton label="Open settings" onPress={openAppSettings} />
      <PillButton variant="text" label="Retry" onPress={refreshApps} />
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
