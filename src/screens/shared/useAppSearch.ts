import { useMemo } from 'react';

import type { AppEntry } from '@/domain/apps';
import { createSearchIndex, searchApps } from '@/domain/search';

/** Returns the matches of `query` among `apps`. The index is built once per `apps`. */
export function useAppSearch(apps: AppEntry[], query: string): AppEntry[] {
  const searchIndex = useMemo(() => createSearchIndex(apps), [apps]);
  return useMemo(() => searchApps(searchIndex, query), [searchIndex, query]);
}
