import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Chip } from '@/components/controls/Chip';
import { WALLPAPER_COLORS } from '@/constants/theme';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/tokens';

import { PREVIEW_SIZES, type PreviewSize } from './previewSizes';

const CHIP_WIDTH = 60;
const CAPTION_HEIGHT = 16;

/** Returns the width that the chips take in one or two columns; 0 when `height` fits neither. */
export function measureChipsWidth(height: number): number {
  const chipsHeight = height - CAPTION_HEIGHT;
  if (chipsHeight >= PREVIEW_SIZES.length * MIN_TARGET_SIZE) return CHIP_WIDTH;
  return chipsHeight >= 2 * MIN_TARGET_SIZE ? 2 * CHIP_WIDTH + SPACING.xs : 0;
}

interface PreviewSizeChipsProps {
  width: number;
  value: PreviewSize;
  onChange: (value: PreviewSize) => void;
}

export const PreviewSizeChips = memo(function PreviewSizeChips({
  width,
  value,
  onChange,
}: PreviewSizeChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Preview size" style={[styles.chips, { width }]}>
      <Text aria-hidden variant="labelSmall" maxFontSizeMultiplier={1} style={styles.caption}>
        {width > CHIP_WIDTH ? 'Preview size' : 'Preview'}
      </Text>
      {PREVIEW_SIZES.map((previewSize) => {
        const isSelected = previewSize === value;
        return (
          <Chip
            key={previewSize.label}
            role="radio"
            aria-label={`Preview size: ${previewSize.label}`}
            aria-checked={isSelected}
            label={previewSize.label}
            maxFontScale={1.1}
            textColor={isSelected ? WALLPAPER_COLORS.onSelected : WALLPAPER_COLORS.onOverlay}
            contentStyle={{
              ...styles.chipContent,
              backgroundColor: isSelected ? WALLPAPER_COLORS.selected : WALLPAPER_COLORS.overlay,
            }}
            onPress={() => onChange(previewSize)}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  caption: { width: '100%', textAlign: 'center', color: WALLPAPER_COLORS.onOverlay },
  chipContent: { width: CHIP_WIDTH, minHeight: 32, paddingHorizontal: 0 },
});
