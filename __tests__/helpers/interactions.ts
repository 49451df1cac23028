import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { runAndFlush } from './phone';
import { getButton } from './queries';

export async function pressByRole(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await runAndFlush();
}

export const pressButton = (name) => pressByRole('button', name);

export async function longPressButton(name) {
  await userEvent.longPress(getButton(name));
  await runAndFlush();
}

/** The second press arrives while the first one's action is still running. */
export async function doublePressButton(name) {
  const button = getButton(name);
  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export const enterText = (label, text) =>
  runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const moveSlider = (label, value) =>
  runAndFlush(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));

export const pressSystemBack = () =>
  runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

export async function addApps(...labels) {
  await pressButton('Add apps');
  for (const label of labels) await pressByRole('checkbox', label);
  await pressButton(/^Done/);
}

export async function renameDraft(name) {
  await pressButton(/^Rename /);
  await enterText('Name', name);
  await pressButton('Rename');
}

const fireDragEvent = (eventName, payload) =>
  runAndFlush(() => fireEvent(screen.UNSAFE_getByType(DraggableFlatList), eventName, payload));

/** Stops where the finger lifts. The list reports the drop later, when its spring has settled. */
export async function dragRowWithoutSettling(from, to) {
  await fireDragEvent('dragBegin', from);
  await fireDragEvent('placeholderIndexChange', to);
}

export async function dragRow(from, to) {
  await dragRowWithoutSettling(from, to);
  await fireDragEvent('dragEnd', { from, to });
}

export async function importText(phone, text) {
  phone.backupFiles.setPickedText(text);
  await pressButton(/^Import backup/);
}

/** Paper's tab bar ignores touches until it has been measured. */
export async function pressBottomTab(name) {
  const layout = { x: 0, y: 0, width: 412, height: 80 };
  await runAndFlush(() =>
    fireEvent(screen.getByTestId('bottom-navigation-bar'), 'layout', { nativeEvent: { layout } }),
  );
  await pressByRole('tab', name);
}

export async function saveAsTemplate(kindLabel) {
  await pressButton('More options');
  await pressButton(/^Save as template/);
  await pressByRole('radio', kindLabel);
  await pressButton('Save template');
}

export async function applyTemplate(name) {
  await pressButton('More options');
  await pressButton(/^Apply a template/);
  await pressButton(new RegExp(`^${name},`));
}

export async function runRowAction(label, actionLabel) {
  await pressButton(label);
  await pressButton(actionLabel);
}
