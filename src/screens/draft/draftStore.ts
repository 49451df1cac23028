import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFolderContent, MAX_APP_COUNT, type FolderContent } from '@/domain/folder';
import { parseColorText, type Style } from '@/domain/style';

export interface DraftState {
  folderId: string;
  content: FolderContent;
  /** The content when the draft was opened or last saved. */
  baseline: FolderContent;
  /** False until a new folder's first save. */
  wasStored: boolean;
  /** The hex field's text while it is not a color; null while the field shows `bgColor`. */
  invalidColorText: string | null;
}

export interface DraftActions {
  updateContent(changes: Partial<FolderContent>): void;
  updateStyle(changes: Partial<Style>): void;
  /** Repeated ids and ids beyond `MAX_APP_COUNT` are left out. */
  updateAppIds(computeAppIds: (appIds: string[]) => string[]): void;
  setColorText(text: string): void;
  markSaved(savedContent: FolderContent): void;
  /** Discards the edits and starts again from `storedContent`. */
  resetContent(storedContent: FolderContent): void;
}

export interface DraftStore {
  state: StoreApi<DraftState>;
  actions: DraftActions;
}

export function createDraftStore(
  folderId: string,
  initialContent: FolderContent,
  wasStored: boolean,
): DraftStore {
  const baseline = getFolderContent(initialContent);
  const state = createStore<DraftState>(() => ({
    folderId,
    content: baseline,
    baseline,
    wasStored,
    invalidColorText: null,
  }));

  function updateContent(changes: Partial<FolderContent>): void {
    state.setState((draft) => {
      const content = { ...draft.content, ...changes };
      const hasNewColor = content.styleJson.bgColor !== draft.content.styleJson.bgColor;
      return { content, invalidColorText: hasNewColor ? null : draft.invalidColorText };
    });
  }

  function updateStyle(changes: Partial<Style>): void {
    updateContent({ styleJson: { ...state.getState().content.styleJson, ...changes } });
  }

  const actions: DraftActions = {
    updateContent,
    updateStyle,
    updateAppIds(computeAppIds) {
      const appIds = computeAppIds(state.getState().content.appIds);
      updateContent({ appIds: [...new Set(appIds)].slice(0, MAX_APP_COUNT) });
    },
    setColorText(text) {
      const bgColor = parseColorText(text);
      if (bgColor) updateStyle({ bgColor });
      state.setState({ invalidColorText: bgColor ? null : text });
    },
    markSaved: (savedContent) => state.setState({ baseline: savedContent, wasStored: true }),
    resetContent(storedContent) {
      const content = getFolderContent(storedContent);
      state.setState({ content, baseline: content, invalidColorText: null });
    },
  };
  return { state, actions };
}

export function isContentEqual(first: FolderContent, second: FolderContent): boolean {
  return isEqual(getFolderContent(first), getFolderContent(second));
}

export function hasUnsavedChanges({ content, baseline }: DraftState): boolean {
  return !isContentEqual(content, baseline);
}
