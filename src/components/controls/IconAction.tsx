import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS } from '@/constants/tokens';

interface IconActionProps {
  icon: ComponentProps<typeof IconButton>['icon'];
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isTonal?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  isDisabled,
  isTonal,
}: IconActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={onPress}
      disabled={isDisabled}
      iconColor={colors.onSurface}
      containerColor={isTonal ? colors.elevation.level3 : undefined}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, margin: 0, borderRadius: RADIUS.pill },
});
