import { createContext, useContext } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';

import { createDefaultName, nameSchema } from '@/domain/names';
import type { Style } from '@/domain/style';
import { useAppStore } from '@/store/useAppStore';

import type { DraftActions, DraftState, DraftStore } from './draftStore';

export const DraftContext = createContext<DraftStore | null>(null);

/** Returns the draft store without subscribing to it. */
export function useDraftStore(): DraftStore {
  const store = useContext(DraftContext);
  if (!store) throw new Error('useDraftStore requires a DraftProvider.');
  return store;
}

export function useDraft<Selection>(selector: (draft: DraftState) => Selection): Selection {
  return useStore(useDraftStore().state, selector);
}

export function useDraftActions(): DraftActions {
  return useDraftStore().actions;
}

/** Subscribes to one style field, so that a control re-renders only for its own value. */
export function useStyleField<Field extends keyof Style>(
  field: Field,
): [Style[Field], (value: Style[Field]) => void] {
  const value = useDraft((draft) => draft.content.styleJson[field]);
  const { updateStyle } = useDraftActions();
  return [value, (nextValue) => updateStyle({ [field]: nextValue })];
}

/** Returns the name that a save would store: the draft's own, normalized, or a default. */
export function useDraftName(): string {
  const typedName = useDraft((draft) => draft.content.name);
  const name = v.parse(nameSchema, typedName);
  const folderId = useDraft((draft) => draft.folderId);
  const folders = useAppStore((state) => state.folders);
  if (name !== '') return name;
  const otherFolders = folders.filter((folder) => folder.id !== folderId);
  return createDefaultName('Folder', otherFolders);
}
