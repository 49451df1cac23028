import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { getCardTint } from '@/constants/theme';
import { CARD_BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import type { AppEntry } from '@/domain/apps';
import type { Style } from '@/domain/style';

import { CheckIndicator } from './controls/CheckIndicator';
import { SecondaryText } from './SecondaryText';
import { FolderThumbnail } from './widget/FolderThumbnail';

const THUMBNAIL_HEIGHT = 132;

export interface PreviewCardProps {
  width: number;
  title: string;
  description: string;
  /** A line of its own below the description. */
  note?: string;
  folderStyle: Style;
  apps: AppEntry[];
  onPress: () => void;
  onLongPress?: () => void;
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  /** A badge or a button beside the description. */
  children?: ReactNode;
}

/** A card with a thumbnail, tinted in the hue of the folder or template that it shows. */
export function PreviewCard({
  width,
  title,
  description,
  note,
  folderStyle,
  apps,
  onPress,
  onLongPress,
  isChecked,
  children,
}: PreviewCardProps): ReactElement {
  const { colors, dark } = useTheme();
  const isCheckbox = isChecked !== undefined;

  // The touch target lies beneath the content, so that a button in `children` is not nested in it.
  return (
    <View
      style={[
        styles.card,
        getCardTint(folderStyle.bgColor, dark),
        isChecked && { borderColor: colors.primary },
        { width },
      ]}
    >
      <TouchableRipple
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={title}
        aria-checked={isChecked}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.touchTarget}
      >
        <View />
      </TouchableRipple>
      <View aria-hidden style={[styles.nonInteractive, styles.top]}>
        <FolderThumbnail
          style={folderStyle}
          apps={apps}
          width={width - 2 * (SPACING.md + CARD_BORDER_WIDTH)}
          height={THUMBNAIL_HEIGHT}
        />
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <View style={styles.footer}>
        <View style={styles.nonInteractive}>
          <SecondaryText variant="bodySmall">{description}</SecondaryText>
        </View>
        {isCheckbox && (
          <View style={styles.nonInteractive}>
            <CheckIndicator isChecked={isChecked} />
          </View>
        )}
        {children}
      </View>
      {note && (
        <View style={[styles.nonInteractive, styles.note]}>
          <SecondaryText variant="bodySmall">{note}</SecondaryText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: CARD_BORDER_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  touchTarget: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 },
  nonInteractive: { pointerEvents: 'none', flexShrink: 1 },
  note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  top: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  footer: {
    pointerEvents: 'box-none',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
