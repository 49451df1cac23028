import { getActivityName, getPackageName, type AppEntry } from './apps';

function countValues(values: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/**
 * Maps the key of each app that shares its label to a text that identifies it: the package name,
 * preceded by the activity's class name when the package is shared too.
 */
export function createAppQualifiers(apps: AppEntry[]): Map<string, string> {
  const labelCounts = countValues(apps.map((app) => app.label.trim()));
  const ambiguousApps = apps.filter((app) => labelCounts.get(app.label.trim()) !== 1);
  const packageCounts = countValues(ambiguousApps.map((app) => getPackageName(app.key)));
  return new Map(
    ambiguousApps.map(({ key }) => {
      const packageName = getPackageName(key);
      if (packageCounts.get(packageName) === 1) return [key, packageName];
      const className = getActivityName(key).replace(`${packageName}.`, '');
      return [key, `${className} · ${packageName}`];
    }),
  );
}
