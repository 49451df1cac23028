import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, useTheme } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

const REMOVAL_DISTANCE = 96;

function RemovalBackground(): ReactElement {
  const { colors } = useTheme();
  const icon = <Icon source="trash-can-outline" size={24} color={colors.onErrorContainer} />;
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.errorContainer }]}>
      {icon}
      {icon}
    </View>
  );
}

interface SwipeToRemoveProps {
  isEnabled: boolean;
  onRemove: () => void;
  children: ReactNode;
}

/** Both directions remove, so the gesture needs no mirroring in an RTL locale. */
export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps): ReactElement {
  return (
    <Swipeable
      enabled={isEnabled}
      leftThreshold={REMOVAL_DISTANCE}
      rightThreshold={REMOVAL_DISTANCE}
      renderLeftActions={() => <RemovalBackground />}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
  },
});
