import * as fc from 'fast-check';

import { ICON_SHAPES, OPEN_MODES, STYLE_RANGES } from '../style';
import { THEME_PREFERENCES } from '../userData';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

export const styleArbitrary = fc.record({
  ...Object.fromEntries(
    Object.entries(STYLE_RANGES).map(([field, range]) => [field, fc.integer(range)]),
  ),
  iconShape: fc.constantFrom(...ICON_SHAPES),
  showLabels: fc.boolean(),
  showHeader: fc.boolean(),
  bgColor: fc.stringMatching(/^#[0-9A-F]{6}$/),
  openMode: fc.constantFrom(...OPEN_MODES),
  searchEnabled: fc.boolean(),
});

export const themeArbitrary = fc.constantFrom(...THEME_PREFERENCES);

/** Has few values, so that independently generated items share ids. */
export const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e');

const appIdsArbitrary = fc.uniqueArray(fc.stringMatching(/^[a-z.]{1,9}\/[A-Za-z.$-]{1,9}$/));

/** Content as an editor submits it: the name is any text of a valid length, possibly empty. */
export const contentArbitrary = fc.record({
  name: fc.string({ unit: 'binary', maxLength: 40 }),
  appIds: appIdsArbitrary,
  styleJson: styleArbitrary,
});

const commonFields = {
  id: idArbitrary,
  name: fc.constantFrom('Work', 'Büro 📁', '旅行', 'a "b" \\ c'),
  createdAt: fc.nat(),
};
const folderArbitrary = fc.record({
  ...commonFields,
  appIds: appIdsArbitrary,
  styleJson: styleArbitrary,
  updatedAt: fc.nat(),
});
const templateArbitrary = fc
  .record({ ...commonFields, style: styleArbitrary, appIds: fc.option(appIdsArbitrary) })
  .map((template) => ({ ...template, kind: template.appIds === null ? 'design' : 'full' }));

/** The content of a valid backup. Ids can repeat. */
export const backupArbitrary = fc.record({
  folders: fc.array(folderArbitrary, { maxLength: 4 }),
  templates: fc.array(templateArbitrary, { maxLength: 4 }),
  prefs: fc.record({ theme: themeArbitrary, schemaVersion: fc.constant(1) }),
});
