const LEADING_INVISIBLE_PATTERN = /^[\s\p{Format}]+/u;

/** Sorts by label in the order of `locale` (the device's by default), with numbers by value. */
export function sortByLabel<Item extends { label: string }>(
  items: Item[],
  locale?: string,
): Item[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return items
    .map((item) => ({ item, sortKey: item.label.replace(LEADING_INVISIBLE_PATTERN, '') }))
    .sort((first, second) => compare(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/** Moves `appId` to `targetIndex`, or inserts it there when `appIds` lacks it. */
export function moveAppId(appIds: string[], appId: string, targetIndex: number): string[] {
  const otherIds = appIds.filter((otherId) => otherId !== appId);
  return [...otherIds.slice(0, targetIndex), appId, ...otherIds.slice(targetIndex)];
}

/** Puts `appIds` back into `previousOrder`. Ids that `previousOrder` lacks go to the end. */
export function restoreOrder(appIds: string[], previousOrder: string[]): string[] {
  const currentIds = new Set(appIds);
  return [...new Set([...previousOrder.filter((appId) => currentIds.has(appId)), ...appIds])];
}
