import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Equals `STYLE_RANGES.cornerDp.max`. On Node 20, a plugin cannot import other TypeScript. */
const MAX_CORNER_DP = 48;

function createLevelItem(cornerDp: number): string {
  return `  <item android:minLevel="${cornerDp}" android:maxLevel="${cornerDp}">
    <shape>
      <solid android:color="@android:color/white" />
      <corners android:radius="${cornerDp}dp" />
    </shape>
  </item>`;
}

const LEVEL_LIST = `<?xml version="1.0" encoding="utf-8"?>
<level-list xmlns:android="http://schemas.android.com/apk/res/android">
${Array.from({ length: MAX_CORNER_DP + 1 }, (_, cornerDp) => createLevelItem(cornerDp)).join('\n')}
</level-list>
`;

/**
 * Overrides the module's `widget_background` with a drawable whose level is its corner radius,
 * because RemoteViews cannot set a radius before API 31.
 */
const withWidgetBackground: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'widget_background.xml'), LEVEL_LIST);
      return modConfig;
    },
  ]);

export default withWidgetBackground;
