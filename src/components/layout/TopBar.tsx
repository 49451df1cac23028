import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

import { IconAction } from '../controls/IconAction';

interface TopBarProps {
  title: string | ReactElement;
  /** `close` marks a screen whose input is discarded on leaving. */
  navigationIcon?: 'back' | 'close';
  onNavigate: () => void;
  children?: ReactNode;
}

export function TopBar({
  title,
  navigationIcon = 'back',
  onNavigate,
  children,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {navigationIcon === 'back' ? (
        <IconAction
          icon={{ source: 'arrow-left', direction: 'auto' }}
          label="Back"
          onPress={onNavigate}
        />
      ) : (
        <IconAction icon="close" label="Cancel" onPress={onNavigate} />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="titleLarge" role="heading" style={styles.titleText}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1, alignItems: 'flex-start' },
  titleText: { paddingHorizontal: SPACING.sm },
});
