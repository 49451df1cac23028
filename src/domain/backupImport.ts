import type { UserData } from './userData';

export type ImportMode = 'replace' | 'merge';

function appendWithUniqueIds<Item extends { id: string }>(
  existingItems: Item[],
  importedItems: Item[],
  createId: () => string,
): Item[] {
  const usedIds = new Set(existingItems.map((item) => item.id));
  const appendedItems = importedItems.map((item) => {
    const id = usedIds.has(item.id) ? createId() : item.id;
    usedIds.add(id);
    return { ...item, id };
  });
  return [...existingItems, ...appendedItems];
}

/** Returns the data after an import. Merge keeps the current prefs; Replace takes the backup's. */
export function applyBackup(
  currentData: UserData,
  backup: UserData,
  mode: ImportMode,
  createId: () => string,
): UserData {
  const keptData = mode === 'merge' ? currentData : { ...backup, folders: [], templates: [] };
  return {
    folders: appendWithUniqueIds(keptData.folders, backup.folders, createId),
    templates: appendWithUniqueIds(keptData.templates, backup.templates, createId),
    prefs: keptData.prefs,
  };
}
