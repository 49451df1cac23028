import * as v from 'valibot';

import { resolveApps } from './appResolution';
import type { AppEntry } from './apps';
import { appIdsSchema, idSchema, timestampSchema, type FolderContent } from './folder';
import { nameSchema } from './names';
import { styleSchema, type Style } from './style';

const commonEntries = {
  id: idSchema,
  name: nameSchema,
  style: styleSchema,
  createdAt: timestampSchema,
};

export const templateSchema = v.variant('kind', [
  v.object({ ...commonEntries, kind: v.literal('design'), appIds: v.optional(v.null(), null) }),
  v.object({ ...commonEntries, kind: v.literal('full'), appIds: appIdsSchema }),
]);

export type Template = v.InferOutput<typeof templateSchema>;
export type TemplateKind = Template['kind'];

export interface TemplateApplication {
  content: FolderContent;
  /** How many apps of a full template were left out because they are not installed. */
  droppedAppCount: number;
}

/** An empty `installedApps` means that apps are invisible to us, so no app is dropped. */
export function applyTemplate(
  content: FolderContent,
  template: Template,
  installedApps: AppEntry[],
): TemplateApplication {
  const styledContent = { ...content, styleJson: template.style };
  if (template.kind === 'design') return { content: styledContent, droppedAppCount: 0 };

  const appIds = resolveApps(template.appIds, installedApps)
    .filter(({ app }) => app !== null || installedApps.length === 0)
    .map(({ appId }) => appId);
  return {
    content: { ...styledContent, appIds },
    droppedAppCount: template.appIds.length - appIds.length,
  };
}

export interface RestyleOptions {
  keepColor: boolean;
  keepGrid: boolean;
}

export function mergeTemplateStyle(
  folderStyle: Style,
  templateStyle: Style,
  { keepColor, keepGrid }: RestyleOptions,
): Style {
  const { bgColor } = keepColor ? folderStyle : templateStyle;
  const { columns, rows } = keepGrid ? folderStyle : templateStyle;
  return { ...templateStyle, bgColor, columns, rows };
}
