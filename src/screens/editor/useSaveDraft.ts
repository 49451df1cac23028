import { useAppStoreApi } from '@/store/useAppStore';

import { isContentEqual } from '../draft/draftStore';
import { useDraftName, useDraftStore } from '../draft/useDraft';

/** Returns a function that writes the draft unless storage equals it, and resolves to its id. */
export function useSaveDraft(): () => Promise<string> {
  const { state, actions } = useAppStoreApi();
  const draft = useDraftStore();
  const name = useDraftName();

  return async () => {
    const { folderId } = draft.state.getState();
    const content = { ...draft.state.getState().content, name };
    draft.actions.updateContent(content);

    const storedFolder = state.getState().folders.find((folder) => folder.id === folderId);
    if (!storedFolder || !isContentEqual(storedFolder, content)) {
      await actions.saveFolder({ ...content, id: folderId });
    }
    draft.actions.markSaved(content);
    return folderId;
  };
}
