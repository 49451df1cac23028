import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, LIST_ICON_SIZE, LIST_ROW_HEIGHT, SPACING } from '@/constants/tokens';
import type { AppEntry } from '@/domain/apps';
import type { IconShape } from '@/domain/style';

import { SecondaryText } from './SecondaryText';
import { AppIcon } from './widget/AppIcon';

interface AppSummaryProps {
  /** Null greys the row out. */
  app: AppEntry | null;
  label: string;
  description?: string;
  iconShape: IconShape;
}

/** The icon and texts of an app in a list. */
export function AppSummary({ app, label, description, iconShape }: AppSummaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.summary}>
      <View>
        <View style={!app && styles.greyedOut}>
          <AppIcon app={app} size={LIST_ICON_SIZE} shape={iconShape} />
        </View>
        {!app && (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <Icon source="cancel" size={20} color={colors.onSurfaceVariant} />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text
          variant="bodyLarge"
          numberOfLines={2}
          style={!app && { color: colors.onSurfaceVariant }}
        >
          {label}
        </Text>
        {description && <SecondaryText variant="bodySmall">{description}</SecondaryText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: LIST_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  greyedOut: { opacity: DISABLED_OPACITY },
  centered: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
