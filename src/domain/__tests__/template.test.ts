import { applyTemplate, mergeTemplateStyle } from '../template';
import { createApps, createKeys, createStyle, createTemplate } from './builders';

const content = { name: 'Work', appIds: createKeys('Mail'), styleJson: createStyle() };
const fullTemplate = createTemplate({ kind: 'full', appIds: createKeys('Radio', 'Chess', 'Maps') });

test('a design template replaces only the style', () => {
  const template = createTemplate();
  expect(applyTemplate(content, template, createApps('Mail')).content).toEqual({
    ...content,
    styleJson: template.style,
  });
});

test('a full template replaces the style and the apps, in its order', () => {
  const apps = createApps('Chess', 'Mail', 'Maps', 'Radio');
  expect(applyTemplate(content, fullTemplate, apps).content).toEqual({
    name: 'Work',
    appIds: fullTemplate.appIds,
    styleJson: fullTemplate.style,
  });
});

test('apps of a full template that are not installed are dropped and counted', () => {
  expect(applyTemplate(content, fullTemplate, createApps('Maps'))).toMatchObject({
    content: { appIds: createKeys('Maps') },
    droppedAppCount: 2,
  });
});

test('an empty app list drops no app', () => {
  expect(applyTemplate(content, fullTemplate, []).content.appIds).toEqual(fullTemplate.appIds);
});

test('an app with a renamed launcher activity keeps its index', () => {
  const apps = createApps('Radio', 'Chess', 'Maps');
  apps[1].key = 'com.example.chess/com.example.chess.IconB';
  expect(applyTemplate(content, fullTemplate, apps).content.appIds).toEqual(fullTemplate.appIds);
});

test.each([
  [{ keepColor: false, keepGrid: false }, {}],
  [{ keepColor: true, keepGrid: false }, { bgColor: '#111111' }],
  [
    { keepColor: false, keepGrid: true },
    { columns: 1, rows: 2 },
  ],
])('restyling with %j keeps %j', (options, keptFields) => {
  const folderStyle = createStyle({ bgColor: '#111111', columns: 1, rows: 2, cornerDp: 0 });
  const templateStyle = createStyle({ bgColor: '#EEEEEE', columns: 5, rows: 6, cornerDp: 40 });
  expect(mergeTemplateStyle(folderStyle, templateStyle, options)).toEqual({
    ...templateStyle,
    ...keptFields,
  });
});
