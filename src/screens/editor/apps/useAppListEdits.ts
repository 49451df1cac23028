import { useCallback } from 'react';

import { moveAppId, restoreOrder, sortByLabel } from '@/domain/appOrder';

import { useDraftStore } from '../../draft/useDraft';
import { useUndoSnackbar } from '../useUndoSnackbar';
import type { RowActionName } from './rowActions';
import type { DraftApp } from './useDraftApps';

export type RunRowAction = (actionName: RowActionName, appId: string, label: string) => void;

interface AppListEdits {
  runRowAction: RunRowAction;
  sortApps: (apps: DraftApp[]) => void;
}

export function useAppListEdits(): AppListEdits {
  const { state, actions } = useDraftStore();
  const showUndoSnackbar = useUndoSnackbar();

  const runRowAction: RunRowAction = useCallback(
    (actionName, appId, label) => {
      const index = state.getState().content.appIds.indexOf(appId);
      if (index === -1) return;
      const moveApp = (targetIndex: number): void =>
        actions.updateAppIds((appIds) => moveAppId(appIds, appId, Math.max(targetIndex, 0)));

      if (actionName === 'remove') {
        actions.updateAppIds((appIds) => appIds.filter((otherId) => otherId !== appId));
        showUndoSnackbar(`Removed ${label}`, () => moveApp(index));
      } else {
        moveApp({ moveToTop: 0, moveUp: index - 1, moveDown: index + 1 }[actionName]);
      }
    },
    [actions, showUndoSnackbar, state],
  );

  const sortApps = (apps: DraftApp[]): void => {
    const previousOrder = apps.map(({ appId }) => appId);
    actions.updateAppIds(() => sortByLabel(apps).map(({ appId }) => appId));
    showUndoSnackbar('Sorted A–Z', () =>
      actions.updateAppIds((appIds) => restoreOrder(appIds, previousOrder)),
    );
  };

  return { runRowAction, sortApps };
}
