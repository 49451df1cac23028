import { attempt } from 'es-toolkit/util/attempt';
import { addEventListener } from 'expo-linking';
import { useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

type RouteWithId = { params?: { id?: string } };

const EDITOR_URL_PATTERN = /^foldlet:\/\/folder\/([^/?#]+)$/;

/** Returns the folder id of a link from a widget or an open folder; null for any other `url`. */
export function parseEditorUrl(url: string): string | null {
  const encodedId = EDITOR_URL_PATTERN.exec(url)?.[1];
  if (!encodedId) return null;
  const [, folderId] = attempt(() => decodeURIComponent(encodedId));
  return folderId;
}

/**
 * Opens the editor of the folder `id` on top of the current screen. The router would instead keep
 * showing another folder's open editor, or pop screens with unsaved changes.
 */
export function pushEditor(
  navigationRef: ReturnType<typeof useNavigationContainerRef>,
  id: string,
): void {
  const currentRoute = navigationRef.getCurrentRoute() as RouteWithId | undefined;
  if (id === currentRoute?.params?.id) return;
  navigationRef.dispatch(StackActions.push('folder/[id]', { id, screen: 'index', params: { id } }));
}

/** Handles the editor links that reach the running app. */
export function useEditorLinks(): void {
  const navigationRef = useNavigationContainerRef();

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => {
      const folderId = parseEditorUrl(url);
      if (folderId !== null) pushEditor(navigationRef, folderId);
    });
    return () => subscription.remove();
  }, [navigationRef]);
}
