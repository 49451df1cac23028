import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { countBoundWidgets } from '@/domain/widgetBinding';
import { useAppStoreApi } from '@/store/useAppStore';

import { ManualPinSheet } from './ManualPinSheet';

/** Never rejects: every outcome is shown to the user. */
export type RequestPin = (folderId: string) => Promise<void>;

const RequestPinContext = createContext<RequestPin | null>(null);

/**
 * Runs pin requests. A refusal sends no event and some launchers lose the callback, so only a new
 * binding counts as success, and the manual instructions are offered until then.
 */
export function PinProvider({ children }: { children: ReactNode }): ReactElement {
  const { state, actions } = useAppStoreApi();
  const showSnackbar = useShowSnackbar();
  const [isManualSheetOpen, setIsManualSheetOpen] = useState(false);
  const pendingFolderIdRef = useRef<string | null>(null);

  useEffect(
    () =>
      state.subscribe(({ bindings }, previous) => {
        const folderId = pendingFolderIdRef.current;
        if (folderId === null) return;
        if (
          countBoundWidgets(bindings, folderId) > countBoundWidgets(previous.bindings, folderId)
        ) {
          pendingFolderIdRef.current = null;
          showSnackbar({
            message: 'Placed. To resize it, touch and hold the widget, then drag an edge.',
            action: { label: 'Got it' },
            isPersistent: true,
          });
        }
      }),
    [showSnackbar, state],
  );

  const requestPin: RequestPin = useCallback(
    async (folderId) => {
      pendingFolderIdRef.current = folderId;
      const result = await actions.requestPin(folderId).catch((error: unknown) => {
        console.warn(`requestPin failed for folderId "${folderId}".`, error);
        return 'failed';
      });
      if (result === 'unsupported') {
        setIsManualSheetOpen(true);
      } else if (pendingFolderIdRef.current !== null) {
        showSnackbar({
          message: result === 'failed' ? 'Couldn’t place the widget.' : 'Widget not showing up?',
          action: { label: 'Add by hand', onPress: () => setIsManualSheetOpen(true) },
        });
      }
    },
    [actions, showSnackbar],
  );

  return (
    <RequestPinContext value={requestPin}>
      {children}
      {isManualSheetOpen && <ManualPinSheet onDismiss={() => setIsManualSheetOpen(false)} />}
    </RequestPinContext>
  );
}

export function useRequestPin(): RequestPin {
  const requestPin = useContext(RequestPinContext);
  if (!requestPin) throw new Error('useRequestPin requires a PinProvider.');
  return requestPin;
}
