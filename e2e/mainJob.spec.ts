import { expect } from '@playwright/test';

import { test } from './preview';

const ROW_HEIGHT = 56;
const APP_LABELS = ['Mail', 'Calendar', 'Docs', 'Sheets', 'Chat', 'Maps', 'Music'];

function getRowLabels(preview) {
  return preview.phone
    .getByTestId('draft-app-list')
    .getByRole('button')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

function dragRow(preview, label, rowOffset) {
  const handle = preview.phone.getByTestId(`drag-handle-${label}`);
  return preview.dragFrom(handle, { deltaY: rowOffset * ROW_HEIGHT });
}

async function openEditorWithApps(preview, labels) {
  await preview.pressButtons('Create');
  await preview.addApps(...labels);
}

async function showSampleWidget(preview) {
  await preview.pressControl('Load sample folders');
  await preview.pressButtons('Place Work on home screen');
  await preview.pressControl('Home screen');
}

function resizeWidget(preview, deltaX, deltaY) {
  const widget = preview.phone.getByTestId('widget');
  return preview.dragFrom(widget, { x: 0.98, y: 0.98, deltaX, deltaY });
}

test('a new folder reaches the home screen and launches its apps', async ({ preview }) => {
  await openEditorWithApps(preview, APP_LABELS);
  await dragRow(preview, 'Chat', -4);
  await preview.openSection('Layout');
  await preview.pressButtons('Fewer columns', 'Fewer rows');
  await preview.openSection('Look');
  await preview.getByRole('radio', 'Teal').click();
  await preview.pressButtons('Place on home screen');
  await preview.pressControl('Home screen');
  await resizeWidget(preview, 80, 60);

  await preview.pressButtons('Chat');
  await expect(preview.getLastLaunch()).toContainText('com.example.chat/');

  await preview.pressButtons('+4');
  await preview.getByRole('searchbox', /^Search/).pressSequentially('mus');
  await preview.pressButtons('Music');
  await expect(preview.getLastLaunch()).toContainText('com.example.music/');
});

test('Save right after a drop stores the new order', async ({ preview }) => {
  await openEditorWithApps(preview, APP_LABELS.slice(0, 5));
  await dragRow(preview, 'Chat', -4);
  await preview.pressButtons('Save', 'Folder 1');

  await expect
    .poll(() => getRowLabels(preview))
    .toEqual(['Chat', 'Mail', 'Calendar', 'Docs', 'Sheets']);
});

test('a second drag continues from the order of the first', async ({ page, preview }) => {
  await openEditorWithApps(preview, APP_LABELS.slice(0, 3));
  await dragRow(preview, 'Docs', -2);
  await expect.poll(() => getRowLabels(preview)).toEqual(['Docs', 'Mail', 'Calendar']);
  await page.waitForTimeout(300);
  await dragRow(preview, 'Mail', 1);

  await expect.poll(() => getRowLabels(preview)).toEqual(['Docs', 'Calendar', 'Mail']);
});

test('a tap on a drag handle leaves the list editable', async ({ preview }) => {
  await openEditorWithApps(preview, ['Mail', 'Calendar']);
  await preview.phone.getByTestId('drag-handle-Mail').click({ delay: 200 });
  await preview.pressButtons('Sort A–Z');

  await expect.poll(() => getRowLabels(preview)).toEqual(['Calendar', 'Mail']);
});

test('a swipe removes a row', async ({ preview }) => {
  await openEditorWithApps(preview, APP_LABELS.slice(0, 3));
  await preview.dragFrom(preview.getButton('Calendar'), { x: 0.8, deltaX: -220 });

  await expect.poll(() => getRowLabels(preview)).toEqual(['Mail', 'Docs']);
});

test('a dragged slider changes its value', async ({ preview }) => {
  await preview.pressButtons('Create');
  await preview.openSection('Layout');
  await preview.dragFrom(preview.getByRole('slider', 'Icon size'), { x: 0.34, deltaX: 260 });

  await expect(preview.getByText('96 dp')).toBeVisible();
});

test('a smaller widget moves apps behind the overflow tile', async ({ preview }) => {
  await showSampleWidget(preview);
  await resizeWidget(preview, -160, -170);

  await expect(preview.getButton('+13')).toBeVisible();
});

test('a full-screen folder fills the display', async ({ preview }) => {
  await showSampleWidget(preview);
  await preview.pressButtons('+5', 'Edit folder');
  await preview.openSection('Look');
  await preview.getByRole('radio', 'Full screen').click();
  await preview.pressButtons('Save');
  await preview.pressControl('Home screen');
  await preview.pressButtons('+5');

  const folderBox = await preview.phone.getByTestId('fullscreen-folder').boundingBox();
  expect(folderBox).toEqual(await preview.frame.boundingBox());
});

test('first launch to a pinned widget takes three taps and no typing', async ({ preview }) => {
  await preview.pressButtons(
    'Suggest folders',
    /^Create \d folders/,
    'Place Social on home screen',
  );

  await expect(preview.getByText('8 folders · 1 on your home screen')).toBeVisible();
});

test('a new folder made during configuration appears on the widget', async ({ preview }) => {
  await preview.pressControl('Add widget');
  await preview.pressButtons('New folder');
  await preview.addApps('Mail');
  await preview.pressButtons('Save');

  await expect(preview.phone.getByTestId('widget').getByLabel('Mail')).toBeVisible();
});
