import { screen } from '@testing-library/react-native';

import { createFolder, createKeys, createStyle, createTemplate } from '@/domain/__tests__/builders';

import {
  applyTemplate,
  enterText,
  pressByRole,
  pressButton,
  renameDraft,
  saveAsTemplate,
} from './helpers/interactions';
import { APP_LABELS, startEditor, startMain, startTemplates } from './helpers/phone';
import { getButton, listDraftRows, listIconLabels } from './helpers/queries';

const folders = [createFolder()];
const designTemplate = createTemplate();
const fullTemplate = createTemplate({
  id: 'template-2',
  name: 'Trip',
  kind: 'full',
  appIds: createKeys('Maps', 'Flights', 'Bank', 'Hotels'),
});
const templates = [designTemplate, fullTemplate];

describe('"Save as template"', () => {
  test('"Design only" stores the unsaved style without apps', async () => {
    const phone = await startEditor({ folders });
    await pressByRole('tab', 'Layout');
    await pressButton('More columns');
    await saveAsTemplate('Design only');
    expect(phone.readTemplates()).toMatchObject([
      { name: 'Work', kind: 'design', style: { columns: 4 }, appIds: null },
    ]);
  });

  test('does not save the folder', async () => {
    const phone = await startEditor({ folders });
    await renameDraft('Office');
    await saveAsTemplate('Full');
    expect(phone.readFolders()).toEqual(folders);
  });
});

describe('the Templates list', () => {
  test('shows the kind of each template', async () => {
    await startTemplates({ templates });
    expect(screen.getByText('Design only')).toBeOnTheScreen();
    expect(screen.getByText('Full · 4 apps')).toBeOnTheScreen();
  });

  test('previews a design template with installed apps', async () => {
    await startTemplates({ templates: [designTemplate] });
    expect(listIconLabels()).toEqual(APP_LABELS);
  });

  test('renames a template', async () => {
    await startTemplates({ templates });
    await pressButton('Night');
    await pressButton('Rename');
    await enterText('Name', 'Midnight');
    await pressButton('Rename');
    expect(getButton('Midnight')).toBeOnTheScreen();
  });

  test('deletes a template after a confirmation', async () => {
    const phone = await startTemplates({ templates });
    await pressButton('Night');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(phone.readTemplates()).toEqual([fullTemplate]);
  });
});

describe('"New folder from template"', () => {
  beforeEach(async () => {
    await startTemplates({ templates });
    await pressButton('Trip');
    await pressButton('New folder from template');
  });

  test('drops uninstalled apps and counts them', () => {
    expect(listDraftRows()).toEqual(['Maps', 'Bank']);
    expect(screen.getByText(/^2 apps aren’t installed/)).toBeOnTheScreen();
  });

  test('shows the card of the new folder after Save', async () => {
    await pressButton('Save');
    expect(getButton('Folder 1')).toBeOnTheScreen();
  });
});

test.each([
  [/^New folder/, createStyle()],
  [/^Night/, designTemplate.style],
])('Create, then %s, starts from that style', async (name, styleJson) => {
  const phone = await startMain({ templates });
  await pressButton('Create');
  await pressButton(name);
  await pressButton('Save');
  expect(phone.readFolders()).toMatchObject([{ appIds: [], styleJson }]);
});

describe('applying a template to the draft', () => {
  test.each([
    [designTemplate, createKeys('Mail', 'Docs')],
    [fullTemplate, createKeys('Maps', 'Bank')],
  ])('gives the style and the apps of its kind (case %#)', async (template, appIds) => {
    const phone = await startEditor({ folders, templates });
    await applyTemplate(template.name);
    await pressButton('Save');
    expect(phone.readFolders()).toMatchObject([
      { name: 'Work', appIds, styleJson: template.style },
    ]);
  });

  test('counts the dropped apps', async () => {
    await startEditor({ folders, templates });
    await applyTemplate('Trip');
    expect(screen.getByText(/2 apps aren’t installed/)).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const phone = await startEditor({ folders, templates });
    await applyTemplate('Trip');
    await pressButton('Undo');
    await pressButton('Save');
    expect(phone.readFolders()).toEqual(folders);
  });
});
