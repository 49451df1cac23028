import { getLabelAppearance, type LabelAppearance } from './colors';
import type { Folder } from './folder';
import { ICON_SHAPE_PATHS } from './iconShapes';
import type { Style } from './style';

/** A folder as the native widget receives it, with every size-independent value precomputed. */
export interface WidgetFolder extends LabelAppearance {
  id: string;
  name: string;
  appIds: string[];
  style: Style;
  /** SVG path data of `style.iconShape` in a 100 × 100 view box. */
  shapePath: string;
}

export function createWidgetFolder({ id, name, appIds, styleJson }: Folder): WidgetFolder {
  return {
    id,
    name,
    appIds,
    style: styleJson,
    shapePath: ICON_SHAPE_PATHS[styleJson.iconShape],
    ...getLabelAppearance(styleJson),
  };
}
