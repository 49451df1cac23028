import { useRef } from 'react';

import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { StorageLimitError } from '@/storage/userDataStorage';

const WRITE_FAILURE_MESSAGE = "Couldn't save — try again";

type RunAction = (action: () => Promise<void>, failureMessage?: string) => Promise<void>;

/**
 * Returns a function that runs an action and shows its failure in a snackbar until the next run.
 * Calls during a run are ignored, so a double tap writes once. With `isSingleUse`, so are calls
 * after a success, for a screen that stays tappable while it closes.
 */
export function useExclusiveAction({ isSingleUse = false } = {}): RunAction {
  const showSnackbar = useShowSnackbar();
  const isLockedRef = useRef(false);
  const dismissFailureRef = useRef<(() => void) | null>(null);

  return async (action, failureMessage = WRITE_FAILURE_MESSAGE) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    dismissFailureRef.current?.();
    try {
      await action();
      isLockedRef.current = isSingleUse;
    } catch (error) {
      isLockedRef.current = false;
      console.warn('A user action failed.', error);
      const message =
        error instanceof StorageLimitError
          ? `There’s no room for this many ${error.key}. Delete some, then try again.`
          : failureMessage;
      dismissFailureRef.current = showSnackbar({ message });
    }
  };
}
