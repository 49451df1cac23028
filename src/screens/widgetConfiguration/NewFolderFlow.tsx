import { useState, type ReactElement } from 'react';

import { useBackPress } from '@/components/overlays/backPress';

import { DiscardChangesDialog } from '../draft/DiscardChangesDialog';
import { hasUnsavedChanges } from '../draft/draftStore';
import { useDraftStore } from '../draft/useDraft';
import { EditorScreen } from '../editor/EditorScreen';
import { PickerScreen } from '../picker/PickerScreen';

interface NewFolderFlowProps {
  onSaved: (folderId: string) => Promise<void>;
  onClose: () => void;
}

/** The editor and the picker without the router, whose state belongs to the main activity. */
export function NewFolderFlow({ onSaved, onClose }: NewFolderFlowProps): ReactElement {
  const draft = useDraftStore();
  const [step, setStep] = useState<'editor' | 'picker' | 'confirmDiscard'>('editor');

  const showEditor = (): void => setStep('editor');
  const goBack = (): void => {
    if (step === 'picker') showEditor();
    else if (hasUnsavedChanges(draft.state.getState())) setStep('confirmDiscard');
    else onClose();
  };
  useBackPress(goBack);

  if (step === 'picker') return <PickerScreen onClose={showEditor} />;
  return (
    <>
      <EditorScreen onBack={goBack} onAddApps={() => setStep('picker')} onSaved={onSaved} />
      {step === 'confirmDiscard' && (
        <DiscardChangesDialog onDiscard={onClose} onDismiss={showEditor} />
      )}
    </>
  );
}
