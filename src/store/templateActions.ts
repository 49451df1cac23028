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

function upsertTemplates(templates: Template[], inputs: unknown[]): Template[] {
  const validTemplates = inputs.map((input) => v.parse(templateSchema, input));
  return fillEmptyNames('Template', upsertById(templates, validTemplates));
}

export function createTemplateActions(
  { updateData }: Persistence,
  createId: () => string,
): TemplateActions {
  return {
    createTemplate: ({ name, appIds, styleJson }, kind) =>
      updateData(({ templates }) => {
        const input = {
          id: createId(),
          name,
          kind,
          style: styleJson,
          appIds: kind === 'full' ? appIds : null,
          createdAt: Date.now(),
        };
        return { templates: upsertTemplates(templates, [input]) };
      }),
    renameTemplate: ({ id }, name) =>
      updateData(({ templates }) => {
        const renamedTemplates = templates
          .filter((template) => template.id === id)
          .map((template) => ({ ...template, name }));
        return { templates: upsertTemplates(templates, renamedTemplates) };
      }),
    deleteTemplate: (templateId) =>
      updateData(({ templates }) => ({
        templates: templates.filter((template) => template.id !== templateId),
      })),
  };
}
