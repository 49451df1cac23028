import { screen } from '@testing-library/react-native';

import { createFolder, createNumberedKeys, createStyle } from '@/domain/__tests__/builders';

import { createNumberedApps } from './helpers/fixtures';
import {
  enterText,
  moveSlider,
  pressByRole,
  pressButton,
  renameDraft,
} from './helpers/interactions';
import { startEditor } from './helpers/phone';
import { getButton, getPreview, listIconLabels, queryPreviewText } from './helpers/queries';

const folders = [createFolder()];

async function startSection(sectionLabel, options = { folders }) {
  const phone = await startEditor(options);
  await pressByRole('tab', sectionLabel);
  return phone;
}

async function saveStyle(phone) {
  await pressButton('Save');
  return phone.readFolders()[0].styleJson;
}

test.each([
  ['Layout', { columns: 4 }, () => pressButton('More columns')],
  ['Layout', { columns: 2 }, () => pressButton('Fewer columns')],
  ['Layout', { rows: 4 }, () => pressButton('More rows')],
  ['Layout', { rows: 2 }, () => pressButton('Fewer rows')],
  ['Layout', { iconSizeDp: 96 }, () => moveSlider('Icon size', 96)],
  ['Layout', { iconShape: 'circle' }, () => pressByRole('radio', 'Circle')],
  ['Layout', { iconShape: 'rounded' }, () => pressByRole('radio', 'Rounded')],
  ['Layout', { iconShape: 'square' }, () => pressByRole('radio', 'Square')],
  ['Layout', { iconShape: 'system' }, () => pressByRole('radio', 'System')],
  ['Layout', { spacingDp: 32 }, () => moveSlider('Spacing', 32)],
  ['Layout', { paddingDp: 0 }, () => moveSlider('Padding', 0)],
  ['Layout', { showLabels: true }, () => pressByRole('switch', 'Show labels')],
  ['Layout', { showHeader: false }, () => pressByRole('switch', 'Show name')],
  ['Look', { bgColor: '#00504A' }, () => pressByRole('radio', 'Teal')],
  ['Look', { bgColor: '#AABBCC' }, () => enterText('Hex color', 'aabbcc')],
  ['Look', { bgColor: '#FFFFFF' }, () => moveSlider('Lightness', 100)],
  ['Look', { bgAlpha: 70 }, () => moveSlider('Transparency', 30)],
  ['Look', { cornerDp: 48 }, () => moveSlider('Corner radius', 48)],
  ['Look', { openMode: 'fullscreen' }, () => pressByRole('radio', 'Full screen')],
  ['Look', { searchEnabled: false }, () => pressByRole('switch', 'Search')],
])('a control of %s saves %j and no other change', async (sectionLabel, changes, changeControl) => {
  const phone = await startSection(sectionLabel);
  await changeControl();
  expect(await saveStyle(phone)).toEqual(createStyle(changes));
});

test('the hue, saturation and lightness sliders together set any color', async () => {
  const phone = await startSection('Look');
  await moveSlider('Hue', 120);
  await moveSlider('Saturation', 100);
  await moveSlider('Lightness', 50);
  expect((await saveStyle(phone)).bgColor).toBe('#00FF00');
});

describe('a stepper', () => {
  test('disables the step beyond its range', async () => {
    await startSection('Layout');
    await enterText('Rows', '9');
    expect(getButton('More rows')).toBeDisabled();
  });

  test('saves a typed number while its field still has the focus', async () => {
    const phone = await startSection('Layout');
    await enterText('Rows', '7');
    expect((await saveStyle(phone)).rows).toBe(7);
  });

  test('saves its previous number when its field is empty', async () => {
    const phone = await startSection('Layout');
    await enterText('Rows', '');
    expect((await saveStyle(phone)).rows).toBe(3);
  });
});

describe('the hex field', () => {
  test.each(['#20', '#GGGGGG', '#2040608', ''])('explains the format for "%s"', async (text) => {
    await startSection('Look');
    await enterText('Hex color', text);
    expect(screen.getByText(/Use six hex digits/)).toBeOnTheScreen();
  });

  test('blocks Save while it is half typed', async () => {
    const phone = await startSection('Look');
    await moveSlider('Corner radius', 0);
    await enterText('Hex color', '#204');
    await pressButton('Save');
    expect(phone.storage.writeCount).toBe(0);
  });

  test('is shown again with its text when Save is blocked in another section', async () => {
    await startSection('Look');
    await enterText('Hex color', '#204');
    await pressByRole('tab', 'Layout');
    await pressButton('Save');
    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#204');
  });

  test('replaces half-typed text with a chosen swatch', async () => {
    await startSection('Look');
    await enterText('Hex color', '#204');
    await pressByRole('radio', 'Indigo');
    expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#312A5C');
  });
});

