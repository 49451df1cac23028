import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Chip } from '@/components/controls/Chip';
import { RADIUS, SPACING } from '@/constants/tokens';
import { CATEGORY_LABELS, type AppCategory } from '@/domain/apps';

export type AppFilter = 'all' | 'unassigned' | AppCategory;

const FILTER_LABELS: Record<AppFilter, string> = {
  all: 'All',
  unassigned: 'In no folder',
  ...CATEGORY_LABELS,
};

interface FilterChipsProps {
  categories: AppCategory[];
  value: AppFilter;
  onChange: (filter: AppFilter) => void;
}

export function FilterChips({ categories, value, onChange }: FilterChipsProps): ReactElement {
  const { colors } = useTheme();
  const filters: AppFilter[] = ['all', 'unassigned', ...categories];
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: 'transparent' };
  const unselectedStyle = { borderColor: colors.outlineVariant };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter apps"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          aria-checked={filter === value}
          label={FILTER_LABELS[filter]}
          textColor={filter === value ? colors.onPrimaryContainer : colors.onSurface}
          contentStyle={{
            ...styles.content,
            ...(filter === value ? selectedStyle : unselectedStyle),
          }}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  content: {
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
