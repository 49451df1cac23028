import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardChangesDialog } from '@/screens/draft/DiscardChangesDialog';
import { hasUnsavedChanges } from '@/screens/draft/draftStore';
import { useDraft, useDraftStore } from '@/screens/draft/useDraft';

/** Asks before any navigation, the system back gesture included, discards the draft. */
export function UnsavedChangesGuard(): ReactElement | null {
  const navigation = useNavigation();
  const draft = useDraftStore();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(useDraft(hasUnsavedChanges), ({ data }) => {
    // Save closes the editor before this component has rendered the saved draft.
    if (hasUnsavedChanges(draft.state.getState())) setBlockedAction(data.action);
    else navigation.dispatch(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
