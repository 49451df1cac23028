import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ICON_SHAPE_PATHS, SHAPE_VIEW_BOX_SIZE } from '@/domain/iconShapes';
import type { IconShape } from '@/domain/style';

export const SHAPE_VIEW_BOX = `0 0 ${SHAPE_VIEW_BOX_SIZE} ${SHAPE_VIEW_BOX_SIZE}`;

interface ShapeFillProps {
  shape: IconShape;
  size: number;
  color: string;
  opacity?: number;
}

/** An icon shape in a single color. */
export const ShapeFill = memo(function ShapeFill({
  shape,
  size,
  color,
  opacity,
}: ShapeFillProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={SHAPE_VIEW_BOX}>
      <Path d={ICON_SHAPE_PATHS[shape]} fill={color} fillOpacity={opacity} />
    </Svg>
  );
});
