import { attempt } from 'es-toolkit/util/attempt';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import * as v from 'valibot';

import { EMPTY_USER_DATA, SCHEMA_VERSION, userDataSchema, type UserData } from '@/domain/userData';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

const DATA_KEYS = ['folders', 'templates', 'prefs'] as const;
const VERSION_KEY = 'schemaVersion';

/** Android writes an AsyncStorage value above about 2 MB, and then cannot read it. */
export const MAX_VALUE_BYTE_COUNT = 1_500_000;

type DataKey = (typeof DATA_KEYS)[number];
export type RawValues = Record<string, string | null>;

export class StorageLimitError extends Error {
  constructor(
    readonly key: DataKey,
    byteCount: number,
  ) {
    super(`The value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}.`);
    this.name = 'StorageLimitError';
  }
}

export type LoadFailure =
  | { reason: 'readFailed'; rawValues: null }
  | { reason: 'corrupt' | 'newerVersion'; rawValues: RawValues };

export type LoadResult =
  { ok: true; data: UserData; hasStoredFolders: boolean } | { ok: false; failure: LoadFailure };

function parseRawValues(rawValues: RawValues): UserData {
  const entries = DATA_KEYS.map((key): [DataKey, unknown] => {
    const json = rawValues[key] ?? null;
    return [key, json === null ? EMPTY_USER_DATA[key] : JSON.parse(json)];
  });
  return v.parse(userDataSchema, Object.fromEntries(entries));
}

/** Reads and validates every key with one `multiGet`. Never rejects. */
export async function loadUserData(storage: KeyValueStorage): Promise<LoadResult> {
  const [, entries] = await attemptAsync(() => storage.multiGet([...DATA_KEYS, VERSION_KEY]));
  if (entries === null) return { ok: false, failure: { reason: 'readFailed', rawValues: null } };

  const rawValues: RawValues = Object.fromEntries(entries);
  const version = Number(rawValues[VERSION_KEY] ?? SCHEMA_VERSION);
  if (version > SCHEMA_VERSION) {
    return { ok: false, failure: { reason: 'newerVersion', rawValues } };
  }

  const [, data] = attempt(() => parseRawValues(rawValues));
  if (data === null || version !== SCHEMA_VERSION) {
    return { ok: false, failure: { reason: 'corrupt', rawValues } };
  }
  return { ok: true, data, hasStoredFolders: typeof rawValues.folders === 'string' };
}

/** Writes the keys that `changes` has, and the schema version, with one `multiSet`. */
export async function writeUserData(
  storage: KeyValueStorage,
  changes: Partial<UserData>,
): Promise<void> {
  const entries = DATA_KEYS.filter((key) => key in changes).map((key): [string, string] => {
    const json = JSON.stringify(changes[key]);
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > MAX_VALUE_BYTE_COUNT) throw new StorageLimitError(key, byteCount);
    return [key, json];
  });
  await storage.multiSet([...entries, [VERSION_KEY, String(SCHEMA_VERSION)]]);
}
