import { memo, useId, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import Svg, { ClipPath, Defs, Path, Image as SvgImage } from 'react-native-svg';

import { PLACEHOLDER_ICON_COLOR } from '@/constants/theme';
import type { AppEntry } from '@/domain/apps';
import { ICON_SHAPE_PATHS, SHAPE_VIEW_BOX_SIZE } from '@/domain/iconShapes';
import type { IconShape } from '@/domain/style';

import { SHAPE_VIEW_BOX, ShapeFill } from './ShapeFill';

/** Shrinks the placeholder, so that it leaves no fringe around the icon that covers it. */
const PLACEHOLDER_TRANSFORM = 'translate(2 2) scale(0.96)';

interface IconProps {
  size: number;
  shape: IconShape;
}

/** An SVG image reports no load error, so the placeholder lies beneath the opaque icon. */
function MaskedIcon({ uri, size, shape }: IconProps & { uri: string }): ReactElement {
  const clipPathId = useId();
  const shapePath = ICON_SHAPE_PATHS[shape];
  return (
    <Svg width={size} height={size} viewBox={SHAPE_VIEW_BOX}>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={shapePath} />
        </ClipPath>
      </Defs>
      <Path d={shapePath} fill={PLACEHOLDER_ICON_COLOR} transform={PLACEHOLDER_TRANSFORM} />
      <SvgImage
        href={{ uri }}
        width={SHAPE_VIEW_BOX_SIZE}
        height={SHAPE_VIEW_BOX_SIZE}
        clipPath={`url(#${clipPathId})`}
      />
    </Svg>
  );
}

interface AppIconProps extends IconProps {
  /** Null draws the neutral placeholder. */
  app: AppEntry | null;
}

export const AppIcon = memo(function AppIcon({ app, size, shape }: AppIconProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (app && shape !== 'system') return <MaskedIcon uri={app.iconUri} size={size} shape={shape} />;
  if (!app || app.systemIconUri === failedUri) {
    return <ShapeFill shape={shape} size={size} color={PLACEHOLDER_ICON_COLOR} />;
  }
  return (
    <Image
      source={{ uri: app.systemIconUri }}
      onError={() => setFailedUri(app.systemIconUri)}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
});
