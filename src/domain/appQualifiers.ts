import { getActivityName, getPackageName, type AppEntry } from './apps';
import { normalizeSearchText } from './searchText';

function createQualifier(key: string, sameLabelKeys: string[]): string {
  const packageName = getPackageName(key);
  const isPackageShared = sameLabelKeys.some(
    (otherKey) => otherKey !== key && getPackageName(otherKey) === packageName,
  );
  if (!isPackageShared) return packageName;
  return `${getActivityName(key).replace(`${packageName}.`, '')} · ${packageName}`;
}

/**
 * Maps the key of each app that shares its normalized label to a text that identifies it: the
 * package name, preceded by the activity's class name when the package is shared too.
 */
export function createAppQualifiers(apps: AppEntry[]): Map<string, string> {
  const keysByLabel = new Map<string, string[]>();
  for (const { key, label } of apps) {
    const normalizedLabel = normalizeSearchText(label);
    keysByLabel.set(normalizedLabel, [...(keysByLabel.get(normalizedLabel) ?? []), key]);
  }
  return new Map(
    [...keysByLabel.values()]
      .filter((keys) => keys.length > 1)
      .flatMap((keys) => keys.map((key) => [key, createQualifier(key, keys)] as const)),
  );
}
