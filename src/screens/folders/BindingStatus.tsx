import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { Chip, ChipFace } from '@/components/controls/Chip';

interface BindingStatusProps {
  folderName: string;
  isBound: boolean;
  onRequestPin: () => void;
}

/** The "Placed" badge, or the Place button for a folder without a widget. */
export function BindingStatus({
  folderName,
  isBound,
  onRequestPin,
}: BindingStatusProps): ReactElement {
  const { colors } = useTheme();
  if (isBound) {
    return (
      <ChipFace
        icon="check"
        label="Placed"
        textColor={colors.onSecondaryContainer}
        faceStyle={{ backgroundColor: colors.secondaryContainer, pointerEvents: 'none' }}
      />
    );
  }
  return (
    <Chip
      icon="home-plus-outline"
      label="Place"
      aria-label={`Place ${folderName} on home screen`}
      textColor={colors.onPrimary}
      faceStyle={{ backgroundColor: colors.primary }}
      onPress={onRequestPin}
    />
  );
}
