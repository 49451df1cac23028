import * as v from 'valibot';

import type { FolderContent } from '@/domain/folder';
import { fillEmptyNames } from '@/domain/names';
import { templateSchema, type Template, type TemplateKind } from '@/domain/template';
import { upsertById } from '@/domain/userData';

import type { Persistence } from './persistence';

export interface TemplateActions {
  createTemplate(content: FolderContent, kind: TemplateKind): Promise<void>;
  renameTemplate(template: Template, name: string): Promise<void>;
  deleteTemplate(templateId: string): Promise<void>;
}

export function createTemplateActions(
  { updateData }: Persistence,
  createId: () => string,
): TemplateActions {
  const saveTemplate = (input: unknown): Promise<void> =>
    updateData(({ templates }) => {
      const template = v.parse(templateSchema, input);
      return { templates: fillEmptyNames('Template', upsertById(templates, [template])) };
    });

  return {
    createTemplate: ({ name, appIds, styleJson }, kind) =>
      saveTemplate({
        id: createId(),
        name,
        kind,
        style: styleJson,
        appIds: kind === 'full' ? appIds : null,
        createdAt: Date.now(),
      }),
    renameTemplate: (template, name) => saveTemplate({ ...template, name }),
    deleteTemplate: (templateId) =>
      updateData(({ templates }) => ({
        templates: templates.filter((template) => template.id !== templateId),
      })),
  };
}
