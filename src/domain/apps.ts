/** The values of Android's `ApplicationInfo.category`. */
export const APP_CATEGORIES = [
  'social',
  'productivity',
  'audio',
  'video',
  'image',
  'game',
  'news',
  'maps',
  'accessibility',
] as const;

export type AppCategory = (typeof APP_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<AppCategory, string> = {
  social: 'Social',
  productivity: 'Productivity',
  audio: 'Audio',
  video: 'Video',
  image: 'Photos',
  game: 'Games',
  news: 'News',
  maps: 'Travel',
  accessibility: 'Accessibility',
};

export interface AppEntry {
  /** The launcher activity, as `package/activity`. */
  key: string;
  label: string;
  /** An opaque, unmasked square rendering of the icon. */
  iconUri: string;
  /** The icon as the system draws it, for the `system` icon shape. */
  systemIconUri: string;
  /** Null when the app declares no category. */
  category: AppCategory | null;
  installed: boolean;
}

export function getPackageName(appId: string): string {
  return appId.slice(0, appId.indexOf('/'));
}

export function getActivityName(appId: string): string {
  return appId.slice(appId.indexOf('/') + 1);
}
