import { useCallback, useEffect, useRef } from 'react';

import { useShowSnackbar } from '@/components/overlays/OverlayHost';

type ShowUndoSnackbar = (message: string, onUndo: () => void) => void;

/** Offers Undo for an edit of the draft. The offer ends when the calling component unmounts. */
export function useUndoSnackbar(): ShowUndoSnackbar {
  const showSnackbar = useShowSnackbar();
  const dismissRef = useRef<(() => void) | null>(null);

  useEffect(() => () => dismissRef.current?.(), []);

  return useCallback(
    (message, onUndo) => {
      dismissRef.current = showSnackbar({ message, action: { label: 'Undo', onPress: onUndo } });
    },
    [showSnackbar],
  );
}
