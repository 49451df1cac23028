export interface WidgetBinding {
  widgetId: number;
  /** Null unless `state` is `bound`. */
  folderId: string | null;
  state: 'unconfigured' | 'bound' | 'orphaned';
}

export function countBoundWidgets(bindings: WidgetBinding[], folderId: string): number {
  return bindings.filter((binding) => binding.folderId === folderId).length;
}

/** Counts the widgets that become orphaned when only `remainingFolders` exist. */
export function countOrphanedWidgets(
  bindings: WidgetBinding[],
  remainingFolders: { id: string }[],
): number {
  const remainingIds = new Set(remainingFolders.map((folder) => folder.id));
  return bindings.filter(({ folderId }) => folderId !== null && !remainingIds.has(folderId)).length;
}
