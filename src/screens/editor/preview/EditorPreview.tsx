import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipContent } from '@/components/controls/Chip';
import { WidgetView } from '@/components/widget/WidgetView';
import { WALLPAPER_COLORS } from '@/constants/theme';
import { RADIUS, SPACING } from '@/constants/tokens';
import { getInstalledApps } from '@/domain/appResolution';
import { getLabelAppearance } from '@/domain/colors';
import { computeGridLayout, computeNaturalSize } from '@/domain/gridLayout';
import { useAppStore } from '@/store/useAppStore';

import { useDraft, useDraftName } from '../../draft/useDraft';
import { measureChipsWidth, PreviewSizeChips } from './PreviewSizeChips';
import { describeReduction, PREVIEW_SIZES, type PreviewSize } from './previewSizes';
import { Wallpaper } from './Wallpaper';

const REDUCTION_LINE_HEIGHT = 28;

interface EditorPreviewProps {
  width: number;
  height: number;
}

export function EditorPreview({ width, height }: EditorPreviewProps): ReactElement {
  const name = useDraftName();
  const style = useDraft((draft) => draft.content.styleJson);
  const appIds = useDraft((draft) => draft.content.appIds);
  const appIndex = useAppStore((state) => state.appIndex);
  const apps = useMemo(() => getInstalledApps(appIds, appIndex), [appIds, appIndex]);
  const [previewSize, setPreviewSize] = useState<PreviewSize>(PREVIEW_SIZES[0]);

  const size = previewSize.widgetSize ?? computeNaturalSize(style);
  const layout = computeGridLayout(style, size, apps.length);
  const chipsWidth = measureChipsWidth(height);
  const isCompact = chipsWidth === 0;
  const reduction = isCompact ? null : describeReduction(style, layout);

  const margin = isCompact ? SPACING.xs : SPACING.md;
  const availableWidth = width - chipsWidth - SPACING.sm - 2 * margin;
  const availableHeight = height - 2 * margin - (reduction ? REDUCTION_LINE_HEIGHT : 0);
  const scale = Math.min(availableWidth / size.widthDp, availableHeight / size.heightDp, 1);

  return (
    <View testID="editor-preview" style={[styles.panel, { width, height }]}>
      <Wallpaper width={width} height={height} />
      <View style={styles.widgetArea}>
        <View
          role="img"
          aria-label={`Preview of ${name}`}
          style={[styles.centered, { width: availableWidth, height: availableHeight }]}
        >
          <View style={{ position: 'absolute', transform: [{ scale }] }}>
            <WidgetView
              name={name}
              apps={apps}
              style={style}
              size={size}
              layout={layout}
              appearance={getLabelAppearance(style)}
            />
          </View>
        </View>
        {reduction && (
          <ChipContent
            label={reduction}
            maxFontScale={1.1}
            textColor={WALLPAPER_COLORS.onOverlay}
            contentStyle={styles.reduction}
          />
        )}
      </View>
      {!isCompact && (
        <PreviewSizeChips width={chipsWidth} value={previewSize} onChange={setPreviewSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  widgetArea: { flex: 1, alignItems: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  reduction: {
    minHeight: REDUCTION_LINE_HEIGHT - SPACING.sm,
    marginTop: SPACING.sm,
    backgroundColor: WALLPAPER_COLORS.overlay,
  },
});
