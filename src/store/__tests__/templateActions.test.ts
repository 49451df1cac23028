import { createFolder, createTemplate } from '@/domain/__tests__/builders';

import { startStore, startStoreWith } from './startStore';

const folder = createFolder();
const template = createTemplate();

test.each([
  ['design', null],
  ['full', folder.appIds],
])('a %s template stores the style and the appIds %j', async (kind, appIds) => {
  const { actions, getState } = await startStore();
  await actions.createTemplate(folder, kind);
  expect(getState().templates).toMatchObject([{ kind, style: folder.styleJson, appIds }]);
});

test.each([
  [' Day ', 'Day'],
  ['', 'Template 1'],
])('renaming a template to %p stores %p', async (name, expected) => {
  const { actions, getState } = await startStoreWith({ templates: [template] });
  await actions.renameTemplate(template, name);
  expect(getState().templates).toEqual([{ ...template, name: expected }]);
});

test('a rename that is queued after a deletion does not restore the template', async () => {
  const { actions, getState } = await startStoreWith({ templates: [template] });
  await Promise.all([actions.deleteTemplate(template.id), actions.renameTemplate(template, 'Day')]);
  expect(getState().templates).toEqual([]);
});

test('deleting a template keeps the others', async () => {
  const otherTemplate = createTemplate({ id: 'template-2' });
  const { actions, getState } = await startStoreWith({ templates: [template, otherTemplate] });
  await actions.deleteTemplate(template.id);
  expect(getState().templates).toEqual([otherTemplate]);
});
