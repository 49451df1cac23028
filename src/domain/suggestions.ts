import { chunk } from 'es-toolkit/array/chunk';

import { sortByLabel } from './appOrder';
import { collectInstalledKeys, createAppIndex } from './appResolution';
import { APP_CATEGORIES, CATEGORY_LABELS, type AppCategory, type AppEntry } from './apps';
import { MAX_APP_COUNT, type Folder, type FolderContent } from './folder';
import { createNumberedName } from './names';
import { DEFAULT_STYLE, type Style } from './style';

const MIN_SUGGESTED_APP_COUNT = 2;

const CATEGORY_COLORS: Record<AppCategory, string> = {
  social: '#1F4E8C',
  productivity: '#312A5C',
  audio: '#7A1F3D',
  video: '#8C2F17',
  image: '#7A4A00',
  game: '#5E2580',
  news: '#37474F',
  maps: '#00504A',
  accessibility: '#4A5A1E',
};

type GridSize = Pick<Style, 'columns' | 'rows'>;

const LARGEST_GRID: GridSize = { columns: 4, rows: 4 };
const SMALLER_GRIDS: GridSize[] = [
  { columns: 2, rows: 1 },
  { columns: 2, rows: 2 },
  { columns: 3, rows: 2 },
  { columns: 3, rows: 3 },
  { columns: 4, rows: 3 },
];

function chooseGridSize(appCount: number): GridSize {
  return SMALLER_GRIDS.find(({ columns, rows }) => columns * rows >= appCount) ?? LARGEST_GRID;
}

export interface FolderSuggestions {
  suggestions: FolderContent[];
  /** Apps in no folder and in no suggestion: without a category, or alone in theirs. */
  remainingAppCount: number;
}

/** Groups the apps that are in none of `folders` by category. */
export function suggestFolders(installedApps: AppEntry[], folders: Folder[]): FolderSuggestions {
  const assignedKeys = collectInstalledKeys(
    folders.map((folder) => folder.appIds),
    createAppIndex(installedApps),
  );
  const unassignedApps = installedApps.filter((app) => !assignedKeys.has(app.key));
  const usedNames = new Set(folders.map((folder) => folder.name));
  const suggestions: FolderContent[] = [];

  for (const category of APP_CATEGORIES) {
    const apps = sortByLabel(unassignedApps.filter((app) => app.category === category));
    if (apps.length < MIN_SUGGESTED_APP_COUNT) continue;

    for (const group of chunk(apps, MAX_APP_COUNT)) {
      const label = CATEGORY_LABELS[category];
      const name = usedNames.has(label) ? createNumberedName(label, usedNames, 2) : label;
      usedNames.add(name);
      suggestions.push({
        name,
        appIds: group.map((app) => app.key),
        styleJson: {
          ...DEFAULT_STYLE,
          ...chooseGridSize(group.length),
          bgColor: CATEGORY_COLORS[category],
        },
      });
    }
  }

  const suggestedAppCount = suggestions.reduce((sum, { appIds }) => sum + appIds.length, 0);
  return { suggestions, remainingAppCount: unassignedApps.length - suggestedAppCount };
}
