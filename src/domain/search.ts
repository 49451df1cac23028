import type { AppEntry } from './apps';
import { normalizeSearchText } from './searchText';

/** ASCII, Latin-1, general and CJK punctuation, and the space. */
const WORD_SEPARATOR_PATTERN =
  /[ -/:-@[-`{-~\u00A1-\u00BF\u2000-\u206F\u3000-\u3003\u3008-\u3011\u30FB]/g;

interface SearchEntry {
  app: AppEntry;
  /** The normalized label. */
  text: string;
  /** `text` with a space for each word separator. */
  wordText: string;
}

export interface SearchIndex {
  apps: AppEntry[];
  entries: SearchEntry[];
}

function replaceWordSeparators(text: string): string {
  return text.replace(WORD_SEPARATOR_PATTERN, ' ');
}

export function createSearchIndex(apps: AppEntry[]): SearchIndex {
  const entries = apps.map((app) => {
    const text = normalizeSearchText(app.label);
    return { app, text, wordText: replaceWordSeparators(text) };
  });
  return { apps, entries };
}

/**
 * Returns the apps whose label contains `query`: first labels that start with it, then labels with
 * a word that starts with it, then the rest, each group in index order.
 */
export function searchApps(searchIndex: SearchIndex, query: string): AppEntry[] {
  const queryText = normalizeSearchText(query);
  if (queryText === '') return searchIndex.apps;

  const wordQuery = ` ${replaceWordSeparators(queryText)}`;
  const prefixMatches: AppEntry[] = [];
  const wordMatches: AppEntry[] = [];
  const otherMatches: AppEntry[] = [];
  for (const entry of searchIndex.entries) {
    const matchIndex = entry.text.indexOf(queryText);
    if (matchIndex === -1) continue;
    if (matchIndex === 0) prefixMatches.push(entry.app);
    else if (entry.wordText.includes(wordQuery)) wordMatches.push(entry.app);
    else otherMatches.push(entry.app);
  }
  return prefixMatches.concat(wordMatches, otherMatches);
}
