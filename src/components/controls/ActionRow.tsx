import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, LIST_ROW_HEIGHT, SHEET_PADDING, SPACING } from '@/constants/tokens';

import { SecondaryText } from '../SecondaryText';

interface ActionRowProps {
  /** An icon name, or a thumbnail. */
  leading: string | ReactElement;
  title: string;
  description?: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A tappable row of a sheet or a settings card. */
export function ActionRow({
  leading,
  title,
  description,
  onPress,
  isDestructive,
  isDisabled,
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={description ? `${title}, ${description}` : title}
      disabled={isDisabled}
      onPress={onPress}
    >
      <View style={[styles.row, isDisabled && styles.disabled]}>
        {typeof leading === 'string' ? (
          <Icon source={leading} size={24} color={isDestructive ? colors.error : colors.primary} />
        ) : (
          leading
        )}
        <View style={styles.texts}>
          <Text variant="bodyLarge" style={isDestructive && { color: colors.error }}>
            {title}
          </Text>
          {description && <SecondaryText>{description}</SecondaryText>}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LIST_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: SPACING.md - 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
});
