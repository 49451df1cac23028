import type { ReactElement } from 'react';

import { Notice } from '@/components/layout/Notice';
import type { Folder } from '@/domain/folder';
import { useFolder } from '@/store/useAppStore';

import { isContentEqual, type DraftState } from '../draft/draftStore';
import { useDraft, useDraftActions } from '../draft/useDraft';

function hasConflict(draft: DraftState, storedFolder: Folder | undefined): boolean {
  if (!draft.wasStored) return false;
  if (!storedFolder) return true;
  // During the draft's own save, storage equals its content before the baseline follows.
  return ![draft.baseline, draft.content].some((content) => isContentEqual(content, storedFolder));
}

/** Says when the stored folder was deleted or replaced under the open draft. */
export function ConflictNotice(): ReactElement | null {
  const storedFolder = useFolder(useDraft((draft) => draft.folderId));
  const isConflicting = useDraft((draft) => hasConflict(draft, storedFolder));
  const { resetContent } = useDraftActions();

  if (!isConflicting) return null;
  if (!storedFolder) return <Notice message="This folder was deleted. Save to bring it back." />;
  return (
    <Notice
      message="This folder was changed elsewhere. Saving keeps the version you see here."
      action={{ label: 'Reload', onPress: () => resetContent(storedFolder) }}
    />
  );
}
