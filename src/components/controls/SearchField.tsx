import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';

import { IconAction } from './IconAction';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Turns the keyboard's action key into Go. */
  onSubmit?: () => void;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const { colors, fonts } = useTheme();
  const { fontFamily, fontSize } = fonts.bodyLarge;
  return (
    <View style={[styles.field, { backgroundColor: colors.elevation.level3 }]}>
      <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        enterKeyHint={onSubmit ? 'go' : 'search'}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        numberOfLines={1}
        style={[styles.input, { color: colors.onSurface, fontFamily, fontSize }]}
      />
      {query !== '' && (
        <IconAction icon="close" label="Clear search" onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
  },
});
