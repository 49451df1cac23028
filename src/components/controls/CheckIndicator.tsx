import type { ReactElement } from 'react';
import { Icon, useTheme } from 'react-native-paper';

interface CheckIndicatorProps {
  isChecked: boolean;
  isDisabled?: boolean;
}

/** The box of a row or card that is itself the checkbox. */
export function CheckIndicator({ isChecked, isDisabled }: CheckIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const enabledColor = isChecked ? colors.primary : colors.onSurfaceVariant;
  return (
    <Icon
      source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={24}
      color={isDisabled ? colors.onSurfaceDisabled : enabledColor}
    />
  );
}
