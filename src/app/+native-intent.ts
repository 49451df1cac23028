import type { NativeIntent } from 'expo-router';

import { parseEditorUrl } from '@/navigation/editorLinks';

/** Keeps the router from handling the links that `useEditorLinks` handles. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) =>
  initial || parseEditorUrl(path) === null ? path : null;
