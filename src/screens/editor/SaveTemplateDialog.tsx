import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { NameDialog } from '@/components/overlays/NameDialog';
import { useShowSnackbar } from '@/components/overlays/OverlayHost';
import { SecondaryText } from '@/components/SecondaryText';
import type { TemplateKind } from '@/domain/template';
import { useAppActions } from '@/store/useAppStore';

import { useDraftName, useDraftStore } from '../draft/useDraft';
import { useExclusiveAction } from '../shared/useExclusiveAction';

const KIND_OPTIONS = [
  { value: 'design', label: 'Design only' },
  { value: 'full', label: 'Full' },
] as const;

const KIND_DESCRIPTIONS: Record<TemplateKind, string> = {
  design: 'Keeps the layout and look.',
  full: 'Keeps the layout, look and apps.',
};

export function SaveTemplateDialog({ onClose }: { onClose: () => void }): ReactElement {
  const draft = useDraftStore();
  const draftName = useDraftName();
  const { createTemplate } = useAppActions();
  const [kind, setKind] = useState<TemplateKind>('design');

  const showSnackbar = useShowSnackbar();
  const runAction = useExclusiveAction();
  const saveTemplate = (name: string): Promise<void> =>
    runAction(async () => {
      await createTemplate({ ...draft.state.getState().content, name }, kind);
      onClose();
      showSnackbar({ message: 'Template saved' });
    });

  return (
    <NameDialog
      title="Save as template"
      confirmLabel="Save template"
      initialName={draftName}
      onConfirm={saveTemplate}
      onDismiss={onClose}
    >
      <SegmentedControl
        label="Template kind"
        role="radio"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <SecondaryText>{KIND_DESCRIPTIONS[kind]}</SecondaryText>
    </NameDialog>
  );
}