describe('the name', () => {
  test('is saved trimmed', async () => {
    const phone = await startEditor({ folders });
    await renameDraft('  Office ');
    await pressButton('Save');
    expect(phone.readFolders()[0].name).toBe('Office');
  });

  test('defaults to "Folder N" with the smallest unused N when empty', async () => {
    const otherFolders = ['Folder 1', 'Folder 3'].map((name) => createFolder({ id: name, name }));
    const phone = await startEditor({ folders: [...folders, ...otherFolders] });
    await renameDraft(' ');
    await pressButton('Save');
    expect(phone.readFolders()[0].name).toBe('Folder 2');
  });

  test('may have 40 code points', async () => {
    await startEditor({ folders });
    await renameDraft('🎵'.repeat(40));
    expect(getButton(`Rename ${'🎵'.repeat(40)}`)).toBeOnTheScreen();
  });

  test('may not have 41 code points', async () => {
    await startEditor({ folders });
    await pressButton('Rename Work');
    await enterText('Name', 'a'.repeat(41));
    expect(getButton('Rename')).toBeDisabled();
  });

  test('with a pasted tab causes no conflict with its own save', async () => {
    await startEditor({ folders });
    await renameDraft('My\twork');
    await pressButton('Place on home screen');
    expect(screen.queryByText(/changed elsewhere/)).toBeNull();
  });
});

describe('the preview', () => {
  function createGridOptions(styleFields) {
    const styleJson = createStyle(styleFields);
    return {
      apps: createNumberedApps(12),
      folders: [createFolder({ appIds: createNumberedKeys(12), styleJson })],
    };
  }

  test('redraws before a save', async () => {
    await startSection('Layout');
    await pressByRole('switch', 'Show labels');
    expect(queryPreviewText('Mail')).toBeOnTheScreen();
  });

  test('has no header when "Show name" is off', async () => {
    await startSection('Layout');
    await pressByRole('switch', 'Show name');
    expect(queryPreviewText('Work')).toBeNull();
  });

  test('starts at the natural size, which reduces nothing', async () => {
    await startEditor(createGridOptions({ columns: 9, rows: 9, iconSizeDp: 96 }));
    expect(screen.getByRole('radio', { name: 'Preview size: Natural' })).toBeChecked();
    expect(screen.queryByText(/^(Only|Icons shrink)/)).toBeNull();
  });

  test.each([
    ['smaller icons', { iconSizeDp: 96 }, /^Icons shrink to \d+ dp/],
    ['fewer cells', { columns: 9, rows: 9 }, /^Only \d×\d fits/],
  ])('says when a small widget has %s', async (_, styleFields, expectedText) => {
    await startEditor(createGridOptions(styleFields));
    await pressByRole('radio', 'Preview size: Small');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [40, ['app0', 'app1']],
    [39, []],
  ])(
    'draws a 1×1 folder at %i dp as a tile with the miniatures %j',
    async (iconSizeDp, expectedLabels) => {
      await startEditor(createGridOptions({ columns: 1, rows: 1, iconSizeDp }));
      expect(listIconLabels(getPreview())).toEqual(expectedLabels);
      expect(queryPreviewText('+12')).toBeOnTheScreen();
    },
  );

  test('draws a third miniature beside a one-digit count', async () => {
    await startEditor(createGridOptions({ columns: 2, rows: 2 }));
    expect(listIconLabels(getPreview()).slice(3)).toEqual(['app3', 'app4', 'app5']);
  });

  test.each([
    ['light', '#101010', '#FFFFFF'],
    ['dark', '#F0F0F0', '#000000'],
  ])('under the %s theme draws texts over %s in %s', async (theme, bgColor, color) => {
    const prefs = { theme, schemaVersion: 1 };
    await startEditor({ ...createGridOptions({ bgColor, showLabels: true }), prefs });
    expect(queryPreviewText('Work')).toHaveStyle({ color });
    expect(queryPreviewText('app0')).toHaveStyle({ color });
  });
});
