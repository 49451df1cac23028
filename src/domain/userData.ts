import * as v from 'valibot';

import { folderSchema } from './folder';
import { templateSchema } from './template';

export const SCHEMA_VERSION = 1;

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

const prefsSchema = v.object({
  theme: v.picklist(THEME_PREFERENCES),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(SCHEMA_VERSION)),
});

/** Everything that the user stores: the content of storage and of a backup file. */
export const userDataSchema = v.object({
  folders: v.array(folderSchema),
  templates: v.array(templateSchema),
  prefs: prefsSchema,
});

export type UserData = v.InferOutput<typeof userDataSchema>;
export type ThemePreference = UserData['prefs']['theme'];

export const EMPTY_USER_DATA: UserData = {
  folders: [],
  templates: [],
  prefs: { theme: 'system', schemaVersion: SCHEMA_VERSION },
};

/** Replaces each item of `items` that `updatedItems` has by id, and appends the new ones. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  updatedItems: Item[],
): Item[] {
  return [...new Map([...items, ...updatedItems].map((item) => [item.id, item])).values()];
}
