import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, FlatList, I18nManager, StyleSheet } from 'react-native';
import { LinearGradient } from 'react-native-svg';

import { createFolder, createNumberedKeys } from '@/domain/__tests__/builders';

import { longPressButton, pressByRole, pressSystemBack } from './helpers/interactions';
import { setWindow, startEditor, startMain, startOpenFolder } from './helpers/phone';
import { queryButton, queryPreviewText } from './helpers/queries';

const folders = [createFolder()];

describe('a right-to-left locale', () => {
  beforeEach(() => jest.replaceProperty(I18nManager, 'isRTL', true));

  test('moves the thumb of an enabled switch to the left', async () => {
    await startEditor({ folders });
    await pressByRole('tab', 'Look');
    const thumb = screen.getByRole('switch', { name: 'Search' }).findByType(Animated.View)
      .children[0];
    expect(StyleSheet.flatten(thumb.props.style).transform[0].translateX).toBeLessThan(0);
  });

  test('draws the color tracks from right to left', async () => {
    await startEditor({ folders });
    await pressByRole('tab', 'Look');
    expect(screen.UNSAFE_getAllByType(LinearGradient).at(-1).props).toMatchObject({
      x1: '1',
      x2: '0',
    });
  });
});

test.each([
  [{ width: 412 }, 2],
  [{ width: 320 }, 2],
  [{ width: 412, fontScale: 2 }, 1],
  [{ width: 915, height: 412 }, 5],
])('the Folders list in the window %j has %i cards a row', async (dimensions, expectedCount) => {
  setWindow(dimensions);
  await startMain({ folders: createNumberedKeys(6).map((id) => createFolder({ id })) });
  expect(screen.UNSAFE_getByType(FlatList).props.data[0]).toHaveLength(expectedCount);
});

test('the texts of the preview ignore the font scale, as their rows have a fixed height', async () => {
  setWindow({ fontScale: 2 });
  await startEditor({ folders });
  expect(queryPreviewText('Work')).toHaveProp('allowFontScaling', false);
});

describe('reduced motion', () => {
  beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));

  test('shows a sheet without a timed transition', async () => {
    await startMain({ folders });
    const timing = jest.spyOn(Animated, 'timing');
    await longPressButton('Work');
    expect(new Set(timing.mock.calls.map(([, { duration }]) => duration))).toEqual(new Set([0]));
  });

  test('shows the open folder without a timed transition', async () => {
    const timing = jest.spyOn(Animated, 'timing');
    await startOpenFolder({ folders });
    expect(timing.mock.lastCall[1].duration).toBe(0);
  });

  test('still dismisses a sheet on system back', async () => {
    await startMain({ folders });
    await longPressButton('Work');
    await pressSystemBack();
    expect(queryButton('Duplicate')).toBeNull();
  });
});
