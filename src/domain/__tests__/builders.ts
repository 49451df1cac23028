import { createSampleApp, createSampleKey } from '../../../dev/samples/createSampleApp';
import { DEFAULT_STYLE } from '../style';
import { EMPTY_USER_DATA } from '../userData';

export const createApps = (...labels) => labels.map((label) => createSampleApp(label));
export const createKeys = (...labels) => labels.map(createSampleKey);
export const createNumberedKeys = (count) =>
  Array.from({ length: count }, (_, index) => createSampleKey(`app${index}`));

export const createStyle = (fields = {}) => ({ ...DEFAULT_STYLE, ...fields });

export const createFolder = (fields = {}) => ({
  id: 'folder-1',
  name: 'Work',
  appIds: createKeys('Mail', 'Docs'),
  styleJson: DEFAULT_STYLE,
  createdAt: 1000,
  updatedAt: 2000,
  ...fields,
});

export const createTemplate = (fields = {}) => ({
  id: 'template-1',
  name: 'Night',
  kind: 'design',
  style: createStyle({ bgColor: '#101010' }),
  appIds: null,
  createdAt: 1000,
  ...fields,
});

export const createUserData = (fields = {}) => ({ ...EMPTY_USER_DATA, ...fields });

export const encodeText = (text) => new TextEncoder().encode(text);
