// Each scenario visits related screens and states, and calls `captureScreen` with a name for each.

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

export const SCENARIOS = {
  async firstLaunch(preview, captureScreen) {
    await captureScreen('folders-empty');
    await preview.openSection('Templates');
    await captureScreen('templates-empty');
    await preview.openSection('Folders');
    await preview.pressButtons('Suggest folders');
    await preview.getByRole('checkbox', 'Audio').click();
    await captureScreen('suggestions');
    await preview.getByRole('checkbox', 'Audio').click();
    await preview.pressButtons(/^Create \d folders/, 'Create', /^Suggest folders/);
    await captureScreen('suggestions-empty');
    await preview.pressButtons(/^Pick from/);
    await captureScreen('picker-unassigned');
    await preview.pressButtons('Cancel');
    await captureScreen('editor-empty');
  },

  async folders(preview, captureScreen) {
    await placeSampleFolders(preview, ['Work', 'Travel']);
    await captureScreen('folders');
    await preview.pressButtons('Place Media on home screen');
    await captureScreen('resize-hint');
    await preview.pressButtons('Got it');
    await preview.longPressButton('Work');
    await captureScreen('folder-actions');
    await preview.pressButtons('Delete');
    await captureScreen('folder-delete');
    await preview.toggleControl('Writes fail');
    await preview.pressButtons('Delete');
    await captureScreen('folder-delete-failure');
    await preview.pressButtons('Cancel');
    await preview.page.getByLabel('Pin requests').selectOption('unsupported');
    await preview.pressButtons('Place Money on home screen');
    await captureScreen('manual-pin');
  },

  async editor(preview, captureScreen) {
    await preview.pressControl('Load sample folders');
    await preview.toggleControl('Docs is uninstalled');
    await captureScreen('folders-uninstalled-app');
    await preview.pressButtons('Work');
    await captureScreen('editor-apps');
    await preview.openSection('Layout');
    await captureScreen('editor-layout');
    await preview.openSection('Look');
    await preview.getByRole('radio', 'Preview size: Small').click();
    await captureScreen('editor-look');
    await preview.getByRole('switch', 'Search').click();
    await captureScreen('editor-look-end');
    await preview.pressButtons('Back');
    await captureScreen('editor-discard');
    await preview.pressButtons('Keep editing');
    await preview.getByRole('textbox', 'Hex color').fill('#20');
    await preview.pressButtons('Save');
    await captureScreen('editor-invalid-color');
  },

  async appList(preview, captureScreen) {
    await preview.pressControl('Load sample folders');
    await preview.pressButtons('Work', 'Notes');
    await captureScreen('editor-row-actions');
    await preview.pressButtons('Remove');
    await captureScreen('editor-undo');
    await preview.pressButtons('Undo', 'Add apps');
    await preview.getByRole('checkbox', 'Bank').click();
    await captureScreen('picker');
    await preview.getByRole('searchbox', 'Search apps').fill('zebra');
    await captureScreen('picker-no-results');
    await preview.pressButtons(/^Done/);
    await preview.toggleControl('Writes fail');
    await preview.pressButtons('Save');
    await captureScreen('editor-write-failure');
  },

  async limits(preview, captureScreen) {
    await preview.uploadText('Installed apps', createAppTable(300));
    await preview.pressButtons('Create', /^Rename/);
    await preview.getByRole('textbox', 'Name').fill(`${LONG_NAME}s`);
    await captureScreen('name-too-long');
    await preview.getByRole('textbox', 'Name').fill(LONG_NAME);
    await preview.pressButtons('Rename', 'Add apps', 'Select all');
    await captureScreen('picker-limit');
    await preview.pressButtons(/^Done/);
    await preview.openSection('Layout');
    await preview.getByRole('textbox', 'Columns').fill('9');
    await preview.getByRole('textbox', 'Rows').fill('9');
    await captureScreen('editor-9x9');
    await preview.getByRole('radio', 'Preview size: Wide').click();
    await captureScreen('editor-9x9-wide');
    await preview.pressButtons('Place on home screen', 'Got it', 'Save');
    await captureScreen('folders-long-name');
    await preview.pressControl('Home screen');
    await preview.pressButtons(/^\+\d+/);
    await captureScreen('open-folder-200');
  },

  async templates(preview, captureScreen) {
    await preview.pressControl('Load sample folders');
    await saveTemplate(preview, 'Media', 'Design only');
    await saveTemplate(preview, 'Work', 'Full');
    await preview.pressButtons('Create');
    await captureScreen('create-sheet');
    await preview.pressButtons(/^New folder/, 'More options');
    await captureScreen('editor-menu');
    await preview.pressButtons(/^Save as template/);
    await captureScreen('template-save');
    await preview.pressButtons('Cancel', 'More options', /^Apply a template/);
    await captureScreen('template-apply');
    await preview.pressButtons(/^Media/, 'Save');
    await preview.openSection('Templates');
    await captureScreen('templates');
    await preview.pressButtons('Media');
    await captureScreen('template-actions');
    await preview.pressButtons('Apply look to folders…');
    await preview.getByRole('switch', 'Keep each folder’s color').click();
    await preview.getByRole('checkbox', 'Work').click();
    await captureScreen('restyle');
  },

  async settings(preview, captureScreen) {
    await placeSampleFolders(preview, ['Work']);
    await preview.pressButtons('Settings', /^Export backup/);
    await preview.pressControl('Pick the last export');
    await captureScreen('settings');
    await preview.pressButtons(/^Import backup/);
    await captureScreen('import-mode');
    await preview.pressButtons('Cancel');
    await preview.uploadText('File that the picker returns', 'Shopping list');
    await preview.pressButtons(/^Import backup/);
    await captureScreen('import-invalid');
    await preview.pressButtons('OK');
    await preview.toggleControl('Sharing is unavailable');
    await preview.pressButtons(/^Export backup/);
    await captureScreen('export-path');
    await preview.pressButtons('Close', /^Privacy/);
    await captureScreen('privacy');
  },

  async homeScreen(preview, captureScreen) {
    await preview.pressControl('Add widget');
    await captureScreen('configuration-empty');
    await preview.pressControl('Load sample folders');
    await captureScreen('configuration');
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
    await captureScreen('editor-1x1');
    await preview.pressButtons('Back', 'Discard', 'Place Money on home screen', 'Got it');
    await preview.pressControl('Home screen');
    await captureScreen('home-screen');
    await preview.pressButtons('+5');
    await captureScreen('open-folder');
    await preview.getByRole('searchbox', /^Search/).fill('zebra');
    await captureScreen('open-folder-no-results');
    await preview.pressButtons('Close', '+4');
    await preview.toggleControl('Launches fail');
    await preview.pressButtons('Maps');
    await captureScreen('open-folder-fullscreen');
  },

  async keyboardSpace(preview, captureScreen) {
    await placeSampleFolders(preview, ['Work']);
    await preview.setScreenSize('360×360');
    await preview.pressButtons('Work', /^Rename/);
    await captureScreen('keyboard-name');
    await preview.pressButtons('Cancel', 'Add apps');
    await preview.getByRole('searchbox', 'Search apps').fill('b');
    await captureScreen('keyboard-picker');
    await preview.pressButtons('Cancel');
    await preview.openSection('Look');
    await preview.getByRole('textbox', 'Hex color').fill('#20');
    await captureScreen('keyboard-hex-color');
    await preview.pressControl('Home screen');
    await preview.pressButtons('+5');
    await preview.getByRole('searchbox', /^Search/).fill('ca');
    await captureScreen('keyboard-open-folder');
  },

  async failures(preview, captureScreen) {
    await placeSampleFolders(preview, ['Work']);
    await preview.toggleControl('Empty app list');
    await captureScreen('folders-no-app-list');
    await preview.pressButtons('Work');
    await captureScreen('editor-no-app-list');
    await preview.pressButtons('Back');
    await preview.toggleControl('Empty app list');
    await preview.toggleControl('App list loads forever');
    await preview.pressControl('Restart app');
    await preview.pressButtons('Work');
    await captureScreen('editor-loading');
    await preview.pressControl('Corrupt storage');
    await captureScreen('storage-corrupt');
    await preview.pressControl('Newer storage');
    await captureScreen('storage-newer');
    await preview.toggleControl('Reads fail');
    await preview.pressControl('Restart app');
    await captureScreen('storage-read-failure');
  },

  async conflicts(preview, captureScreen) {
    await placeSampleFolders(preview, ['Work']);
    await preview.pressButtons('Work');
    await preview.pressControl('Delete all folders');
    await captureScreen('editor-folder-deleted');
    await preview.pressButtons('Save');
    await preview.pressControl('Home screen');
    await preview.pressButtons('Folder deleted — tap to choose', 'Work', '+5');
    await preview.pressControl('Delete all folders');
    await captureScreen('open-folder-deleted');
    await preview.pressButtons('Close');
    await captureScreen('home-screen-orphaned');
    await preview.pressControl('Link to an unknown folder');
    await captureScreen('folder-not-found');
  },
};
