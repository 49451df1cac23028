import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { DEFAULT_FOLDER_CONTENT } from '@/domain/folder';
import { applyTemplate } from '@/domain/template';
import { useServices } from '@/services/Services';
import type { AppState } from '@/store/appState';
import { useAppStoreApi } from '@/store/useAppStore';

import { describeDroppedApps } from '../shared/appCounts';
import { createDraftStore, type DraftStore } from './draftStore';
import { DraftContext } from './useDraft';

export type DraftSource =
  { kind: 'existing'; folderId: string } | { kind: 'new'; templateId?: string };

interface OpenedDraft {
  store: DraftStore;
  droppedAppCount: number;
}

/** A new draft gets its id here, so that a retried save cannot create a second folder. */
function openDraft(
  source: DraftSource,
  { folders, templates, apps }: AppState,
  createId: () => string,
): OpenedDraft | null {
  if (source.kind === 'existing') {
    const folder = folders.find(({ id }) => id === source.folderId);
    return folder ? { store: createDraftStore(folder.id, folder, true), droppedAppCount: 0 } : null;
  }
  const template = templates.find(({ id }) => id === source.templateId);
  const { content, droppedAppCount } = template
    ? applyTemplate(DEFAULT_FOLDER_CONTENT, template, apps)
    : { content: DEFAULT_FOLDER_CONTENT, droppedAppCount: 0 };
  return { store: createDraftStore(createId(), content, false), droppedAppCount };
}

interface DraftProviderProps {
  /** Read once, on mount. */
  source: DraftSource;
  /** Leaves the not-found state. */
  onClose: () => void;
  children: ReactNode;
}

/** Holds the draft that an editor and its picker share. Each open editor has its own. */
export function DraftProvider({ source, onClose, children }: DraftProviderProps): ReactElement {
  const { state } = useAppStoreApi();
  const { createId } = useServices();
  const showSnackbar = useShowSnackbar();
  const [draft] = useState(() => openDraft(source, state.getState(), createId));

  useEffect(() => {
    if (draft?.droppedAppCount) {
      showSnackbar({ message: describeDroppedApps(draft.droppedAppCount) });
    }
  }, [draft, showSnackbar]);

  if (!draft) return <NotFoundScreen subject="Folder" onClose={onClose} />;
  return <DraftContext value={draft.store}>{children}</DraftContext>;
}
