import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { Chip, ChipContent } from '@/components/controls/Chip';

const MIN_CARD_WIDTH_FOR_ICON = 156;

interface BindingStatusProps {
  folderName: string;
  isBound: boolean;
  cardWidth: number;
  onRequestPin: () => void;
}

/** The "Placed" badge, or the Place button for a folder without a widget. */
export function BindingStatus({
  folderName,
  isBound,
  cardWidth,
  onRequestPin,
}: BindingStatusProps): ReactElement {
  const { colors } = useTheme();
  const hasIcon = cardWidth >= MIN_CARD_WIDTH_FOR_ICON;
  if (isBound) {
    return (
      <ChipContent
        icon={hasIcon ? 'check' : undefined}
        label="Placed"
        textColor={colors.onSecondaryContainer}
        contentStyle={{ backgroundColor: colors.secondaryContainer, pointerEvents: 'none' }}
      />
    );
  }
  return (
    <Chip
      icon={hasIcon ? 'home-plus-outline' : undefined}
      label="Place"
      aria-label={`Place ${folderName} on home screen`}
      textColor={colors.primary}
      contentStyle={{ borderWidth: 1, borderColor: colors.primary }}
      onPress={onRequestPin}
    />
  );
}
