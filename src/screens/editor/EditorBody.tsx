import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';

import { EditorPreview } from './preview/EditorPreview';

const MIN_CONTROLS_HEIGHT = 240;
const MIN_PREVIEW_HEIGHT = 56;
const MAX_PREVIEW_HEIGHT = 252;
const PORTRAIT_PREVIEW_SHARE = 0.36;
const LANDSCAPE_PREVIEW_SHARE = 0.42;

/**
 * Puts the preview above the controls, or beside them in landscape. The preview gives up its
 * height first, on a short screen and when the keyboard opens, and hides when little is left.
 */
export function EditorBody({ children }: { children: ReactNode }): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const [height, setHeight] = useState(window.height);
  const isLandscape = window.width > window.height && window.width > MAX_CONTENT_WIDTH;
  const isPreviewHidden = !isLandscape && height < MIN_CONTROLS_HEIGHT;

  const previewSize = isLandscape
    ? {
        width: width * LANDSCAPE_PREVIEW_SHARE,
        height: Math.max(height - SPACING.md, MIN_PREVIEW_HEIGHT),
      }
    : {
        width: width - 2 * SPACING.lg,
        height: clamp(
          Math.min(height * PORTRAIT_PREVIEW_SHARE, height - MIN_CONTROLS_HEIGHT),
          MIN_PREVIEW_HEIGHT,
          MAX_PREVIEW_HEIGHT,
        ),
      };

  return (
    <View
      style={[styles.fill, isLandscape && styles.row]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.preview, isPreviewHidden && styles.hidden]}>
        <EditorPreview {...previewSize} />
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
  preview: { paddingStart: SPACING.lg, paddingBottom: SPACING.md },
});
