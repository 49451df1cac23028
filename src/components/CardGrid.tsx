import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LARGE_FONT_SCALE, SPACING } from '@/constants/tokens';

const MIN_CARD_WIDTH = 138;
const LARGE_FONT_MIN_CARD_WIDTH = 240;

interface CardGridProps<Item> {
  items: Item[];
  /** Must return an element with a `key`. */
  renderCard: (item: Item, cardWidth: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized grid with as many columns as the window and the font scale allow. */
export function CardGrid<Item>({
  items,
  renderCard,
  header,
  footer,
}: CardGridProps<Item>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minCardWidth = fontScale < LARGE_FONT_SCALE ? MIN_CARD_WIDTH : LARGE_FONT_MIN_CARD_WIDTH;
  const rowWidth = width - insets.left - insets.right - 2 * SPACING.lg + SPACING.md;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minCardWidth + SPACING.md)));
  const cardWidth = rowWidth / columnCount - SPACING.md;

  return (
    <FlatList
      data={chunk(items, columnCount)}
      renderItem={({ item: rowItems }) => (
        <View style={styles.row}>{rowItems.map((item) => renderCard(item, cardWidth))}</View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={4}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
