import type { ReactElement } from 'react';

import { ActionRow } from '@/components/controls/ActionRow';
import { FolderThumbnail } from '@/components/widget/FolderThumbnail';
import type { Template } from '@/domain/template';

import { describeTemplateKind, useTemplatePreviewApps } from './templatePreview';

const THUMBNAIL_SIZE = 56;

interface TemplateRowProps {
  template: Template;
  onPress: () => void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactElement {
  const apps = useTemplatePreviewApps(template);
  return (
    <ActionRow
      leading={
        <FolderThumbnail
          style={template.style}
          apps={apps}
          width={THUMBNAIL_SIZE}
          height={THUMBNAIL_SIZE}
        />
      }
      title={template.name}
      description={describeTemplateKind(template)}
      onPress={onPress}
    />
  );
}
