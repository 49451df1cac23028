import * as v from 'valibot';

import { createDuplicateName, nameSchema } from './names';
import { DEFAULT_STYLE, styleSchema } from './style';

export const MAX_APP_COUNT = 200;

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.number(), v.finite());

const APP_ID_PATTERN = /^[^/\s]+\/[^/\s]+$/;

export const appIdsSchema = v.pipe(
  v.array(v.string()),
  v.check((appIds) => appIds.every((appId) => APP_ID_PATTERN.test(appId))),
  v.transform((appIds) => [...new Set(appIds)]),
  v.maxLength(MAX_APP_COUNT),
);

export const folderSchema = v.object({
  id: idSchema,
  name: nameSchema,
  appIds: appIdsSchema,
  styleJson: styleSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Folder = v.InferOutput<typeof folderSchema>;

/** The fields that a user edits. */
export type FolderContent = Pick<Folder, 'name' | 'appIds' | 'styleJson'>;

/** A folder before the store validates it and sets its timestamps. */
export type FolderInput = FolderContent & Pick<Folder, 'id'>;

export const DEFAULT_FOLDER_CONTENT: FolderContent = {
  name: '',
  appIds: [],
  styleJson: DEFAULT_STYLE,
};

export function getFolderContent({ name, appIds, styleJson }: FolderContent): FolderContent {
  return { name, appIds, styleJson };
}

export function createDuplicate(folder: Folder, id: string): FolderInput {
  return { ...getFolderContent(folder), id, name: createDuplicateName(folder.name) };
}
