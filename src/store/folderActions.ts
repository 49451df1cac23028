import * as v from 'valibot';

import {
  createDuplicate,
  folderSchema,
  type Folder,
  type FolderContent,
  type FolderInput,
} from '@/domain/folder';
import { fillEmptyNames } from '@/domain/names';
import type { Style } from '@/domain/style';
import { upsertById } from '@/domain/userData';

import type { Persistence } from './persistence';

export interface FolderActions {
  /** Validates `input`, then updates the folder with its id or creates it. */
  saveFolder(input: FolderInput): Promise<void>;
  createFolders(contents: FolderContent[]): Promise<void>;
  duplicateFolder(folder: Folder): Promise<void>;
  deleteFolder(folderId: string): Promise<void>;
  /** Replaces the style of each existing folder whose id is a key of `stylesById`. */
  setFolderStyles(stylesById: Map<string, Style>): Promise<void>;
}

function upsertFolders(folders: Folder[], inputs: FolderInput[]): Folder[] {
  const updatedAt = Date.now();
  const creationTimes = new Map(folders.map((folder) => [folder.id, folder.createdAt]));
  const validFolders = inputs.map((input) =>
    v.parse(folderSchema, {
      ...input,
      createdAt: creationTimes.get(input.id) ?? updatedAt,
      updatedAt,
    }),
  );
  return fillEmptyNames('Folder', upsertById(folders, validFolders));
}

export function createFolderActions(
  { updateData }: Persistence,
  createId: () => string,
): FolderActions {
  const saveFolders = (inputs: FolderInput[]): Promise<void> =>
    updateData(({ folders }) => ({ folders: upsertFolders(folders, inputs) }));

  return {
    saveFolder: (input) => saveFolders([input]),
    createFolders: (contents) =>
      saveFolders(contents.map((content) => ({ ...content, id: createId() }))),
    duplicateFolder: (folder) => saveFolders([createDuplicate(folder, createId())]),
    deleteFolder: (folderId) =>
      updateData(({ folders }) => ({
        folders: folders.filter((folder) => folder.id !== folderId),
      })),
    setFolderStyles: (stylesById) =>
      updateData(({ folders }) => {
        const restyledFolders = folders.flatMap((folder) => {
          const styleJson = stylesById.get(folder.id);
          return styleJson ? [{ ...folder, styleJson }] : [];
        });
        return { folders: upsertFolders(folders, restyledFolders) };
      }),
  };
}
