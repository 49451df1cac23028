import { screen } from '@testing-library/react-native';

import { AppIcon } from '@/components/widget/AppIcon';
import { createFolder, createNumberedKeys, createStyle } from '@/domain/__tests__/builders';
import { ColorSliders } from '@/screens/editor/appearance/ColorSliders';
import { ColorSwatches } from '@/screens/editor/appearance/ColorSwatches';
import { HexColorField } from '@/screens/editor/appearance/HexColorField';
import { LabeledSlider } from '@/screens/editor/controls/LabeledSlider';
import { EditorPreview } from '@/screens/editor/preview/EditorPreview';
import { PickerRow } from '@/screens/picker/PickerRow';

import { createNumberedApps } from './helpers/fixtures';
import { moveSlider, pressByRole, pressButton, renameDraft } from './helpers/interactions';
import { createPhone, renderOpenFolder, startEditor, startOpenFolder } from './helpers/phone';
import { listIconLabels } from './helpers/queries';

const folders = [createFolder()];

describe('opening a folder', () => {
  test('starts the read and the app query without waiting for either', async () => {
    const phone = createPhone({ folders });
    const multiGet = jest.spyOn(phone.storage, 'multiGet').mockReturnValue(new Promise(() => {}));
    phone.homeFolders.blocksAppQueries = true;
    await renderOpenFolder(phone);
    expect(multiGet).toHaveBeenCalledTimes(1);
    expect(phone.homeFolders.appQueryCount).toBe(1);
  });

  test('takes one read and one app query in all', async () => {
    const phone = await startOpenFolder({ folders });
    expect(phone.storage.readCount).toBe(1);
    expect(phone.homeFolders.appQueryCount).toBe(1);
  });

  test.each(['pushFolders', 'listBindings'])(
    'calls %s only once its apps are shown',
    async (methodName) => {
      const phone = createPhone({ folders });
      const iconLabelsAtCalls = [];
      jest.spyOn(phone.homeFolders, methodName).mockImplementation(async () => {
        iconLabelsAtCalls.push(listIconLabels());
        return [];
      });
      await renderOpenFolder(phone);
      expect(iconLabelsAtCalls).toEqual([['Mail', 'Docs']]);
    },
  );
});

test('a save is one write and one push', async () => {
  const phone = await startEditor({ folders });
  const pushFolders = jest.spyOn(phone.homeFolders, 'pushFolders');
  await renameDraft('Office');
  await pressButton('Save');
  expect(phone.storage.writeCount).toBe(1);
  expect(pushFolders).toHaveBeenCalledTimes(1);
});

/** Returns the elements that `action` gave a new props object, which only a render creates. */
async function findRenderedElements(action) {
  const findElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(findElements().map((element) => [element, element.props]));
  await action();
  return findElements().filter((element) => previousProps.get(element) !== element.props);
}

function findAncestor(element, types) {
  if (element === null || types.includes(element.type)) return element;
  return findAncestor(element.parent, types);
}

/** Returns the instances of `types` whose output is among `renderedElements`. */
function findRenderedInstances(renderedElements, types) {
  const instances = renderedElements.map((element) => findAncestor(element.parent, types));
  return [...new Set(instances)].filter((instance) => instance !== null);
}

describe('with 81 icons in the preview', () => {
  async function dragSlider(sectionLabel, label) {
    const styleJson = createStyle({ columns: 9, rows: 9 });
    await startEditor({
      apps: createNumberedApps(81),
      folders: [createFolder({ appIds: createNumberedKeys(81), styleJson })],
    });
    await pressByRole('tab', sectionLabel);
    // The first change of a draft also renders the guard against unsaved changes.
    await moveSlider(label, 30);
    return findRenderedElements(() => moveSlider(label, 31));
  }

  const listViewsOutside = (elements, types) =>
    elements
      .filter((element) => typeof element.type === 'string' && !findAncestor(element, types))
      .map((element) => element.type);

  test.each([
    ['Layout', 'Icon size'],
    ['Layout', 'Spacing'],
    ['Layout', 'Padding'],
    ['Look', 'Transparency'],
    ['Look', 'Corner radius'],
  ])('in %s, the slider "%s" renders only itself and the preview', async (sectionLabel, label) => {
    const elements = await dragSlider(sectionLabel, label);
    expect(
      findRenderedInstances(elements, [LabeledSlider]).map(({ props }) => props.label),
    ).toEqual([label]);
    expect(listViewsOutside(elements, [LabeledSlider, EditorPreview])).toEqual([]);
  });

  test('the hue slider renders only the color controls and the preview', async () => {
    const elements = await dragSlider('Look', 'Hue');
    const expectedTypes = [ColorSliders, ColorSwatches, HexColorField, EditorPreview];
    expect(listViewsOutside(elements, expectedTypes)).toEqual([]);
  });

  test.each([
    ['Look', 'Hue', 0],
    ['Look', 'Lightness', 0],
    ['Look', 'Transparency', 0],
    ['Look', 'Corner radius', 0],
    ['Layout', 'Icon size', 81],
  ])('in %s, the slider "%s" renders %i icons', async (sectionLabel, label, expectedCount) => {
    const elements = await dragSlider(sectionLabel, label);
    expect(findRenderedInstances(elements, [AppIcon.type]).length).toBe(expectedCount);
  });
});

describe('a picker of 2,000 apps', () => {
  beforeEach(async () => {
    await startEditor({ apps: createNumberedApps(2000), folders: [createFolder({ appIds: [] })] });
    await pressButton('Add apps');
  });

  test('mounts only the rows in and near the viewport', () => {
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  test('renders one row when an app is checked', async () => {
    const elements = await findRenderedElements(() => pressByRole('checkbox', 'app3'));
    const rows = findRenderedInstances(elements, [PickerRow.type]);
    expect(rows.map(({ props }) => props.app.label)).toEqual(['app3']);
  });
});
