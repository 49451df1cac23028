import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Equals `STYLE_RANGES.cornerDp.max`. On Node 20, a plugin cannot import other TypeScript. */
const MAX_CORNER_DP = 48;
const RADII_DP = Array.from({ length: MAX_CORNER_DP + 1 }, (_, cornerDp) => cornerDp);

const BACKGROUND_ARRAY = `<?xml version="1.0" encoding="utf-8"?>
<resources>
  <array name="widget_backgrounds">
${RADII_DP.map((cornerDp) => `    <item>@drawable/widget_background_${cornerDp}</item>`).join('\n')}
  </array>
</resources>
`;

function createShape(cornerDp: number): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@android:color/white" />
  <corners android:radius="${cornerDp}dp" />
</shape>
`;
}

/**
 * Overrides the module's empty `widget_backgrounds` with an array whose index is the corner radius,
 * because RemoteViews cannot set a radius before API 31.
 */
const withWidgetBackground: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      await mkdir(path.join(directory, 'drawable'), { recursive: true });
      for (const cornerDp of RADII_DP) {
        const filePath = path.join(directory, `drawable/widget_background_${cornerDp}.xml`);
        await writeFile(filePath, createShape(cornerDp));
      }
      await writeFile(path.join(directory, 'values/widget_backgrounds.xml'), BACKGROUND_ARRAY);
      return modConfig;
    },
  ]);

export default withWidgetBackground;
