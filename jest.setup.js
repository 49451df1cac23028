/* global jest, afterEach */
const { format } = require('node:util');

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

// Node has no layout engine, so nothing else would report insets or list dimensions.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 800 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 56 }),
  };
});

// react-native-draggable-flatlist uses this API.
const KNOWN_WARNING_PATTERN = /^InteractionManager has been deprecated/;

// A test that expects a warning spies on console.warn. Any other warning or error fails it.
const unexpectedMessages = [];
for (const level of ['error', 'warn']) {
  console[level] = (...args) => {
    const message = format(...args);
    if (!KNOWN_WARNING_PATTERN.test(message)) unexpectedMessages.push(`${level}: ${message}`);
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
