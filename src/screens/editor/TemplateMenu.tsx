import { useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { IconAction } from '@/components/controls/IconAction';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { applyTemplate, type Template } from '@/domain/template';
import { useAppStore } from '@/store/useAppStore';

import { useDraftStore } from '../draft/useDraft';
import { describeDroppedApps } from '../shared/appCounts';
import { TemplateRow } from '../shared/TemplateRow';
import { SaveTemplateDialog } from './SaveTemplateDialog';
import { useUndoSnackbar } from './useUndoSnackbar';

/** The editor's overflow menu: save the draft as a template, or apply one to it. */
export function TemplateMenu(): ReactElement {
  const templates = useAppStore((state) => state.templates);
  const apps = useAppStore((state) => state.apps);
  const draft = useDraftStore();
  const [step, setStep] = useState<'menu' | 'save' | 'apply' | null>(null);

  const showUndoSnackbar = useUndoSnackbar();
  const closeMenu = (): void => setStep(null);
  const applyToDraft = (template: Template): void => {
    const previousContent = draft.state.getState().content;
    const { content, droppedAppCount } = applyTemplate(previousContent, template, apps);
    draft.actions.updateContent(content);
    closeMenu();

    const droppedText = droppedAppCount > 0 ? `. ${describeDroppedApps(droppedAppCount)}` : '';
    const { styleJson, appIds } = previousContent;
    showUndoSnackbar(`Applied “${template.name}”${droppedText}`, () =>
      draft.actions.updateContent(template.kind === 'full' ? { styleJson, appIds } : { styleJson }),
    );
  };

  return (
    <>
      <IconAction icon="dots-vertical" label="More options" onPress={() => setStep('menu')} />
      {step === 'menu' && (
        <BottomSheet title="Templates" onDismiss={closeMenu}>
          <ActionRow
            leading="content-save-plus-outline"
            title="Save as template"
            description="Reuse this look, with or without its apps"
            onPress={() => setStep('save')}
          />
          <ActionRow
            leading="palette-swatch-outline"
            title="Apply a template"
            description={
              templates.length === 0 ? 'No templates yet' : 'Give this folder a saved look'
            }
            isDisabled={templates.length === 0}
            onPress={() => setStep('apply')}
          />
        </BottomSheet>
      )}
      {step === 'save' && <SaveTemplateDialog onClose={closeMenu} />}
      {step === 'apply' && (
        <BottomSheet
          title="Apply a template"
          description="A full template also replaces this folder’s apps."
          onDismiss={closeMenu}
        >
          {templates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              onPress={() => applyToDraft(template)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
