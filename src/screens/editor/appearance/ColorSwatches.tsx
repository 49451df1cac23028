import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { playSelectionHaptic } from '@/components/haptics';
import { BACKGROUND_SWATCHES } from '@/constants/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { getContrastColor } from '@/domain/colors';

import { useDraft, useDraftActions } from '../../draft/useDraft';

export function ColorSwatches(): ReactElement {
  const { colors } = useTheme();
  const bgColor = useDraft((draft) => draft.content.styleJson.bgColor);
  const { setColorText } = useDraftActions();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Background color"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.swatches}
    >
      {BACKGROUND_SWATCHES.map(({ name, color }) => {
        const isSelected = color === bgColor;
        return (
          <Pressable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              setColorText(color);
            }}
            style={({ pressed }) => [
              styles.ring,
              { borderColor: isSelected || pressed ? colors.primary : 'transparent' },
            ]}
          >
            <View
              style={[styles.fill, { backgroundColor: color, borderColor: colors.outlineVariant }]}
            >
              {isSelected && <Icon source="check" size={20} color={getContrastColor(color)} />}
            </View>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  swatches: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.md },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
