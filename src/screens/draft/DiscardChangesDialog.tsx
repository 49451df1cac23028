import type { ReactElement } from 'react';

import { Dialog } from '@/components/overlays/Dialog';

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onDismiss,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard changes?"
      message="Your changes to this folder aren’t saved."
      dismissLabel="Keep editing"
      confirmButton={{ label: 'Discard', variant: 'destructive', onPress: onDiscard }}
      onDismiss={onDismiss}
    />
  );
}
