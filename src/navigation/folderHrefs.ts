import type { Href } from 'expo-router';

import type { DraftSource } from '@/screens/draft/DraftProvider';

/** Any string can be a folder's id, so `isNew`, not a reserved id, marks a new folder. */
export type FolderRouteParams = { id: string; isNew?: string; templateId?: string };

const NEW_FOLDER_PARAMS = { id: 'new', isNew: 'true' };

export function createEditorHref(folderId: string): Href {
  return { pathname: '/folder/[id]', params: { id: folderId } };
}

export function createNewFolderHref(templateId?: string): Href {
  return { pathname: '/folder/[id]', params: { ...NEW_FOLDER_PARAMS, templateId } };
}

/** Opens the picker of a new folder, filtered to the apps in no folder. */
export const UNASSIGNED_APPS_HREF: Href = {
  pathname: '/folder/[id]/apps',
  params: { ...NEW_FOLDER_PARAMS, filter: 'unassigned' },
};

export function parseDraftSource({ id, isNew, templateId }: FolderRouteParams): DraftSource {
  return isNew ? { kind: 'new', templateId } : { kind: 'existing', folderId: id };
}
