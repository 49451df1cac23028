// Each tour visits related screens and states, and calls `capture` with a name for each.

const LONG_NAME = 'Everything I need for the winter holiday';

function createAppTable(appCount) {
  const rows = Array.from({ length: appCount }, (_, index) => {
    const label = index < 2 ? 'Authenticator' : `Example app ${index}`;
    return `com.example.app${index}/.MainActivity\t${label}`;
  });
  return ['key\tlabel', ...rows].join('\n');
}

async function saveTemplate(preview, folderName, kind) {
  await preview.pressButtons(folderName, 'More options', /^Save as template/);
  await preview.getByRole('radio', kind).click();
  await preview.pressButtons('Save template', 'Back');
}

async function placeSampleFolders(preview, folderNames) {
  await preview.pressControl('Load sample folders');
  for (const name of folderNames) {
    await preview.pressButtons(`Place ${name} on home screen`, 'Got it');
  }
}

export const TOURS = {
  async firstLaunch(preview, capture) {
    await capture('folders-empty');
    await preview.openSection('Templates');
    await capture('templates-empty');
    await preview.openSection('Folders');
    await preview.pressButtons('Suggest folders');
    await preview.getByRole('checkbox', 'Audio').click();
    await capture('suggestions');
    await preview.getByRole('checkbox', 'Audio').click();
    await preview.pressButtons(/^Create \d folders/, 'Create', /^Suggest folders/);
    await capture('suggestions-empty');
    await preview.pressButtons(/^Pick from/);
    await capture('picker-unassigned');
    await preview.pressButtons('Cancel');
    await capture('editor-empty');
  },

  async folders(preview, capture) {
    await placeSampleFolders(preview, ['Work', 'Travel']);
    await capture('folders');
    await preview.pressButtons('Place Media on home screen');
    await capture('resize-hint');
    await preview.pressButtons('Got it');
    await preview.longPressButton('Work');
    await capture('folder-actions');
    await preview.pressButtons('Delete');
    await capture('folder-delete');
    await preview.toggleControl('Writes fail');
    await preview.pressButtons('Delete');
    await capture('folder-delete-failure');
    await preview.pressButtons('Cancel');
    await preview.page.getByLabel('Pin requests').selectOption('unsupported');
    await preview.pressButtons('Place Money on home screen');
    await capture('manual-pin');
  },

  async editor(preview, capture) {
    await preview.pressControl('Load sample folders');
    await preview.toggleControl('Docs is uninstalled');
    await capture('folders-uninstalled-app');
    await preview.pressButtons('Work');
    await capture('editor-apps');
    await preview.openSection('Layout');
    await capture('editor-layout');
    await preview.openSection('Look');
    await preview.getByRole('radio', 'Preview size: Small').click();
    await capture('editor-look');
    await preview.getByRole('switch', 'Search').click();
    await capture('editor-look-end');
    await preview.pressButtons('Back');
    await capture('editor-discard');
    await preview.pressButtons('Keep editing');
    await preview.getByRole('textbox', 'Hex color').fill('#20');
    await preview.pressButtons('Save');
    await capture('editor-invalid-color');
  },

  async appList(preview, capture) {
    await preview.pressControl('Load sample folders');
    await preview.pressButtons('Work', 'Notes');
    await capture('editor-row-actions');
    await preview.pressButtons('Remove');
    await capture('editor-undo');
    await preview.pressButtons('Undo', 'Add apps');
    await preview.getByRole('checkbox', 'Bank').click();
    await capture('picker');
    await preview.getByRole('searchbox', 'Search apps').fill('zebra');
    await capture('picker-no-results');
    await preview.pressButtons(/^Done/);
    await preview.toggleControl('Writes fail');
    await preview.pressButtons('Save');
    await capture('editor-write-failure');
  },

  async limits(preview, capture) {
    await preview.uploadText('Installed apps', createAppTable(300));
    await preview.pressButtons('Create', /^Rename/);
    await preview.getByRole('textbox', 'Name').fill(`${LONG_NAME}s`);
    await capture('name-too-long');
    await preview.getByRole('textbox', 'Name').fill(LONG_NAME);
    await preview.pressButtons('Rename', 'Add apps', 'Select all');
    await capture('picker-limit');
    await preview.pressButtons(/^Done/);
    await preview.openSection('Layout');
    await preview.getByRole('textbox', 'Columns').fill('9');
    await preview.getByRole('textbox', 'Rows').fill('9');
    await capture('editor-9x9');
    await preview.getByRole('radio', 'Preview size: Wide').click();
    await capture('editor-9x9-wide');
    await preview.pressButtons('Place on home screen', 'Got it', 'Save');
    await capture('folders-long-name');
    await preview.pressControl('Home screen');
    await preview.pressButtons(/^\+\d+/);
    await capture('open-folder-200');
  },

  async templates(preview, capture) {
    await preview.pressControl('Load sample folders');
    await saveTemplate(preview, 'Media', 'Design only');
    await saveTemplate(preview, 'Work', 'Full');
    await preview.pressButtons('Create');
    await capture('create-sheet');
    await preview.pressButtons(/^New folder/, 'More options');
    await capture('editor-menu');
    await preview.pressButtons(/^Save as template/);
    await capture('template-save');
    await preview.pressButtons('Cancel', 'More options', /^Apply a template/);
    await capture('template-apply');
    await preview.pressButtons(/^Media/, 'Save');
    await preview.openSection('Templates');
    await capture('templates');
    await preview.pressButtons('Media');
    await capture('template-actions');
    await preview.pressButtons('Apply look to folders…');
    await preview.getByRole('switch', 'Keep each folder’s color').click();
    await preview.getByRole('checkbox', 'Work').click();
    await capture('restyle');
  },

  async settings(preview, capture) {
    await placeSampleFolders(preview, ['Work']);
    await preview.pressButtons('Settings', /^Export backup/);
    await preview.pressControl('Pick the last export');
    await capture('settings');
    await preview.pressButtons(/^Import backup/);
    await capture('import-mode');
    await preview.pressButtons('Cancel');
    await preview.uploadText('File that the picker returns', 'Shopping list');
    await preview.pressButtons(/^Import backup/);
    await capture('import-invalid');
    await preview.pressButtons('OK');
    await preview.toggleControl('Sharing is unavailable');
    await preview.pressButtons(/^Export backup/);
    await capture('export-path');
    await preview.pressButtons('Close', /^Privacy/);
    await capture('privacy');
  },

  async homeScreen(preview, capture) {
    await preview.pressControl('Add widget');
    await capture('configuration-empty');
    await preview.pressControl('Load sample folders');
    await capture('configuration');
    await preview.pressButtons('Work');
    await preview.pressControl('Open Foldlet');
    await preview.pressButtons('Place Media on home screen', 'Got it', 'Travel');
    await preview.openSection('Look');
    await preview.getByRole('radio', 'Full screen').click();
    await preview.pressButtons('Place on home screen', 'Got it', 'Save', 'Money');
    await preview.openSection('Layout');
    await preview.getByRole('textbox', 'Columns').fill('1');
    await preview.getByRole('textbox', 'Rows').fill('1');
    await preview.getByRole('switch', 'Show labels').click();
    await preview.getByRole('switch', 'Show name').click();
    await capture('editor-1x1');
    await preview.pressButtons('Back', 'Discard', 'Place Money on home screen', 'Got it');
    await preview.pressControl('Home screen');
    await capture('home-screen');
    await preview.pressButtons('+5');
    await capture('open-folder');
    await preview.getByRole('searchbox', /^Search/).fill('zebra');
    await capture('open-folder-no-results');
    await preview.pressButtons('Close', '+4');
    await preview.toggleControl('Launches fail');
    await preview.pressButtons('Maps');
    await capture('open-folder-fullscreen');
  },

  async keyboardSpace(preview, capture) {
    await placeSampleFolders(preview, ['Work']);
    await preview.setScreenSize('360×360');
    await preview.pressButtons('Work', /^Rename/);
    await capture('keyboard-name');
    await preview.pressButtons('Cancel', 'Add apps');
    await preview.getByRole('searchbox', 'Search apps').fill('b');
    await capture('keyboard-picker');
    await preview.pressButtons('Cancel');
    await preview.openSection('Look');
    await preview.getByRole('textbox', 'Hex color').fill('#20');
    await capture('keyboard-hex-color');
    await preview.pressControl('Home screen');
    await preview.pressButtons('+5');
    await preview.getByRole('searchbox', /^Search/).fill('ca');
    await capture('keyboard-open-folder');
  },

  async failures(preview, capture) {
    await placeSampleFolders(preview, ['Work']);
    await preview.toggleControl('Empty app list');
    await capture('folders-no-app-list');
    await preview.pressButtons('Work');
    await capture('editor-no-app-list');
    await preview.pressButtons('Back');
    await preview.toggleControl('Empty app list');
    await preview.toggleControl('App list loads forever');
    await preview.pressControl('Restart app');
    await preview.pressButtons('Work');
    await capture('editor-loading');
    await preview.pressControl('Corrupt storage');
    await capture('storage-corrupt');
    await preview.pressControl('Newer storage');
    await capture('storage-newer');
    await preview.toggleControl('Reads fail');
    await preview.pressControl('Restart app');
    await capture('storage-read-failure');
  },

  async conflicts(preview, capture) {
    await placeSampleFolders(preview, ['Work']);
    await preview.pressButtons('Work');
    await preview.pressControl('Delete all folders');
    await capture('editor-folder-deleted');
    await preview.pressButtons('Save');
    await preview.pressControl('Home screen');
    await preview.pressButtons('Folder deleted — tap to choose', 'Work', '+5');
    await preview.pressControl('Delete all folders');
    await capture('open-folder-deleted');
    await preview.pressButtons('Close');
    await capture('home-screen-orphaned');
    await preview.pressControl('Link to an unknown folder');
    await capture('folder-not-found');
  },
};
