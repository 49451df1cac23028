import { useState, type ReactElement } from 'react';

import { CardGrid } from '@/components/CardGrid';
import { PillButton } from '@/components/controls/PillButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { PreviewCard } from '@/components/PreviewCard';
import { formatCount } from '@/domain/formatCount';
import type { Template } from '@/domain/template';
import { useAppStore } from '@/store/useAppStore';

import { AppListNotice } from '../shared/AppListGuard';
import { describeTemplateKind, useTemplatePreviewApps } from '../shared/templatePreview';
import { TemplateActionsSheet } from './TemplateActionsSheet';

interface TemplateCardProps {
  template: Template;
  width: number;
  onPress: () => void;
}

function TemplateCard({ template, width, onPress }: TemplateCardProps): ReactElement {
  const apps = useTemplatePreviewApps(template);
  return (
    <PreviewCard
      width={width}
      title={template.name}
      description={describeTemplateKind(template)}
      folderStyle={template.style}
      apps={apps}
      onPress={onPress}
      onLongPress={onPress}
    />
  );
}

interface TemplatesScreenProps {
  onCreateFolder: (templateId: string) => void;
  onRestyleFolders: (templateId: string) => void;
  onShowFolders: () => void;
  onOpenSettings: () => void;
}

export function TemplatesScreen({
  onCreateFolder,
  onRestyleFolders,
  onShowFolders,
  onOpenSettings,
}: TemplatesScreenProps): ReactElement {
  const templates = useAppStore((state) => state.templates);
  const [selectedTemplate, setSelectedTemplate] = useState<Template | null>(null);
  const isEmpty = templates.length === 0;

  return (
    <Screen hasTabBar>
      <TabHeader
        title="Templates"
        summary={isEmpty ? 'Looks you can reuse' : formatCount(templates.length, 'template')}
        onOpenSettings={onOpenSettings}
      />
      {isEmpty ? (
        <EmptyState
          graphic="palette-swatch-outline"
          title="No templates yet"
          message="Save a folder's look as a template from the editor."
        >
          <PillButton variant="tonal" label="Go to folders" onPress={onShowFolders} />
        </EmptyState>
      ) : (
        <CardGrid
          items={templates}
          header={<AppListNotice />}
          renderCard={(template, width) => (
            <TemplateCard
              key={template.id}
              template={template}
              width={width}
              onPress={() => setSelectedTemplate(template)}
            />
          )}
        />
      )}
      {selectedTemplate && (
        <TemplateActionsSheet
          template={selectedTemplate}
          onCreateFolder={onCreateFolder}
          onRestyleFolders={onRestyleFolders}
          onClose={() => setSelectedTemplate(null)}
        />
      )}
    </Screen>
  );
}
