/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Writes all of `entries` or none of them. */
  multiSet(entries: [string, string][]): Promise<void>;
}
